import type { Clock } from '@/services/clock';
import { SECOND } from './numbers';

const DEVICE_TIMEOUT_MS = 5 * SECOND;

/** Stops waiting for a call to the device that never settles. The call itself can't be cancelled. */
export function createPatience(clock: Clock, timeoutMs = DEVICE_TIMEOUT_MS) {
  const waiting = new Set<{ until: number; giveUp: () => void }>();
  return {
    waitFor<T>(call: Promise<T>): Promise<T> {
      return new Promise<T>((resolve, reject) => {
        const finish = () => {
          waiting.delete(wait);
          cancelTimer();
        };
        const giveUp = () => {
          finish();
          reject(new Error('The device didn’t answer'));
        };
        const wait = { until: clock.monotonic() + timeoutMs, giveUp };
        const cancelTimer = clock.after(timeoutMs, giveUp);
        waiting.add(wait);
        void call.then(resolve, reject).then(finish);
      });
    },

    /** For a locked Android phone, where no timer fires. */
    giveUpOverdue() {
      for (const { until, giveUp } of waiting) if (clock.monotonic() >= until) giveUp();
    },
  };
}
