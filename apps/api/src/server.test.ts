import { once } from 'node:events';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { publishableContent, STORY_FILE } from '@fanoos/content/src/test/sample-content';
import { m4a } from '@fanoos/content/src/test/sample-media';
import { withDatabase } from './db/data-folder';
import { commitRelease, latestVersion, publishedMedia } from './db/releases';
import { EMPTY_CATALOG } from './db/schema';
import { startServer } from './server';
import { isOpen } from './test/is-open';
import { clientOf, eventually, sampleServer } from './test/sample-server';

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
  expect(server.logged.slice(1)).toEqual([
    expect.stringContaining('story.md:7: layer must be one of little, reader'),
    'The last release stays in service.',
  ]);
  expect(await server.manifest()).toEqual(manifest);
});

test('a data folder serves on its own, with no content beside it', async () => {
  let server = await sampleServer();
  server.content.remove('.');
  server = await restart(server);
  const { coverPath } = (await server.manifest()).stories[0];
  expect(server.logged[1]).toMatch(/CONTENT_DIR .* does not exist/);
  expect((await server.send(`/media/${coverPath}`)).status).toBe(200);
});

test('a restart serves the last release however long publishing takes, and can be stopped', async () => {
  const { settings, stop } = await sampleServer();
  await stop();
  const endless = (signal) => once(signal, 'abort').then(() => false);
  const log = { info: jest.fn(), error: jest.fn() };
  const server = await startServer(settings, log, endless);
  expect((await clientOf(server.port).manifest()).version).toBe(1);
  await server.stop();
  expect(log.error).not.toHaveBeenCalled();
});

test('a release is committed whole or not at all', async () => {
  const sound = { path: 'new.m4a', contentType: 'audio/mp4', bytes: 1, sha256: '0' };
  const broken = { ...sound, path: 'broken.m4a', bytes: null };
  await withDatabase((await sampleServer()).settings, async (db) => {
    await expect(commitRelease(db, EMPTY_CATALOG, [sound, broken])).rejects.toThrow();
    expect(await latestVersion(db)).toBe(1);
    expect(await publishedMedia(db)).toHaveLength(12);
  });
});

describe('it refuses to start', () => {
  test('with bad content and no earlier release', async () => {
    await expect(sampleServer(publishableContent())).rejects.toThrow(
      'No release has been published',
    );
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
    const content = publishableContent().write(file, 'not a database');
    await expect(sampleServer(content, { DATA_DIR: join(content.dir, 'data') })).rejects.toThrow(
      /DATA_DIR .* cannot be used/,
    );
    expect(content.read(file).toString()).toBe('not a database');
  });
});

async function withLongLoop(environment?) {
  const loop = m4a(120_000, Buffer.alloc(32_000_000));
  const content = publishableContent().build().write('soundscapes/wind/media/loop.m4a', loop);
  const server = await sampleServer(content, environment);
  const { loopPath } = (await server.manifest()).soundscapes[0];
  return { server, path: `/media/${loopPath}` };
}

test('a paused player does not keep the server from stopping', async () => {
  const { server, path } = await withLongLoop();
  const paused = await server.open(path);
  await server.stop();
  await expect(buffer(paused)).rejects.toThrow('aborted');
});

test('stalled readers are cut off and their file is closed, and they can resume', async () => {
  const { server, path } = await withLongLoop({ STALL_SECONDS: '1' });
  const file = join(server.settings.dataDir, path);
  const stalled = await Promise.all(Array.from({ length: 10 }, () => server.open(path)));
  expect(isOpen(file)).toBe(true);
  await eventually(() => expect(isOpen(file)).toBe(false));
  for (const reply of stalled) await expect(buffer(reply)).rejects.toThrow('aborted');
  expect((await server.send(path, { Range: 'bytes=-1000' })).body).toHaveLength(1000);
});
