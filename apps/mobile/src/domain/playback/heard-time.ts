import { SECOND } from '@/lib/numbers';

const LONGEST_STEP_MS = 20 * SECOND;

export interface Reading {
  /** On the monotonic clock. */
  at: number;
  positionMs: number;
}

/** How long sound played between two readings of a player that wasn't paused. */
export function heardBetween(from: Reading, to: Reading, loopMs: number | null): number {
  const elapsedMs = to.at - from.at;
  const wrappedMs = to.positionMs < from.positionMs ? (loopMs ?? 0) : 0;
  const movedMs = to.positionMs - from.positionMs + wrappedMs;
  if (movedMs <= 0) return 0;
  // iOS reports no stall. It shows as audio that moved far less than the clock.
  const hasStalled = movedMs <= elapsedMs / 2;
  return Math.min(hasStalled ? movedMs : elapsedMs, LONGEST_STEP_MS);
}
