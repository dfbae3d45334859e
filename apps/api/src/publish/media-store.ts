import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { hashedPath } from '@fanoos/catalog';
import { ContentError, sha256 } from '@fanoos/content';
import type { MediaFile } from '../db/schema';

const CONTENT_TYPES: Record<string, string> = {
  '.m4a': 'audio/mp4',
  '.webp': 'image/webp',
  '.json': 'application/json; charset=utf-8',
};
const HALF_WRITTEN = /\.[0-9a-f]+\.\w+\.\d+\.part$/;

/** A file to publish, and the built file that it is copied from. */
export type SourcedMedia = MediaFile & { source: string };

/** Gives a built file a name in `folder` that holds its hash. */
export function describeMedia(folder: string, source: string): SourcedMedia {
  const contentType = CONTENT_TYPES[extname(source)];
  if (!contentType) throw new Error(`${source}: this type of file cannot be published`);
  const data = readFileSync(source);
  const hash = sha256(data);
  const path = hashedPath(`${folder}/${basename(source)}`, hash);
  return { path, contentType, bytes: data.length, sha256: hash, source };
}

export function isStored(mediaDir: string, file: MediaFile): boolean {
  const target = join(mediaDir, file.path);
  return existsSync(target) && sha256(readFileSync(target)) === file.sha256;
}

/** A publish that is cut off must leave no half file under a published name. */
export function storeMedia(mediaDir: string, file: SourcedMedia): void {
  const data = readFileSync(file.source);
  if (sha256(data) !== file.sha256) {
    throw new ContentError({ file: file.source, message: 'this changed just now; publish again' });
  }
  const target = join(mediaDir, file.path);
  const part = `${target}.${process.pid}.part`;
  mkdirSync(dirname(target), { recursive: true });
  writeFileSync(part, data, { flush: true });
  renameSync(part, target);
}

/** Only safe while no other publish is running. */
export function removeHalfWritten(mediaDir: string): void {
  const paths = readdirSync(mediaDir, { recursive: true, encoding: 'utf8' });
  removeMedia(
    mediaDir,
    paths.filter((path) => HALF_WRITTEN.test(path)),
  );
}

export function removeMedia(mediaDir: string, paths: string[]): void {
  for (const path of paths) rmSync(join(mediaDir, path), { recursive: true, force: true });
}
