import { SECOND } from '@/lib/numbers';
import type { Clock } from '@/services/clock';

/** With nothing arriving for this long, what is still awaited isn't using the line. */
const STILL_AFTER_MS = 2 * SECOND;

/** The pictures and text that a screen is waiting for. */
export function createTraffic(clock: Clock) {
  const awaited = new Set<string>();
  let movedAt = 0;

  function forgetIfStill() {
    if (clock.monotonic() - movedAt >= STILL_AFTER_MS) awaited.clear();
  }

  return {
    expect(path: string) {
      forgetIfStill();
      awaited.add(path);
      movedAt = clock.monotonic();
    },

    /** It has come or failed, or nobody waits for it any more. */
    settle(path: string) {
      if (awaited.delete(path)) movedAt = clock.monotonic();
    },

    isBusy() {
      forgetIfStill();
      return awaited.size > 0;
    },
  };
}
