import { MINUTE } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';
import { isRunning, type Playback } from './playback';

const LONG_MS = 30 * MINUTE;

/** Tells a playlist that is only paused from one that was left. */
export function watchLull(clock: Clock, state: Watchable<Playback>) {
  let since = clock.now();
  state.subscribe((now, before) => {
    if (isRunning(before) || now.playlist !== before.playlist) since = clock.now();
  });
  const isLong = () => !isRunning(state.getState()) && clock.now() - since >= LONG_MS;
  return {
    isLong,
    /** A short break, as for an alarm at dawn, doesn't end a playlist that has outrun its time. */
    hasExpired: () =>
      isLong() && clock.now() >= (state.getState().playlist?.expiresAt ?? Number.POSITIVE_INFINITY),
  };
}
