import { appendFileSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readGlossary, readStory } from '@fanoos/content';
import { YUSUF } from './support/fanoos';
import { expect } from './support/fixtures';
import { test } from './support/own-server';

const ID = 'sulayman-ants';
/** Padding that players skip. It makes a recording other bytes without a voice model. */
const EMPTY_MP4_BOX = Buffer.from('\0\0\0\x08free');

test('a downloaded story is corrected, and then withdrawn', async ({ app, page, editor }) => {
  test.slow();
  const fileOf = (name: string) => join(editor.contentDir, 'stories', ID, name);
  const replace = (name: string, old: string | RegExp, text: string) =>
    writeFileSync(fileOf(name), readFileSync(fileOf(name), 'utf8').replace(old, text));
  const fingerprint = () =>
    readStory(fileOf(''), readGlossary(editor.contentDir)).chapters[0].fingerprint;
  const keptFiles = () =>
    page.evaluate(async () =>
      (await (await caches.open('downloads')).keys()).map(({ url }) => url),
    );

  await app.start({ children: [YUSUF], subscription: 'yearly' });
  await page.goto(`/story/${ID}`);
  await app.tap('Download', 'Downloaded');
  const firstFiles = await keptFiles();

  const narrated = fingerprint();
  replace('story.md', /^title: .*/m, 'title: The King and the Ant');
  replace('story.md', /^## .*/m, '## Small Steps');
  for (const name of ['story.md', 'media/full-1.json'])
    replace(name, 'smallest finger', 'littlest finger');
  replace('media/full-1.json', '"smallest"', '"littlest"');
  replace('media/narration.json', narrated, fingerprint());
  appendFileSync(fileOf('media/full-1.m4a'), EMPTY_MP4_BOX);
  await editor.publish();

  await page.reload();
  await expect(app.button(/^Small Steps/)).toBeVisible();
  await expect.poll(keptFiles).toHaveLength(firstFiles.length);
  await app.set({ host: 'offline' });
  await page.reload();
  await expect(app.heading('The King and the Ant')).toBeVisible();
  await app.tap('Play');
  await app.expectSound();
  await expect(app.role('region', 'Story text')).toContainText('littlest');
  const [{ src }] = await app.sounds();
  const heardBytes = await page.evaluate(
    async (url) => (await (await fetch(url)).blob()).size,
    src,
  );
  expect(heardBytes).toBe(statSync(fileOf('media/full-1.m4a')).size);
  await expect
    .poll(async () => (await app.sounds())[0]?.currentTime, { timeout: 60_000 })
    .toBeGreaterThan(10);

  replace('story.md', /^title:/m, 'withdrawn: true\ntitle:');
  await editor.publish();
  await app.set({ host: 'healthy' });
  await app.expectSilence();
  await expect.poll(keptFiles).toEqual([]);
  await page.goto(`/story/${ID}`);
  await expect(app.heading('Nothing is here')).toBeVisible();
  await page.goto('/');
  await app.openParentZone();
  await expect(app.text('1 min today')).toBeVisible();
});
