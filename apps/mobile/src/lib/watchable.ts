import { createStore, type StoreApi } from 'zustand/vanilla';

/** A zustand store that its reader can't write. */
export type Watchable<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

/** A value worked out again whenever one of its sources changes. */
export function derive<T>(sources: Watchable<unknown>[], compute: () => T): Watchable<T> {
  const store = createStore(compute);
  for (const source of sources) source.subscribe(() => store.setState(compute, true));
  return store;
}
