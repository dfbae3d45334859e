import { mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { hashedPath } from '@fanoos/catalog';
import { sha256 } from '@fanoos/content';
import type { MediaFile } from '../db/schema';

const CONTENT_TYPES: Record<string, string> = {
  '.m4a': 'audio/mp4',
  '.webp': 'image/webp',
  '.json': 'application/json; charset=utf-8',
};

/** Copies a built file into `folder` of the media store, under a name that holds its hash. */
export function storeMedia(mediaDir: string, folder: string, file: string): MediaFile {
  const contentType = CONTENT_TYPES[extname(file)];
  if (!contentType) throw new Error(`${file}: this type of file cannot be published`);
  const data = readFileSync(file);
  const hash = sha256(data);
  const path = hashedPath(`${folder}/${basename(file)}`, hash);
  const target = join(mediaDir, path);
  if (statSync(target, { throwIfNoEntry: false })?.size !== data.length) writeWhole(target, data);
  return { path, contentType, bytes: data.length, sha256: hash };
}

/** A publish that is cut off must leave no half file under a published name. */
function writeWhole(target: string, data: Buffer): void {
  const draft = `${target}.${process.pid}.part`;
  mkdirSync(dirname(target), { recursive: true });
  writeFileSync(draft, data, { flush: true });
  renameSync(draft, target);
}
