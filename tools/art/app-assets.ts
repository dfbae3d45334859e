import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { readPicture, sha256 } from '@fanoos/content';
import sharp from 'sharp';
import type { Drawing } from './drawing';
import { listPaths, readRecord, save, saveRecord } from './files';

const SOURCES = 'content/app';
const ASSETS = 'apps/mobile/assets';

async function renderIcon(svg: Buffer): Promise<Buffer> {
  const image = sharp(svg);
  // The App Store refuses an icon that has an alpha channel, even an unused one.
  if ((await image.stats()).isOpaque) image.removeAlpha();
  return image.png({ compressionLevel: 9, adaptiveFiltering: true }).toBuffer();
}

function renderImage(svg: Buffer): Promise<Buffer> {
  return sharp(svg).webp({ quality: 92, smartSubsample: true }).toBuffer();
}

function appAsset(root: string, source: string): Drawing {
  const isIcon = !source.includes('/');
  const imageFile = join(root, ASSETS, source.replace(/svg$/, isIcon ? 'png' : 'webp'));
  const recordFile = join(root, SOURCES, 'exported.json');
  return {
    path: `${SOURCES}/${source}`,
    ids: ['app', basename(source, '.svg')],
    read: () => readPicture(join(root, SOURCES, source)),
    async isUpToDate(svg) {
      return existsSync(imageFile) && (await readRecord(recordFile))[source] === sha256(svg);
    },
    async export(svg) {
      await save(imageFile, await (isIcon ? renderIcon(svg) : renderImage(svg)));
      const hashes = await readRecord(recordFile);
      await saveRecord(recordFile, { ...hashes, [source]: sha256(svg) });
    },
  };
}

/**
 * The art bundled with the app, each exported at its SVG's own width and height. The icons at the
 * top of the folder become PNG, which Expo asks for; what is in its subfolders becomes WebP.
 */
export async function findAppAssets(root: string): Promise<Drawing[]> {
  const paths = await listPaths(join(root, SOURCES));
  return paths.filter((path) => path.endsWith('.svg')).map((path) => appAsset(root, path));
}
