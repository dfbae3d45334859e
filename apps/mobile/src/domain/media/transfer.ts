import { fitsPath, hasHash, MAX_BYTES } from '@fanoos/catalog';
import { eachChunk, TooLargeError } from '@/lib/bounded-body';
import { withDeadline } from '@/lib/deadline';
import { MEGABYTE } from '@/lib/numbers';
import type { Folder } from '@/services/folders';
import type { Services } from '@/services/services';

/** A media path holds its content's hash, so a part file can never mix two releases. */
export const fileNameOf = (mediaPath: string) => mediaPath.replaceAll('/', '_');
export const partNameOf = (mediaPath: string) => `${fileNameOf(mediaPath)}.part`;
export const namesOf = (mediaPath: string) => [fileNameOf(mediaPath), partNameOf(mediaPath)];

export type TransferFailure = 'interrupted' | 'no-space' | 'server' | 'wrong-file';

class TransferError extends Error {
  constructor(readonly failure: TransferFailure) {
    super(failure);
  }
}

export function failureOf(error: unknown): TransferFailure {
  if (error instanceof TransferError) return error.failure;
  return error instanceof TooLargeError ? 'wrong-file' : 'interrupted';
}

/** The platforms word it in many ways, but a write to the app's own folder fails for want of room. */
function failToWrite(): never {
  throw new TransferError('no-space');
}

const SPARE_BYTES = 50 * MEGABYTE;

export interface TransferRequest {
  path: string;
  signal: AbortSignal;
  /** The size that the manifest gives, where it gives one. */
  bytes?: number;
  mostBytes?: number;
  onProgress?: (heldBytes: number) => void;
}

/** Where the reply's bytes start in the file. Throws unless they can belong to it. */
function startOf(response: Response, heldBytes: number, bytes: number | undefined): number {
  const { status, headers } = response;
  if (status !== 200 && status !== 206) throw new TransferError('server');
  const start = status === 206 ? heldBytes : 0;
  const length = headers.has('Content-Encoding') ? null : headers.get('Content-Length');
  const isWrong =
    // A Wi-Fi sign-in page, most often.
    headers.get('Content-Type')?.startsWith('text/html') ||
    (status === 206 && !headers.get('Content-Range')?.startsWith(`bytes ${start}-`)) ||
    (bytes !== undefined && length !== null && start + Number(length) !== bytes);
  if (isWrong) throw new TransferError('wrong-file');
  return start;
}

/** Brings one media file into a folder, going on from the bytes already held. Gives its size. */
export async function transfer(
  { clock, content, cryptography, files }: Services,
  folder: Folder,
  { path, signal: cancel, bytes, mostBytes = MAX_BYTES.media, onProgress }: TransferRequest,
): Promise<number> {
  const part = partNameOf(path);
  const wholeBytes = await folder.size(fileNameOf(path));
  if (wholeBytes !== null) return wholeBytes;
  // A phone that won't tell its free space gets to try.
  const freeBytes = (await files.freeBytes()) ?? Number.POSITIVE_INFINITY;
  if (freeBytes < (bytes ?? 0) + SPARE_BYTES) throw new TransferError('no-space');
  let held = (await folder.size(part)) ?? 0;
  onProgress?.(held);

  async function fetchRest(signal: AbortSignal, alive: () => void) {
    const response = await content.media(path, { fromByte: held, signal });
    // Nothing is left to fetch.
    if (response.status === 416 && held > 0) return;
    held = startOf(response, held, bytes);
    if (held === 0) await folder.remove(part);
    await eachChunk(response, (bytes ?? mostBytes) - held, async (chunk) => {
      if (signal.aborted) throw new TransferError('interrupted');
      await folder.append(part, chunk).catch(failToWrite);
      held += chunk.length;
      alive();
      onProgress?.(held);
    });
  }

  const isWhole = async () =>
    held === (bytes ?? held) &&
    fitsPath(path, await cryptography.sha256Hex(await folder.read(part)));

  // The last run may have ended between its final byte and the rename.
  if (!(held > 0 && hasHash(path) && (await isWhole()))) {
    await withDeadline(clock, cancel, fetchRest);
    if (held < (bytes ?? 1)) throw new TransferError('interrupted');
    if (!(await isWhole())) {
      await folder.remove(part);
      throw new TransferError('wrong-file');
    }
  }
  await folder.rename(part, fileNameOf(path)).catch(failToWrite);
  return held;
}
