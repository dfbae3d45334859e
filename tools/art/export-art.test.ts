import { createHash } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { exportArt } from './export-art';
import { save } from './files';

const COVER = 'content/stories/ship/cover.svg';
const COVER_IMAGE = 'content/stories/ship/media/cover.webp';
const COVER_RECORD = 'content/stories/ship/media/art.json';
const RAIN = 'content/soundscapes/rain/picture.svg';
const CAT = 'content/app/avatars/cat.svg';

const drawing = ({ sky = '#102050', width = 60, height = 60 } = {}) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
<rect width="100%" height="100%" fill="${sky}"/>
<rect y="90%" width="100%" height="10%" fill="#806020"/>
</svg>
`;

let root = '';
const write = (path: string, data) => save(join(root, path), data);
const read = (path: string) => readFile(join(root, path));
const describeImage = async (path: string) => sharp(await read(path)).metadata();

beforeEach(async () => {
  root = await mkdtemp(join(tmpdir(), 'art-'));
  await write(COVER, drawing());
});
afterEach(() => rm(root, { recursive: true }));

test("exports covers and the pictures of du'as, soundscapes and collections as 900 px WebP", async () => {
  await write(RAIN, drawing());
  await write('content/duas/waking/picture.svg', drawing());
  await write('content/collections/animals/picture.svg', drawing());
  await exportArt(root);
  for (const path of [
    COVER_IMAGE,
    'content/soundscapes/rain/media/picture.webp',
    'content/duas/waking/media/picture.webp',
    'content/collections/animals/media/picture.webp',
  ]) {
    expect(await describeImage(path)).toMatchObject({ format: 'webp', width: 900, height: 900 });
  }
});

test("records the source's hash and a tint from the sky", async () => {
  await exportArt(root);
  const { source, tint } = JSON.parse(String(await read(COVER_RECORD)));
  expect(source).toBe(createHash('sha256').update(drawing()).digest('hex'));
  expect(tint).toMatch(/^#[0-9A-F]{6}$/);
  expect([...Buffer.from(tint.slice(1), 'hex')]).toEqual(
    [0x10, 0x20, 0x50].map((channel) => expect.closeTo(channel, -1)),
  );
});

test('exports again only what changed, and new line endings or a BOM are no change', async () => {
  await write(RAIN, drawing());
  await write(CAT, drawing());
  await exportArt(root);
  await write(COVER, `\uFEFF${drawing().replaceAll('\n', '\r\n')}`);
  await write(RAIN, drawing({ sky: '#301040' }));
  expect(await exportArt(root)).toEqual({ exported: [RAIN], upToDate: [COVER, CAT], problems: [] });
  await write(CAT, drawing({ sky: '#301040' }));
  expect((await exportArt(root)).exported).toEqual([CAT]);
});

test('restores a deleted image and a damaged record', async () => {
  await exportArt(root);
  await rm(join(root, COVER_IMAGE));
  expect((await exportArt(root)).exported).toEqual([COVER]);
  await write(COVER_RECORD, '<<<<<<< HEAD');
  expect((await exportArt(root)).exported).toEqual([COVER]);
});

test('reads a file saved with a byte order mark and an XML header', async () => {
  await write(COVER, `\uFEFF<?xml version="1.0" encoding="UTF-8"?>\r\n${drawing()}`);
  expect(await exportArt(root)).toMatchObject({ exported: [COVER], problems: [] });
});

test('exports only the ids given, and names one that it does not know', async () => {
  await write(RAIN, drawing());
  await write(CAT, drawing());
  expect(await exportArt(root, ['rain', 'app', 'snow'])).toEqual({
    exported: [RAIN, CAT],
    upToDate: [],
    problems: [expect.stringContaining('No drawing for "snow"')],
  });
});

test.each([
  ['an unclosed tag', drawing().replace('</svg>', '<g></svg>'), /tag mismatch/],
  ['the wrong shape', drawing({ height: 30 }), /must be square, but is 60 by 30/],
  ['nothing in it', '', /this file is empty/],
])('names a drawing with %s, keeps its last image and exports the rest', async (_, svg, cause) => {
  await write(RAIN, drawing());
  await exportArt(root, ['rain']);
  const lastImage = await read('content/soundscapes/rain/media/picture.webp');
  await write(RAIN, svg);
  const { exported, problems } = await exportArt(root);
  expect(problems).toEqual([expect.stringContaining(`${RAIN}: `)]);
  expect(problems[0]).toMatch(cause);
  expect(exported).toEqual([COVER]);
  expect(await read('content/soundscapes/rain/media/picture.webp')).toEqual(lastImage);
});

test("exports the app's art at its own size, and an opaque icon without alpha", async () => {
  await write('content/app/scenes/banner.svg', drawing({ width: 120 }));
  await write('content/app/icon.svg', drawing());
  await write('content/app/splash.svg', drawing({ sky: 'none' }));
  await exportArt(root, ['app']);
  const asset = (name: string) => describeImage(`apps/mobile/assets/${name}`);
  expect(await asset('scenes/banner.webp')).toMatchObject({ width: 120, height: 60 });
  expect(await asset('icon.png')).toMatchObject({ format: 'png', hasAlpha: false });
  expect(await asset('splash.png')).toMatchObject({ format: 'png', hasAlpha: true });
});

describe('a picture that is not an SVG', () => {
  const painted = (format, height = 60) => sharp(Buffer.from(drawing({ height }))).toFormat(format);
  beforeEach(() => rm(join(root, COVER)));

  test.each([
    ['cover.png', 'png'],
    ['cover.jpeg', 'jpeg'],
    ['Cover.JPG', 'jpeg'],
  ])('%s is exported, once', async (name, format) => {
    const path = `content/stories/ship/${name}`;
    await write(path, await painted(format).toBuffer());
    expect(await exportArt(root)).toEqual({ exported: [path], upToDate: [], problems: [] });
    expect(await describeImage(COVER_IMAGE)).toMatchObject({ format: 'webp', width: 900 });
    expect((await exportArt(root)).upToDate).toEqual([path]);
  });

  test('is turned the way up that its camera noted', async () => {
    const upsideDown = await painted('png').rotate(180).toBuffer();
    const photo = sharp(upsideDown).withMetadata({ orientation: 3 }).jpeg();
    await write('content/stories/ship/cover.jpg', await photo.toBuffer());
    await exportArt(root);
    const [red, , blue] = await sharp(await read(COVER_IMAGE))
      .raw()
      .toBuffer();
    expect(blue).toBeGreaterThan(red);
  });

  test.each([
    [['cover.gif'], 60, 'cover.gif: save this cover as SVG, PNG or JPEG'],
    [['cover.png', 'cover.svg'], 60, 'cover.svg: cover.png is the cover too; keep only one'],
    [['cover.png'], 30, 'cover.png: this must be square, but is 60 by 30'],
  ])('%j, %i high, is named and not passed over', async (names, height, complaint) => {
    const image = await painted('png', height).toBuffer();
    for (const name of names) await write(`content/stories/ship/${name}`, image);
    expect((await exportArt(root)).problems).toEqual([`content/stories/ship/${complaint}`]);
  });
});
