import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fitsPath } from '@fanoos/catalog';
import { sha256 } from '@fanoos/content';
import { publishableContent } from '@fanoos/content/src/test/sample-content';
import fc from 'fast-check';
import { sampleServer } from '../test/sample-server';

let server: Awaited<ReturnType<typeof sampleServer>>;
let audio: Buffer;
let path: string;
beforeAll(async () => {
  server = await sampleServer(publishableContent().build(300_000));
  audio = server.content.read('stories/ship/media/full-1.m4a');
  path = `/media/${(await server.manifest()).chapters[0].audioPath}`;
});

async function expectPart(headers, start, end) {
  const reply = await server.send(path, headers);
  expect(reply.status).toBe(206);
  expect(reply.headers['content-range']).toBe(`bytes ${start}-${end}/${audio.length}`);
  expect(sha256(reply.body)).toBe(sha256(audio.subarray(start, end + 1)));
}

async function expectWhole(headers) {
  const reply = await server.send(path, headers);
  expect([reply.status, sha256(reply.body)]).toEqual([200, sha256(audio)]);
}

test('every path in the manifest serves the bytes it names, typed and cached for good', async () => {
  const types = { m4a: 'audio/mp4', webp: 'image/webp', json: 'application/json; charset=utf-8' };
  const paths = JSON.stringify(await server.manifest()).match(/(?<=Path":")[^"]+/g);
  expect(paths).toHaveLength(12);
  for (const mediaPath of paths) {
    const { headers, body } = await server.send(`/media/${mediaPath}`);
    expect(fitsPath(mediaPath, sha256(body))).toBe(true);
    expect(headers).toMatchObject({
      'content-type': types[mediaPath.split('.').at(-1)],
      'cache-control': 'public, max-age=31536000, immutable',
      'accept-ranges': 'bytes',
      etag: `"${sha256(body)}"`,
    });
  }
});

test('HEAD gives the headers of the whole file', async () => {
  const { date: _, ...headers } = (await server.send(path)).headers;
  expect(await server.send(path, {}, 'HEAD')).toMatchObject({ status: 200, headers });
});

test('each form of a single range is served', async () => {
  const last = audio.length - 1;
  await expectPart({ Range: 'bytes=0-1' }, 0, 1);
  await expectPart({ Range: 'bytes=0-0' }, 0, 0);
  await expectPart({ Range: 'bytes=0-' }, 0, last);
  await expectPart({ Range: `bytes=${last}-` }, last, last);
  await expectPart({ Range: 'bytes=-500' }, last - 499, last);
  await expectPart({ Range: 'bytes=-999999999' }, 0, last);
  await expectPart({ Range: `bytes=70000-${'9'.repeat(30)}` }, 70_000, last);
});

test('any range gives exactly its bytes', async () => {
  const offset = fc.nat(audio.length - 1);
  await fc.assert(
    fc.asyncProperty(offset, offset, async (a, b) => {
      const [start, end] = [Math.min(a, b), Math.max(a, b)];
      await expectPart({ Range: `bytes=${start}-${end}` }, start, end);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a range with no bytes in the file gets 416 and the true length', async () => {
  for (const Range of [`bytes=${audio.length}-`, 'bytes=-0', 'bytes=9-5']) {
    expect(await server.send(path, { Range })).toMatchObject({
      status: 416,
      headers: { 'content-range': `bytes */${audio.length}`, 'cache-control': 'no-store' },
    });
  }
});

test.each(['bytes=0-1,5-6', 'bytes=-', 'bytes=a-b', 'seconds=0-1'])(
  'the range %s gets the whole file',
  (Range) => expectWhole({ Range }),
);

test('If-Range resumes only the very same file', async () => {
  const { etag } = (await server.send(path, {}, 'HEAD')).headers;
  await expectPart({ Range: 'bytes=10-19', 'If-Range': etag }, 10, 19);
  for (const other of ['"other"', `W/${etag}`, new Date(0).toUTCString()]) {
    await expectWhole({ Range: 'bytes=10-19', 'If-Range': other });
  }
});

test('If-None-Match gets 304, even beside a range', async () => {
  const { etag } = (await server.send(path, {}, 'HEAD')).headers;
  expect((await server.send(path, { 'If-None-Match': etag, Range: 'bytes=0-1' })).status).toBe(304);
});

test.each([
  '',
  'stories/ship',
  'stories/ship/full-1.m4a',
  'stray.m4a',
  '../catalog.db',
  '..%2Fcatalog.db',
  '%E0%A4',
  'constructor',
])('/media/%s is not published, so it is not served', async (unpublished) => {
  writeFileSync(join(server.settings.dataDir, 'media/stray.m4a'), audio);
  expect((await server.send(`/media/${unpublished}`)).status).toBe(404);
});

test('a file lost from the data folder gives an uncached 500 until the next publish', async () => {
  const damaged = await sampleServer();
  const { loopPath } = (await damaged.manifest()).soundscapes[0];
  rmSync(join(damaged.settings.dataDir, 'media', loopPath));
  expect(await damaged.send(`/media/${loopPath}`)).toMatchObject({
    status: 500,
    headers: { 'cache-control': 'no-store' },
  });
  expect(damaged.logged.at(-1)).toContain('ENOENT');

  await sampleServer(damaged.content);
  expect((await damaged.send(`/media/${loopPath}`)).status).toBe(200);
});
