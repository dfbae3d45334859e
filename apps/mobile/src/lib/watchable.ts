import { createStore, type StoreApi } from 'zustand/vanilla';

/** A zustand store that its reader can't write. */
export type Watchable<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

/** A value worked out again whenever one of its sources changes. */
export function derive<T>(
  sources: Watchable<unknown>[],
  compute: () => T,
  isSame: (before: T, now: T) => boolean = Object.is,
): Watchable<T> {
  const store = createStore(compute);
  const refresh = () => {
    const value = compute();
    if (!isSame(store.getState(), value)) store.setState(value, true);
  };
  for (const source of sources) source.subscribe(refresh);
  return store;
}

/** The value of whichever store `pick` names for the source's present value. */
export function follow<Source, T>(
  source: Watchable<Source>,
  pick: (value: Source) => Watchable<T> | null,
  otherwise: NoInfer<T>,
): Watchable<T> {
  const store = createStore<T>(() => otherwise);
  let stop: (() => void) | undefined;
  const turnTo = (value: Source) => {
    const followed = pick(value);
    stop?.();
    stop = followed?.subscribe((next) => store.setState(next, true));
    store.setState(followed ? followed.getState() : otherwise, true);
  };
  turnTo(source.getState());
  source.subscribe(turnTo);
  return store;
}
