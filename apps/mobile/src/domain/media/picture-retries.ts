import { createStore } from 'zustand/vanilla';
import type { Catalog } from '@/domain/catalog/catalog';
import { retryDelayMs } from '@/lib/backoff';
import { MINUTE } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';

/** In a row, for a picture that fails while the host answers. */
const MOST_RETRIES = 3;

/** A picture that fails is often the first sign of a lost host. Says when such pictures try again. */
export function createPictureRetries(clock: Clock, catalog: Catalog) {
  const store = createStore(() => 0);
  const round: Watchable<number> = store;
  let hasFailure = false;
  let retries = 0;
  let lastRoundAt = 0;
  let cancelRetry = () => {};

  function nextRound() {
    cancelRetry();
    hasFailure = false;
    lastRoundAt = clock.monotonic();
    store.setState(store.getState() + 1, true);
  }

  catalog.online.subscribe((isOnline) => {
    retries = 0;
    if (isOnline) nextRound();
  });

  return {
    /** A picture that has failed tries again when this changes. */
    round,
    stop: () => cancelRetry(),

    async noteFailure() {
      if (hasFailure || !catalog.online.getState()) return;
      if (clock.monotonic() - lastRoundAt > MINUTE) retries = 0;
      if (retries === MOST_RETRIES) return;
      hasFailure = true;
      retries += 1;
      await catalog.refresh();
      if (catalog.online.getState()) cancelRetry = clock.after(retryDelayMs(retries), nextRound);
    },
  };
}
