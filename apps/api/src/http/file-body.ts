import { open } from 'node:fs/promises';
import type { ByteRange } from './byte-range';

const CHUNK_BYTES = 64 * 1024;

export const unopened = (file: string, error: unknown) =>
  new Error(
    `${file} was published, but cannot be opened (${(error as NodeJS.ErrnoException).code}).`,
  );
export const shrunk = (file: string) => new Error(`${file} is shorter than when it was published.`);

/**
 * Opens the file first, so that a lost one fails before any header is sent. It is then read only as
 * fast as the listener takes it, and closed however the reply ends.
 */
export async function fileBody(file: string, { start, end }: ByteRange): Promise<ReadableStream> {
  const handle = await open(file).catch((error) => {
    throw unopened(file, error);
  });
  let position = start;

  async function readChunk(): Promise<Uint8Array> {
    const buffer = Buffer.allocUnsafe(Math.min(CHUNK_BYTES, end + 1 - position));
    const { bytesRead } = await handle.read(buffer, 0, buffer.length, position);
    if (bytesRead === 0) throw shrunk(file);
    position += bytesRead;
    return buffer.subarray(0, bytesRead);
  }

  return new ReadableStream(
    {
      async pull(controller) {
        try {
          controller.enqueue(await readChunk());
          if (position <= end) return;
          await handle.close();
          controller.close();
        } catch (error) {
          await handle.close();
          throw error;
        }
      },
      cancel: () => handle.close(),
    },
    { highWaterMark: 0 },
  );
}
