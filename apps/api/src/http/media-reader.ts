import { closeSync, openSync, readSync } from 'node:fs';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import type { MediaFile } from '../db/schema';
import type { ByteRange } from './byte-range';
import { fileBody, shrunk, unopened } from './file-body';

const SHORT_BYTES = 256 * 1024;
const BLOCK_BYTES = 1024 * 1024;
const CACHE_BYTES = 64 * BLOCK_BYTES;
/** Were a full cache to take a block at every miss, it would be slower than having none. */
const MISSES_A_BLOCK = 256;

export interface MediaReader {
  /** A short part comes at once. A long one is streamed, and crowds nothing out of the cache. */
  read(file: MediaFile, part: ByteRange): Buffer<ArrayBuffer> | Promise<ReadableStream>;
  /** Empties the cache, after a publish that may have restored or withdrawn what it holds. */
  forget(): void;
}

export function mediaReader(mediaDir: string, maxSize = CACHE_BYTES): MediaReader {
  const blocks = new LRUCache<string, Buffer<ArrayBuffer>>({
    maxSize,
    sizeCalculation: (block) => block.length,
  });
  let misses = 0;

  function blockAt({ path, bytes }: MediaFile, start: number) {
    const key = `${start} ${path}`;
    const cached = blocks.get(key);
    if (cached) return cached;
    misses += 1;
    const length = Math.min(BLOCK_BYTES, bytes - start);
    if (blocks.calculatedSize + length > maxSize && misses % MISSES_A_BLOCK > 0) return undefined;
    const block = readNow(join(mediaDir, path), start, length);
    blocks.set(key, block);
    return block;
  }

  return {
    read(file, part) {
      const length = part.end - part.start + 1;
      if (length > SHORT_BYTES) return fileBody(join(mediaDir, file.path), part);
      const offset = part.start % BLOCK_BYTES;
      const block = offset + length <= BLOCK_BYTES && blockAt(file, part.start - offset);
      if (block) return block.subarray(offset, offset + length);
      return readNow(join(mediaDir, file.path), part.start, length);
    },
    forget: () => blocks.clear(),
  };
}

/** A short read costs far less than the three trips to the thread pool that would spare the wait. */
function readNow(file: string, position: number, length: number) {
  const bytes = Buffer.allocUnsafeSlow(length);
  const descriptor = openPublished(file);
  try {
    if (readSync(descriptor, bytes, { position }) < length) throw shrunk(file);
    return bytes;
  } finally {
    closeSync(descriptor);
  }
}

function openPublished(file: string): number {
  try {
    return openSync(file, 'r');
  } catch (error) {
    throw unopened(file, error);
  }
}
