import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import type { TimerChoice } from '@/domain/playlist/playlist';
import { MINUTE, SECOND } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';
import { defineRecord, migration } from '@/storage/record-kind';
import type { Records } from '@/storage/records';
import {
  countDown,
  isFading,
  noTimer,
  type SleepTimer,
  sleepTimerSchema,
  timerForPlaylist,
} from './sleep-timer';

const FORGOTTEN_AFTER_MS = 30 * MINUTE;
const LONGEST_CALL_MS = 180 * MINUTE;
/** A call's end brings the app to the front a moment before the system resumes the sound. */
const CALL_ENDING_MS = 3 * SECOND;

const timerRecord = defineRecord({
  key: 'sleep-timer',
  owner: 'device',
  schema: z.object({ timer: sleepTimerSchema, savedAt: z.number() }),
  migrations: [
    migration(z.looseObject({ timer: z.looseObject({}) }), (old) => ({
      ...old,
      timer: { ...old.timer, isAutomatic: false },
    })),
  ],
});

/** Holds the sleep timer through pauses and relaunches. */
export function createTimerKeeper(clock: Clock, records: Records) {
  const saved = records.cell(timerRecord, { timer: noTimer, savedAt: 0 });
  const store = createStore(() => saved.getState().timer);
  const state: Watchable<SleepTimer> = store;
  /** When the sound stopped unasked, which may have been a call. */
  let interruptedAt = Number.NEGATIVE_INFINITY;
  /** A timer that ended during what may be a call. Sound that resumes by itself must still end. */
  let owed: { timer: SleepTimer; until: number } | null = null;

  const isStale = () => clock.now() - saved.getState().savedAt >= FORGOTTEN_AFTER_MS;
  const owedTimer = () => (owed && clock.now() <= owed.until ? owed.timer : null);

  function save() {
    const timer = state.getState();
    void (timer.choice === null ? saved.clear() : saved.save({ timer, savedAt: clock.now() }));
  }

  function set(timer: SleepTimer) {
    owed = null;
    store.setState(timer, true);
    save();
  }

  function drop(owedForMs: number) {
    const timer = state.getState();
    set(noTimer);
    owed = { timer, until: Math.min(clock.now() + owedForMs, interruptedAt + LONGEST_CALL_MS) };
  }

  return {
    state,
    set,
    save,
    /** The timer that sound would meet if the system started it now. */
    inForce: () => owedTimer() ?? state.getState(),

    countDown(heardMs: number) {
      const { leftMs } = state.getState();
      if (leftMs !== null) store.setState({ leftMs: countDown(leftMs, heardMs) });
    },

    beginPlaylist(own: TimerChoice | null) {
      const timer = state.getState();
      const isSpent = isFading(timer) || (timer.choice === 'off' && isStale());
      const carried = isSpent ? noTimer : timer;
      set(own === null ? carried : timerForPlaylist(carried, own));
    },

    hold({ byItself }: { byItself: boolean }) {
      interruptedAt = byItself ? clock.now() : Number.NEGATIVE_INFINITY;
      if (isFading(state.getState())) drop(LONGEST_CALL_MS);
      else save();
    },

    resume({ byItself }: { byItself: boolean }) {
      const timer = byItself && owedTimer();
      owed = null;
      if (timer) set(timer);
    },

    dropIfStale() {
      if (state.getState().choice !== null && isStale()) drop(CALL_ENDING_MS);
    },
  };
}
