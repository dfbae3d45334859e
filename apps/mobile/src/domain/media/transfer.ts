import { fitsPath } from '@fanoos/catalog';
import { withDeadline } from '@/lib/deadline';
import { MEGABYTE } from '@/lib/numbers';
import type { Folder } from '@/services/files';
import type { Services } from '@/services/services';

/** A media path holds its content's hash, so a part file can never mix two releases. */
export const fileNameOf = (mediaPath: string) => mediaPath.replaceAll('/', '_');
export const partNameOf = (mediaPath: string) => `${fileNameOf(mediaPath)}.part`;

/** A failure whose message is fit to show. */
export class TransferError extends Error {}

const SPARE_BYTES = 50 * MEGABYTE;
const WRONG_FILE = 'The file didn’t arrive correctly';

interface TransferRequest {
  path: string;
  folder: Folder;
  signal: AbortSignal;
  /** The size that the manifest gives, where it gives one. */
  bytes?: number;
  onProgress?: (heldBytes: number) => void;
}

/** Where the reply's bytes start in the file. Throws unless they can belong to it. */
function startOf(response: Response, heldBytes: number, bytes: number | undefined): number {
  const { status, headers } = response;
  if (status !== 200 && status !== 206) throw new TransferError(`Server error (${status})`);
  const start = status === 206 ? heldBytes : 0;
  const length = headers.has('Content-Encoding') ? null : headers.get('Content-Length');
  const isWrong =
    // A Wi-Fi sign-in page, most often.
    headers.get('Content-Type')?.startsWith('text/html') ||
    (status === 206 && !headers.get('Content-Range')?.startsWith(`bytes ${start}-`)) ||
    (bytes !== undefined && length !== null && start + Number(length) !== bytes);
  if (isWrong) throw new TransferError(WRONG_FILE);
  return start;
}

/** Brings one media file into a folder, going on from the bytes already held. */
export async function transfer(
  { clock, content, cryptography, files }: Services,
  { path, folder, signal: cancel, bytes, onProgress }: TransferRequest,
): Promise<void> {
  const part = partNameOf(path);
  const sizes = await folder.list();
  if (fileNameOf(path) in sizes) return;
  // A phone that won't tell its free space gets to try.
  const freeBytes = (await files.freeBytes()) ?? Number.POSITIVE_INFINITY;
  if (freeBytes < (bytes ?? 0) + SPARE_BYTES) throw new TransferError('Not enough storage');
  let held = sizes[part] ?? 0;
  onProgress?.(held);

  await withDeadline(clock, cancel, async (signal, alive) => {
    const response = await content.media(path, { fromByte: held, signal });
    // Nothing is left to fetch: the last run ended between its final byte and the rename.
    if (response.status === 416 && held > 0) return;
    held = startOf(response, held, bytes);
    if (held === 0) await folder.remove(part);
    const reader = response.body?.getReader();
    while (reader && held <= (bytes ?? Number.POSITIVE_INFINITY)) {
      const { value } = await reader.read();
      if (!value || signal.aborted) return;
      await folder.append(part, value);
      held += value.length;
      alive();
      onProgress?.(held);
    }
    await reader?.cancel();
  });

  if (held < (bytes ?? 1)) throw new Error('The reply ended early');
  const isWhole =
    held === (bytes ?? held) &&
    fitsPath(path, await cryptography.sha256Hex(await folder.read(part)));
  if (!isWhole) {
    await folder.remove(part);
    throw new TransferError(WRONG_FILE);
  }
  await folder.rename(part, fileNameOf(path));
}
