import { MAX_BYTES } from '@fanoos/catalog';
import { createStore } from 'zustand/vanilla';
import { retryDelayMs } from '@/lib/backoff';
import { TooLargeError, textOf } from '@/lib/bounded-body';
import { withDeadline } from '@/lib/deadline';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import { openManifestCache } from './manifest-cache';

export type Catalog = Awaited<ReturnType<typeof openCatalog>>;

/** The cached manifest, and whether its host can be reached. It keeps trying until it has both. */
export async function openCatalog(services: Services, records: Records) {
  const { clock, content, network } = services;
  const cache = await openManifestCache(services, records);
  const { cached } = cache;
  const online = createStore(() => network.isConnected());
  /** A reply that came and can't be used. The host is there, so the cached catalog still streams. */
  const refused = createStore<{ etag: string | null } | null>(() => null);
  let attempt: { controller: AbortController; done: Promise<void> } | null = null;
  let failures = 0;
  let retryAt = 0;
  let cancelRetry = () => {};

  async function fetchManifest(signal: AbortSignal, alive: () => void) {
    const etag = (refused.getState() ?? cached.getState())?.etag ?? null;
    const response = await content.manifest({ etag, signal });
    if (response.status === 304 && etag) return;
    const text = await textOf(response, MAX_BYTES.manifest, alive).catch((error) => {
      if (error instanceof TooLargeError) return null;
      throw error;
    });
    if (signal.aborted) return;
    const reply = { etag: response.headers.get('ETag') };
    refused.setState(text !== null && cache.replace(text, reply.etag) ? null : reply, true);
  }

  function stop() {
    cancelRetry();
    attempt?.controller.abort();
    attempt = null;
  }

  function settle(reached: boolean) {
    attempt = null;
    failures = reached && cached.getState() ? 0 : failures + 1;
    if (failures > 0) cancelRetry = clock.after(retryDelayMs(failures), refresh);
    retryAt = clock.monotonic() + retryDelayMs(failures);
    online.setState(reached, true);
  }

  async function refresh(): Promise<void> {
    if (!network.isConnected()) {
      stop();
      online.setState(false, true);
      return;
    }
    if (!attempt) {
      cancelRetry();
      const controller = new AbortController();
      const finish = (reached: boolean) => () => {
        if (!controller.signal.aborted) settle(reached);
      };
      const request = withDeadline(clock, controller.signal, fetchManifest);
      attempt = { controller, done: request.then(finish(true), finish(false)) };
    }
    await attempt.done;
  }

  /** For the player to call, since the retry's own timer stops on a locked Android phone. */
  function retryIfDue() {
    if (!online.getState() && clock.monotonic() >= retryAt) void refresh();
  }

  function close() {
    stop();
    return cache.saved();
  }

  return { cached, online, refused, refresh, retryIfDue, close };
}
