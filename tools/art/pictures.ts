import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { findPicture, type PictureName, readPicture, sha256 } from '@fanoos/content';
import sharp from 'sharp';
import type { Drawing } from './drawing';
import { listPaths, readRecord, save, saveRecord } from './files';
import { tintOf } from './tint';

const PICTURE_PIXELS = 900;
// Of any type, so that one that can't be used is named and not passed over.
const PICTURE_PATH =
  /^(stories\/[^/]+\/cover|(duas|recitations|soundscapes|collections)\/[^/]+\/picture)\.\w+$/i;

async function renderSquare(source: Buffer): Promise<Buffer> {
  // A camera stores its picture sideways, with a note of which way is up.
  const image = sharp(source, { autoOrient: true });
  const { width, height } = (await image.metadata()).autoOrient;
  if (width !== height) throw new Error(`this must be square, but is ${width} by ${height}`);
  return image.resize(PICTURE_PIXELS).webp({ quality: 88, smartSubsample: true }).toBuffer();
}

function picture(root: string, path: string): Drawing {
  const folder = join(root, dirname(path));
  const name: PictureName = path.startsWith('content/stories/') ? 'cover' : 'picture';
  const imageFile = join(folder, 'media', `${name}.webp`);
  const recordFile = join(folder, 'media', 'art.json');
  return {
    path,
    ids: [basename(folder)],
    read: () => readPicture(findPicture(folder, name)),
    async isUpToDate(source) {
      return existsSync(imageFile) && (await readRecord(recordFile)).source === sha256(source);
    },
    async export(source) {
      const image = await renderSquare(source);
      await save(imageFile, image);
      await saveRecord(recordFile, { source: sha256(source), tint: await tintOf(image) });
    },
  };
}

/** The cover of each story, and the picture of each du'a, soundscape and collection. */
export async function findPictures(root: string): Promise<Drawing[]> {
  const paths = (await listPaths(join(root, 'content'))).filter((path) => PICTURE_PATH.test(path));
  const oneAFolder = new Map(paths.map((path) => [dirname(path), path]));
  return [...oneAFolder.values()].map((path) => picture(root, `content/${path}`));
}
