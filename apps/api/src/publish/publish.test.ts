import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_BYTES } from '@fanoos/catalog';
import { DUA_FILE, publishableContent, STORY_FILE } from '@fanoos/content/src/test/sample-content';
import { eventually, sampleServer, settingsFor } from '../test/sample-server';
import { publish, rehearse } from './publish';

const withoutWarnings = () => publishableContent().edit(DUA_FILE, 'weather', 'sleep');

test('a publish tells what changed, and a dry run tells the same and does nothing', async () => {
  const content = withoutWarnings().addFullStory('well').build();
  const settings = settingsFor(content);
  expect(await rehearse(settings)).toContain('New story: ship');
  expect(existsSync(settings.dataDir)).toBe(false);
  await publish(settings);

  content.remove('soundscapes/wind');
  content
    .edit(STORY_FILE, 'The ship\norder: 1', 'The Ark\norder: 2')
    .edit(STORY_FILE, 'The Rain', 'Rain')
    .edit(STORY_FILE, 'still', 'calm')
    .edit(DUA_FILE, 'helpful', 'good')
    .addCollection()
    .build();
  const changes = [
    'Changed story: ship (title, chapter 2 title, micro audio, micro read-along)',
    'Changed story order',
    'Changed du’a: rain (meaning)',
    'Removed soundscape: wind',
    'New collection: sea',
  ];
  expect(await rehearse(settings)).toEqual([...changes, expect.stringContaining('dry run')]);
  expect(await publish(settings)).toEqual([...changes, 'Published release 2.']);
  expect(await rehearse(settings)).toEqual(['Nothing would change.']);
  expect(await publish(settings)).toEqual(['The content has not changed since release 2.']);
});

test.each([
  ['removed', (content) => content.remove('stories')],
  ['a draft', (content) => content.edit(STORY_FILE, 'dua: rain', 'draft: true')],
])('a library whose only story is %s is refused', async (_, takeAway) => {
  const content = publishableContent().build();
  takeAway(content);
  await expect(publish(settingsFor(content))).rejects.toThrow('there is no story to publish');
});

test.each([
  ['manifest', STORY_FILE, 'Patience', 'a'],
  ['transcript', 'stories/ship/media/micro.json', /$/, ' '],
])('a %s that the app would not read is refused', async (kind, file, where, filler) => {
  const content = publishableContent().build().edit(file, where, filler.repeat(MAX_BYTES[kind]));
  await expect(publish(settingsFor(content))).rejects.toThrow(
    new RegExp(`the ${kind} comes to \\d+ KB, but the app reads ${MAX_BYTES[kind] / 1000} KB`),
  );
});

test('a damaged file is restored, also in a running server’s memory', async () => {
  const server = await sampleServer(publishableContent().build(10_000));
  const path = `/media/${(await server.manifest()).chapters[0].audioPath}`;
  const file = join(server.settings.dataDir, path);
  const audio = readFileSync(file);
  writeFileSync(file, Buffer.from(audio).fill(0, 4096, 8192));
  await server.send(path);

  expect(await publish(server.settings)).toContainEqual(expect.stringMatching(/^Restored.*full-1/));
  await eventually(async () => expect((await server.send(path)).body.equals(audio)).toBe(true));
});

test('what a killed publish left half written is cleared by the next, even one that fails', async () => {
  const content = publishableContent().build();
  const settings = settingsFor(content);
  await publish(settings);
  const part = join(settings.dataDir, 'media/stories/ship/micro.0123456789abcdef.m4a.4242.part');
  writeFileSync(part, 'half');
  content.edit(STORY_FILE, 'little', 'tiny');
  await expect(publish(settings)).rejects.toThrow('Nothing was published');
  expect(existsSync(part)).toBe(false);
});
