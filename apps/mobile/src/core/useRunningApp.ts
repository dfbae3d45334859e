import { useCallback, useEffect, useRef, useState } from 'react';
import type { Services } from '@/services/services';
import type { RunningApp } from './app-context';
import { eraseEverything } from './erase';
import { type App, openApp } from './open-app';

type Launch = { app: RunningApp } | { retry: () => void } | null;

/** Opens the app, and opens a new one after an erasure so that nothing stays in memory. */
export function useRunningApp(services: Services): Launch {
  const [launch, setLaunch] = useState<Launch>(null);
  const running = useRef<Promise<App | null>>(Promise.resolve(null));

  const start = useCallback(
    async function start(shouldErase: boolean) {
      running.current = running.current
        .then((previous) => previous?.close())
        .then(() => (shouldErase ? eraseEverything(services) : undefined))
        .then(() => openApp(services))
        .catch(() => null);
      const app = await running.current;
      setLaunch(
        app ? { app: { ...app, erase: () => start(true) } } : { retry: () => start(shouldErase) },
      );
    },
    [services],
  );

  useEffect(() => {
    void start(false);
    return () => void running.current.then((app) => app?.close());
  }, [start]);

  return launch;
}
