import { SECOND } from '@/lib/numbers';
import { STATUS_INTERVAL_MS } from '@/services/audio';

const ON_TIME_MS = 2 * STATUS_INTERVAL_MS;
const LONGEST_STEP_MS = 5 * SECOND;

export interface Reading {
  /** On the monotonic clock. */
  at: number;
  positionMs: number;
}

/** How long sound played between two readings, the first of them taken while it sounded. */
export function heardBetween(from: Reading, to: Reading, loopMs: number | null): number {
  const elapsedMs = to.at - from.at;
  const wrappedMs = to.positionMs < from.positionMs ? (loopMs ?? 0) : 0;
  const movedMs = to.positionMs - from.positionMs + wrappedMs;
  if (movedMs <= 0) return 0;
  // iOS reports no stall, so a late reading counts only as far as the audio really moved.
  return elapsedMs <= ON_TIME_MS ? elapsedMs : Math.min(elapsedMs, movedMs, LONGEST_STEP_MS);
}
