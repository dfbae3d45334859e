import { expect, test } from './support/fixtures';

test('two taps pack the library, and after a cold start offline every screen has its pictures and sound', async ({
  app,
  page,
}) => {
  await app.start({ subscription: 'yearly' });
  // Three stories keep it quick. The du'as and soundscapes are all there.
  const manifest = await app.manifest();
  const stories = manifest.stories.filter(({ ageLayer }) => ageLayer === 'little').slice(0, 3);
  await app.publish({ ...manifest, stories, collections: [] });
  await page.reload();
  await app.openParentZone();
  await app.tap(/^Downloads/);
  await expect(app.text('Have 3 stories')).toBeVisible();
  await expect(app.text(/^About \d+ MB$/)).toBeVisible();
  await app.tap('Download everything');
  await expect(app.text('Everything is downloaded')).toBeVisible({ timeout: 90_000 });

  // The browser itself stays online, to load the app that a phone would hold.
  const asked: string[] = [];
  page.on('request', (request) => request.url().includes('/media/') && asked.push(request.url()));
  await app.breakHost();
  await app.set({ host: 'offline' });
  await page.goto('/');
  await expect(app.text('Offline')).toBeVisible();

  async function expectWhole() {
    await expect(app.text('Needs internet')).toHaveCount(0);
    const pictures = page.locator('img[src^="blob:"]').filter({ visible: true });
    const areDrawn = (all) => all.length > 0 && all.every((img) => img.naturalWidth > 0);
    await expect.poll(() => pictures.evaluateAll(areDrawn)).toBe(true);
  }

  await expectWhole();
  await app.playStory(stories[2].title);
  await expectWhole();
  await page.goto('/soundscapes');
  await app.tap(/^Ocean/);
  await app.expectSound();
  await expectWhole();
  await page.goto('/duas');
  await expectWhole();
  await app.tap('When I lie down');
  await app.role('switch', 'Say it with me').click();
  await app.expectSound();
  expect(asked).toEqual([]);
});
