import type { Watchable } from '@/lib/watchable';
import type { Lifecycle } from '@/services/lifecycle';

/**
 * Passes the stores' changes on to the screens, but none while the app is in the background:
 * Android would queue every view update, and replay them all on unlock.
 */
export function createScreens(
  lifecycle: Lifecycle,
  { neverHeld }: { neverHeld: Watchable<unknown> },
) {
  const held = new Set<() => void>();

  return {
    /** A listener that missed changes is called once on return. */
    watch(store: Watchable<unknown>, listener: () => void) {
      const unsubscribe = store.subscribe(() => {
        if (lifecycle.isInForeground() || store === neverHeld) listener();
        else held.add(listener);
      });
      return () => {
        unsubscribe();
        held.delete(listener);
      };
    },

    stop: lifecycle.onForeground(() => {
      for (const listener of held) {
        held.delete(listener);
        listener();
      }
    }),
  };
}
