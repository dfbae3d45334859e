import { expect, test } from './support/fixtures';

test('a little child replays last night’s story in one tap from Home', async ({ app, page }) => {
  await app.start({ catalog: 'fixed' });
  await app.setClock('2027-01-06T20:00:00Z');
  await expect(app.heading('It’s bedtime')).toBeVisible();
  await app.tap(/^The Gift/);
  await app.expectSound();
  await app.scrubTo(0.85);
  await app.button('Again').waitFor();

  await app.setClock('2027-01-07T15:00:00Z');
  await page.goto('/home');
  const tile = app.role('group', 'Again').getByRole('button');
  await expect(tile).toBeInViewport({ ratio: 1 });
  await tile.click();
  await app.expectSound();
  expect((await app.sounds())[0].currentTime).toBeLessThan(15);
  await expect(app.text('The Gift')).toBeVisible();
});
