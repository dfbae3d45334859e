import { closeSync, openSync, readSync } from 'node:fs';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import type { MediaFile } from '../db/schema';
import type { ByteRange } from './byte-range';
import { fileBody, shrunk, unopened } from './file-body';

const BLOCK_BYTES = 256 * 1024;
const CACHE_BYTES = 96 * 1024 * 1024;

export interface MediaReader {
  /** A short part comes at once, from memory. A long one is streamed, and crowds nothing out. */
  read(file: MediaFile, part: ByteRange): Buffer<ArrayBuffer> | Promise<ReadableStream>;
  /** Empties the cache, after a publish that may have restored or withdrawn what it holds. */
  forget(): void;
}

export function mediaReader(mediaDir: string, maxSize = CACHE_BYTES): MediaReader {
  const blocks = new LRUCache<string, Buffer<ArrayBuffer>, { file: MediaFile; index: number }>({
    maxSize,
    sizeCalculation: (block) => block.length,
    memoMethod: (_key, _stale, { context }) => readBlock(mediaDir, context.file, context.index),
  });
  const blockOf = (file: MediaFile, index: number) =>
    blocks.memo(`${index} ${file.path}`, { context: { file, index } });

  return {
    read(file, part) {
      const length = part.end - part.start + 1;
      if (length > BLOCK_BYTES) return fileBody(join(mediaDir, file.path), part);
      const index = Math.floor(part.start / BLOCK_BYTES);
      const offset = part.start % BLOCK_BYTES;
      const head = blockOf(file, index).subarray(offset, offset + length);
      return head.length === length
        ? head
        : Buffer.concat([head, blockOf(file, index + 1)], length);
    },
    forget: () => blocks.clear(),
  };
}

/** Not asynchronous: a thousand misses at once would each hold a block, outside the cache's bound. */
function readBlock(mediaDir: string, { path, bytes }: MediaFile, index: number) {
  const file = join(mediaDir, path);
  const position = index * BLOCK_BYTES;
  const block = Buffer.allocUnsafeSlow(Math.min(BLOCK_BYTES, bytes - position));
  const descriptor = openPublished(file);
  try {
    if (readSync(descriptor, block, { position }) < block.length) throw shrunk(file);
    return block;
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
