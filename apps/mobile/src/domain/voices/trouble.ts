import { MEGABYTE } from '@/lib/numbers';
import type { Files } from '@/services/folders';

/** Why there is no new take, or why it wasn't saved. */
export type Trouble =
  | 'not-allowed'
  | 'microphone-busy'
  | 'no-space'
  | 'silent'
  | 'not-kept'
  | 'not-saved'
  | 'wrong-type'
  | 'too-large'
  | 'unplayable';

/** Twice the longest take. */
const SPARE_BYTES = 10 * MEGABYTE;

export async function hasRoomFor(files: Files, bytes = 0): Promise<boolean> {
  const free = await files.freeBytes().catch(() => null);
  return free === null || free >= bytes + SPARE_BYTES;
}
