import { EVENING } from './support/bedtime-tours';
import { expect, test } from './support/fixtures';

test('a readied routine outlasts the network, but isn’t a download', async ({ app, page }) => {
  const readied = () =>
    page.evaluate(async () => (await (await caches.open('ready')).keys()).length);
  await app.start();
  await app.setClock(EVENING);
  await expect.poll(readied).toBe(3);
  await app.tap('Play bedtime');
  await app.setOffline(true);
  await app.expectChapter('/micro');
  await app.tap('Close player');
  await expect(app.text('Offline')).toBeVisible();
  await expect(app.text('The story needs internet')).toHaveCount(0);
  await app.tap(/^Open /, 'Next');
  await expect.poll(() => app.sounds()).toMatchObject([{ loop: true }]);
  await app.expectSound();

  await app.tap('Close player', /^Sulayman.*Needs internet$/);
  await expect(app.role('alert')).toContainText('Needs internet');
  expect(await app.sounds()).toMatchObject([{ loop: true }]);
});
