import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { sha256 } from '@fanoos/content';
import sharp from 'sharp';
import type { Drawing } from './drawing';
import { listPaths, readRecord, save, saveRecord } from './files';
import { tintOf } from './tint';

const PICTURE_PIXELS = 900;
const PICTURE_PATH =
  /^(stories\/[^/]+\/cover|(duas|soundscapes|collections)\/[^/]+\/picture)\.svg$/;

async function renderSquare(svg: string): Promise<Buffer> {
  const image = sharp(Buffer.from(svg));
  const { width, height } = await image.metadata();
  if (width !== height) throw new Error(`this must be square, but is ${width} by ${height}`);
  return image.resize(PICTURE_PIXELS).webp({ quality: 88, smartSubsample: true }).toBuffer();
}

function picture(root: string, path: string): Drawing {
  const media = join(root, dirname(path), 'media');
  const imageFile = join(media, `${basename(path, '.svg')}.webp`);
  const recordFile = join(media, 'art.json');
  return {
    path,
    ids: [basename(dirname(path))],
    async isUpToDate(svg) {
      return existsSync(imageFile) && (await readRecord(recordFile)).source === sha256(svg);
    },
    async export(svg) {
      const image = await renderSquare(svg);
      await save(imageFile, image);
      await saveRecord(recordFile, { source: sha256(svg), tint: await tintOf(image) });
    },
  };
}

/** The cover of each story, and the picture of each du'a, soundscape and collection. */
export async function findPictures(root: string): Promise<Drawing[]> {
  const paths = await listPaths(join(root, 'content'));
  return paths
    .filter((path) => PICTURE_PATH.test(path))
    .map((path) => picture(root, `content/${path}`));
}
