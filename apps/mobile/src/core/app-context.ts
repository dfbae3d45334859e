import { createContext, use } from 'react';
import { useStore } from 'zustand';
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

/** Re-renders only when the picked value changes, though the time moves every second. */
export function useNow<T>(pick: (now: number) => T): T {
  return useStore(useApp().now, pick);
}
