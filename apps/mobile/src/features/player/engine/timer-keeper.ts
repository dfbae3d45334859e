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

  function save() {
    const timer = state.getState();
    void (timer.choice === null ? saved.clear() : saved.save({ timer, savedAt: clock.now() }));
  }

  function set(timer: SleepTimer) {
    state.setState(timer, true);
    save();
  }

  return {
    state,
    set,
    save,
    countDown: (heardMs: number) => state.setState(countDown(state.getState(), heardMs), true),

    /** Only on opening the app: sound that resumes by itself after a long call must still end. */
    dropIfStale() {
      if (clock.now() - saved.getState().savedAt >= FORGOTTEN_AFTER_MS) set(noTimer);
    },
  };
}
