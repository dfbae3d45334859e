import { SECOND } from '@/lib/numbers';
import type { Clock } from '@/services/clock';

/** Each setback doubles the wait, with no ceiling: nobody is waiting for what is fetched ahead. */
export function createSetbacks(clock: Clock) {
  const setbacks = new Map<string, { count: number; until: number }>();
  return {
    note(path: string) {
      const count = (setbacks.get(path)?.count ?? 0) + 1;
      setbacks.set(path, { count, until: clock.monotonic() + 2 ** count * SECOND });
    },
    waitMs: (path: string) => Math.max(0, (setbacks.get(path)?.until ?? 0) - clock.monotonic()),
    clear: () => setbacks.clear(),
  };
}
