import { createStore } from 'zustand/vanilla';
import { endOfNight } from '@/domain/family/bedtime';
import { currentTrack, isRunning, type Playback } from '@/domain/playback/playback';
import { SECOND } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';
import { isForSleep } from './plan';

const IDLE_MS = 20 * SECOND;

interface Sources {
  now: Watchable<number>;
  playback: Watchable<Playback>;
  isAllowed(): boolean;
}

export type Lights = ReturnType<typeof createLights>;

/** Whether the player is dark. */
export function createLights(clock: Clock, { now, playback, isAllowed }: Sources) {
  const store = createStore(() => false);
  const areOut: Watchable<boolean> = store;
  /** Null while the player isn't on screen. */
  let viewer: { isReading: boolean } | null = null;
  let touchedAt = 0;
  let outUntil = 0;

  function touch() {
    touchedAt = clock.monotonic();
  }

  function putOut() {
    outUntil = endOfNight(clock.now());
    store.setState(isAllowed(), true);
  }

  function wake() {
    touch();
    store.setState(false, true);
  }

  function mayGoOutUnasked(state: Playback): boolean {
    if (!viewer || viewer.isReading || !isForSleep(state.playlist) || state.problem) return false;
    if (isRunning(state)) return currentTrack(state)?.type !== 'dua';
    return clock.now() < (state.playlist?.expiresAt ?? 0);
  }

  now.subscribe((time) => {
    const state = playback.getState();
    if (areOut.getState()) {
      // Rain that lasts all night isn't lit up at 05:00.
      if (time >= outUntil && !isRunning(state)) wake();
    } else if (clock.monotonic() - touchedAt >= IDLE_MS && mayGoOutUnasked(state)) {
      putOut();
    }
  });

  return {
    areOut,
    putOut,
    wake,
    touch,

    /** For as long as the player is on screen. Returns a function that says it has left. */
    watchPlayer(isReading: boolean) {
      touch();
      viewer = { isReading };
      return () => {
        viewer = null;
      };
    },
  };
}
