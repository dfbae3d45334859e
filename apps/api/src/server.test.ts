import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { STORY_FILE, sampleContent } from '@fanoos/content/src/test/sample-content';
import { m4a } from '@fanoos/content/src/test/sample-media';
import { openDataFolder } from './db/data-folder';
import { commitRelease, latestVersion, publishedMedia } from './db/releases';
import { sampleServer } from './test/sample-server';

async function restart(server) {
  await server.stop();
  return sampleServer(server.content);
}

test('the version and ETag change only when the content does', async () => {
  const stateOf = async (server) => [
    (await server.manifest()).version,
    (await server.send('/catalog/manifest')).headers.etag,
  ];
  let server = await sampleServer();
  const [, etag] = await stateOf(server);

  server.content.edit(STORY_FILE, /\n/g, '\r\n');
  server = await restart(server);
  expect(await stateOf(server)).toEqual([1, etag]);

  server.content.edit(STORY_FILE, 'figure: Nuh', 'figure: Anas');
  server = await restart(server);
  expect(await stateOf(server)).toEqual([2, expect.not.stringContaining(etag)]);
  expect((await server.manifest()).stories[0].figure).toBe('Anas');
});

test('media of earlier releases stays served, and unchanged media keeps its path', async () => {
  let server = await sampleServer();
  const old = await server.manifest();
  const oldAudio = server.content.read('stories/ship/media/full-1.m4a');

  server.content.edit(STORY_FILE, 'hammer', 'saw').build().remove('soundscapes/wind');
  server = await restart(server);
  const { chapters, soundscapes } = await server.manifest();

  expect(soundscapes).toEqual([]);
  expect(chapters[0].audioPath).not.toBe(old.chapters[0].audioPath);
  expect(chapters[1]).toEqual(old.chapters[1]);
  expect((await server.send(`/media/${old.chapters[0].audioPath}`)).body).toEqual(oldAudio);
  expect((await server.send(`/media/${old.soundscapes[0].loopPath}`)).status).toBe(200);
});

test('a bad content file is named, and the last release stays served', async () => {
  let server = await sampleServer();
  const manifest = await server.manifest();
  server.content.edit(STORY_FILE, 'layer: little', 'layer: tiny');
  server = await restart(server);
  expect(server.logged[0]).toContain('story.md:7: layer must be one of little, reader');
  expect(await server.manifest()).toEqual(manifest);
});

test('a data folder serves on its own, with no content beside it', async () => {
  let server = await sampleServer();
  server.content.remove('.');
  server = await restart(server);
  const { coverPath } = (await server.manifest()).stories[0];
  expect(server.logged[0]).toMatch(/CONTENT_DIR .* does not exist/);
  expect((await server.send(`/media/${coverPath}`)).status).toBe(200);
});

test('a release is committed whole or not at all', async () => {
  const data = await openDataFolder((await sampleServer()).settings);
  const catalog = { stories: [], chapters: [], soundscapes: [], duas: [], collections: [] };
  const sound = { path: 'new.m4a', contentType: 'audio/mp4', bytes: 1, sha256: '0' };
  const broken = { ...sound, path: 'broken.m4a', bytes: null };
  await expect(commitRelease(data.db, catalog, [sound, broken])).rejects.toThrow();
  expect(await latestVersion(data.db)).toBe(1);
  expect(await publishedMedia(data.db)).toHaveLength(12);
  data.close();
});

describe('it refuses to start', () => {
  test('with bad content and no earlier release', async () => {
    await expect(sampleServer(sampleContent())).rejects.toThrow(
      /Nothing was published:\n.*narration\.json/,
    );
  });

  test('with an empty library', async () => {
    const content = sampleContent();
    for (const shelf of ['stories', 'duas', 'soundscapes']) content.remove(shelf);
    await expect(sampleServer(content)).rejects.toThrow('holds no story, du’a or soundscape');
  });

  test('on a port in use', async () => {
    const { port, content } = await sampleServer();
    await expect(sampleServer(content, { PORT: String(port) })).rejects.toThrow(
      `Port ${port} is already in use`,
    );
  });

  test.each([
    ['is a file', 'data'],
    ['holds a damaged database', 'data/catalog.db'],
  ])('when DATA_DIR %s', async (_, file) => {
    const content = sampleContent().write(file, 'not a database');
    await expect(sampleServer(content, { DATA_DIR: join(content.dir, 'data') })).rejects.toThrow(
      /DATA_DIR .* cannot be used/,
    );
    expect(content.read(file).toString()).toBe('not a database');
  });
});

test('a paused player does not keep the server from stopping', async () => {
  const longLoop = m4a(120_000, Buffer.alloc(32_000_000));
  const server = await sampleServer(
    sampleContent().build().write('soundscapes/wind/media/loop.m4a', longLoop),
  );
  const paused = await server.open(`/media/${(await server.manifest()).soundscapes[0].loopPath}`);
  await server.stop();
  await expect(buffer(paused)).rejects.toThrow('aborted');
});
