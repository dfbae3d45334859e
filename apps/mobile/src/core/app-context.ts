import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { Watchable } from '@/lib/watchable';
import type { App } from './open-app';

export interface RunningApp extends App {
  /** Deletes all data and starts afresh. */
  erase(): Promise<void>;
}

export const AppContext = createContext<RunningApp | null>(null);

export function useApp(): RunningApp {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}

/** How a screen reads a store. It renders nothing in the background, and catches up on return. */
export function useStore<T>(store: Watchable<T>): T;
export function useStore<T, Picked>(store: Watchable<T>, pick: (value: T) => Picked): Picked;
export function useStore<T>(store: Watchable<T>, pick = (value: T): unknown => value) {
  const { watch } = useApp().screens;
  const subscribe = useCallback((redraw: () => void) => watch(store, redraw), [watch, store]);
  return useSyncExternalStore(subscribe, () => pick(store.getState()));
}

/** Re-renders only when the picked value changes, though the time moves every second. */
export function useNow<T>(pick: (now: number) => T): T {
  return useStore(useApp().now, pick);
}
