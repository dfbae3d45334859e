import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { manifestSchema } from '@fanoos/catalog';
import { DUA_ARABIC } from '@fanoos/content/src/test/samples';
import { sampleServer } from '../test/sample-server';

const PATH = '/catalog/manifest';
let server: Awaited<ReturnType<typeof sampleServer>>;
beforeAll(async () => {
  server = await sampleServer();
});

test('the manifest describes the content in the wire format', async () => {
  const manifest = await server.manifest();
  expect(manifestSchema.parse(manifest)).toEqual(manifest);
  expect(manifest).toMatchObject({
    version: 1,
    stories: [
      {
        id: 'ship',
        figure: 'Prophet Nuh',
        honorific: '‘alayhis-salam',
        figureArabic: 'نُوح عَلَيْهِ السَّلَام'.normalize(),
        ageLayer: 'little',
        isFree: true,
        chapterIds: ['ship-full-1', 'ship-full-2', 'ship-micro'],
        tint: '#1B2440',
        duaId: 'rain',
      },
    ],
    soundscapes: [{ id: 'wind', name: 'Wind', isFree: false }],
    duas: [{ arabic: DUA_ARABIC, transliteration: 'Allāhumma ṣayyiban nāfi‘ā', count: null }],
  });
  expect(manifest.chapters[0]).toMatchObject({
    title: 'Planks and Nails',
    durationSec: 136,
    bytes: server.content.read('stories/ship/media/full-1.m4a').length,
  });
});

test.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['gzip', 'gzip', gunzipSync],
  ['br;q=0, GZIP;q=0.5', 'gzip', gunzipSync],
  ['zstd', undefined, (body) => body],
])('a client that accepts %s gets %s', async (accepted, encoding, decode) => {
  const { headers, body } = await server.send(PATH, { 'Accept-Encoding': accepted });
  expect(headers['content-encoding']).toBe(encoding);
  expect(headers.vary).toBe('Accept-Encoding');
  expect(JSON.parse(decode(body).toString())).toEqual(await server.manifest());
});

test('a client that holds this release gets 304, and any other the manifest', async () => {
  const { etag } = (await server.send(PATH)).headers;
  for (const held of [etag, `"other", ${etag}`, etag.replace('W/', ''), '*']) {
    expect(await server.send(PATH, { 'If-None-Match': held })).toMatchObject({
      status: 304,
      headers: { etag, 'cache-control': 'public, no-cache' },
    });
  }
  expect((await server.send(PATH, { 'If-None-Match': '"other"' })).status).toBe(200);
});

test('HEAD gives the type and length of the manifest', async () => {
  const { body } = await server.send(PATH);
  expect((await server.send(PATH, {}, 'HEAD')).headers).toMatchObject({
    'content-type': 'application/json; charset=utf-8',
    'content-length': String(body.length),
  });
});
