import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { sha256 } from '@fanoos/content';
import type { LibSQLDatabase } from 'drizzle-orm/libsql';
import { latestRelease, publishedMedia } from './db/releases';
import type { MediaFile } from './db/schema';

// The top quality saves a little more, but would delay a large library's start by seconds.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** A release made ready to send, so that no request reads the database or compresses anything. */
export interface ServedRelease {
  version: number;
  /** Weak, since the manifest's three encodings share it. */
  etag: string;
  manifest: Record<'br' | 'gzip' | 'identity', Buffer<ArrayBuffer>>;
  media: ReadonlyMap<string, MediaFile>;
}

export type CurrentRelease = () => ServedRelease;

export async function loadRelease(db: LibSQLDatabase): Promise<ServedRelease> {
  const release = await latestRelease(db);
  if (!release) throw new Error('No release has been published.');
  const identity = Buffer.from(JSON.stringify({ version: release.version, ...release.catalog }));
  const [br, gzipped, files] = await Promise.all([
    promisify(brotliCompress)(identity, BROTLI),
    promisify(gzip)(identity, { level: 9 }),
    publishedMedia(db),
  ]);
  return {
    version: release.version,
    etag: `W/"${sha256(identity)}"`,
    manifest: { br, gzip: gzipped, identity },
    media: new Map(files.map((file) => [file.path, file])),
  };
}
