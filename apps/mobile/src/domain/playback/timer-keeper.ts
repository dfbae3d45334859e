import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import { MINUTE } from '@/lib/numbers';
import type { Clock } from '@/services/clock';
import type { Records } from '@/storage/records';
import { countDown, noTimer, type SleepTimer, sleepTimerSchema } from './sleep-timer';

const FORGOTTEN_AFTER_MS = 30 * MINUTE;

const savedSchema = z.object({ timer: sleepTimerSchema, savedAt: z.number() });

export type TimerKeeper = ReturnType<typeof createTimerKeeper>;

/** Holds the sleep timer through pauses and relaunches. */
export function createTimerKeeper(clock: Clock, records: Records) {
  const saved = records.cell('sleep-timer', savedSchema, { timer: noTimer, savedAt: 0 });
  const state = createStore(() => saved.getState().timer);
  let dropped: SleepTimer | null = null;

  function save() {
    const timer = state.getState();
    void (timer.choice === null ? saved.clear() : saved.save({ timer, savedAt: clock.now() }));
  }

  function set(timer: SleepTimer) {
    dropped = null;
    state.setState(timer, true);
    save();
  }

  return {
    state,
    set,
    save,
    countDown: (heardMs: number) => state.setState(countDown(state.getState(), heardMs), true),

    dropIfStale() {
      const timer = state.getState();
      const pausedMs = clock.now() - saved.getState().savedAt;
      if (timer.choice === null || pausedMs < FORGOTTEN_AFTER_MS) return;
      set(noTimer);
      dropped = timer;
    },

    /** A long call can end back in the app, and sound that resumes by itself must still end. */
    resume({ byItself }: { byItself: boolean }) {
      if (byItself && dropped) set(dropped);
      dropped = null;
    },
  };
}
