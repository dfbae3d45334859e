import { MEGABYTE } from '@/lib/numbers';
import type { Services } from '@/services/services';
import type { PickedFile } from '@/services/sound-files';
import type { Audition } from './audition';
import { PART } from './bin';
import type { Subject, Take } from './recording';
import { hasRoomFor, type Trouble } from './trouble';

const LARGEST_FILE_BYTES = 100 * MEGABYTE;

/** Android's picker may give a file no name to go by. */
function extensionOf({ name, mimeType }: PickedFile): string | undefined {
  const named = /\.(m4a|mp3)$/i.exec(name)?.[1]?.toLowerCase();
  if (named) return named;
  if (/^audio\/(mp4|(x-)?m4a)$/.test(mimeType)) return 'm4a';
  if (/^audio\/(mpeg|mp3)$/.test(mimeType)) return 'mp3';
}

/** Makes a take of a copy of the file, or says why it can't. */
export async function takeFromFile(
  { clock, cryptography, files, soundFiles }: Services,
  audition: Audition,
  subject: Subject,
  picked: PickedFile,
): Promise<Take | Trouble> {
  const extension = extensionOf(picked);
  if (!extension) return 'wrong-type';
  if (picked.bytes > LARGEST_FILE_BYTES) return 'too-large';
  if (!(await hasRoomFor(files, picked.bytes))) return 'no-space';

  const file = `${cryptography.uuid()}.${extension}`;
  const refuse = async (copy: string, trouble: Trouble) => {
    await files.recordings.remove(copy).catch(() => {});
    return trouble;
  };
  try {
    await soundFiles.copyIn(picked.uri, file + PART);
    await files.recordings.rename(file + PART, file);
  } catch {
    return refuse(file + PART, 'not-kept');
  }
  const durationMs = await audition.measure(file);
  if (!durationMs) return refuse(file, 'unplayable');
  return { ...subject, file, durationMs, spans: [], ending: 'file', recordedAt: clock.now() };
}
