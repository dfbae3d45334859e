import { createStore } from 'zustand/vanilla';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Media } from '@/domain/media/media';
import { failureOf, type TransferFailure } from '@/domain/media/transfer';
import type { Services } from '@/services/services';
import type { Need } from './needs';

/** So that the line isn't idle while one file is asked for, checked or renamed. */
const LANES = 3;

/** Bytes so far, by path, of files that are still needed. */
export type Received = Readonly<Record<string, number>>;

/** Works through a list of needs. `onSettled` is told of each that ends, and whether it was the last. */
export function createFetcher(
  { lifecycle }: Services,
  { catalog, media }: { catalog: Catalog; media: Media },
  onSettled: (isIdle: boolean) => void,
) {
  const failures = new Map<string, TransferFailure>();
  const received = createStore<Received>(() => ({}));
  const running = new Map<string, { controller: AbortController; done: Promise<void> }>();
  let waiting: Need[] = [];

  async function attempt({ folder, ...file }: Need, signal: AbortSignal) {
    let wasInBackground = false;
    const stopWatching = lifecycle.onBackground(() => {
      wasInBackground = true;
    });
    const onProgress = (bytes: number) => bytes > 0 && received.setState({ [file.path]: bytes });
    const failure = await media
      .fetch(folder, { ...file, signal, onProgress })
      .then(() => null, failureOf);
    stopWatching();
    return { failure, wasInBackground };
  }

  async function run(
    need: Need,
    signal: AbortSignal,
    isWatched = need.reason === 'single',
  ): Promise<void> {
    const { failure, wasInBackground } = await attempt(need, signal);
    if (!failure || signal.aborted) return;
    // iOS cuts the connections of an app that it suspends, and nobody sits by a pack to tap Retry.
    if (failure === 'interrupted' && (wasInBackground || !isWatched))
      return run(need, signal, true);
    failures.set(need.owner, failure);
    // If the host is gone, the rest wait for it instead of failing too.
    if (failure !== 'no-space') await catalog.refresh();
  }

  function fillLanes() {
    while (running.size < LANES) {
      const need = waiting.pop();
      if (!need) return;
      if (running.has(need.path) || failures.has(need.owner)) continue;
      const controller = new AbortController();
      const done = run(need, controller.signal).then(() => {
        running.delete(need.path);
        fillLanes();
        onSettled(running.size === 0);
      });
      running.set(need.path, { controller, done });
    }
  }

  return {
    failures,
    received,

    /** Replaces the list, and cuts off whatever isn't on it. */
    want(needs: Need[]) {
      waiting = [...needs].reverse();
      for (const [path, { controller }] of running) {
        if (!needs.some((need) => need.path === path)) controller.abort();
      }
      fillLanes();
    },

    /** Resolves once what was cut off has stopped writing. */
    quiet: () =>
      Promise.all(
        [...running.values()].map(({ controller, done }) => controller.signal.aborted && done),
      ),
  };
}
