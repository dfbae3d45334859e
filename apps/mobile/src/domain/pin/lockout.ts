import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import { clamp, SECOND } from '@/lib/numbers';
import type { Clock } from '@/services/clock';
import { defineRecord } from '@/storage/record-kind';
import type { Records } from '@/storage/records';

const MAX_TRIES = 5;
const LOCK_MS = 60 * SECOND;

const triesRecord = defineRecord({
  key: 'pin-tries',
  owner: 'device',
  schema: z.object({
    failedAttempts: z.int().check(z.nonnegative()),
    lockedUntil: z.nullable(z.number()),
  }),
  ifLost: () => ({ failedAttempts: MAX_TRIES, lockedUntil: Number.MAX_SAFE_INTEGER }),
});
const CLEAN = { failedAttempts: 0, lockedUntil: null };

/** Counts wrong answers, and holds a lock that neither a relaunch nor the phone's clock bends. */
export function createLockout(clock: Clock, records: Records) {
  const tries = records.cell(triesRecord, CLEAN);
  const secondsLeft = createStore(() => 0);
  let stop = () => {};

  function reset() {
    stop();
    secondsLeft.setState(0, true);
    return tries.save(CLEAN);
  }

  function lockFor(ms: number) {
    const deadline = clock.monotonic() + ms;
    const countDown = () => {
      const leftMs = deadline - clock.monotonic();
      if (leftMs <= 0) return void reset();
      secondsLeft.setState(Math.ceil(leftMs / SECOND), true);
      stop = clock.after(leftMs % SECOND || SECOND, countDown);
    };
    const landed = tries.save({ failedAttempts: MAX_TRIES, lockedUntil: clock.now() + ms });
    countDown();
    return landed;
  }

  const { lockedUntil } = tries.getState();
  if (lockedUntil !== null) void lockFor(clamp(lockedUntil - clock.now(), 0, LOCK_MS));

  return {
    secondsLeft,
    reset,
    stop: () => stop(),
    isLocked: () => secondsLeft.getState() > 0,

    /** Await it before showing the miss, so that force-quitting at the sight of one saves no try. */
    countMiss(): Promise<boolean> {
      const failedAttempts = tries.getState().failedAttempts + 1;
      return failedAttempts >= MAX_TRIES
        ? lockFor(LOCK_MS)
        : tries.save({ failedAttempts, lockedUntil: null });
    },
  };
}
