import { manifestSchema, receivedManifestSchema } from '@fanoos/catalog';
import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import { withDeadline } from '@/lib/deadline';
import { MINUTE, SECOND } from '@/lib/numbers';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';

const FIRST_RETRY_MS = 2 * SECOND;
const LONGEST_RETRY_MS = MINUTE / 2;

const cachedSchema = z.nullable(
  z.object({ manifest: manifestSchema, etag: z.nullable(z.string()), fetchedAt: z.number() }),
);

export type Catalog = ReturnType<typeof createCatalog>;

/** The cached manifest, and whether its host can be reached. It keeps trying while it can't. */
export function createCatalog({ clock, content, network }: Services, records: Records) {
  const cached = records.cell('catalog', cachedSchema, null);
  const online = createStore(() => network.isConnected());
  let attempt: { controller: AbortController; done: Promise<void> } | null = null;
  let retryMs = FIRST_RETRY_MS;
  let retryAt = 0;
  let cancelRetry = () => {};

  async function fetchManifest(signal: AbortSignal) {
    const etag = cached.getState()?.etag ?? null;
    const response = await content.manifest({ etag, signal });
    if (response.status === 304 && etag) return;
    if (!response.ok) throw new Error(`The host answered ${response.status}`);
    const manifest = receivedManifestSchema.parse(await response.json());
    if (manifest.stories.length === 0 || manifest.chapters.length === 0) {
      throw new Error('The manifest has no readable story');
    }
    void cached.save({ manifest, etag: response.headers.get('ETag'), fetchedAt: clock.now() });
  }

  function stop() {
    cancelRetry();
    attempt?.controller.abort();
    attempt = null;
  }

  function settle(reached: boolean) {
    attempt = null;
    if (!reached) cancelRetry = clock.after(retryMs, refresh);
    retryAt = clock.monotonic() + retryMs;
    retryMs = reached ? FIRST_RETRY_MS : Math.min(retryMs * 2, LONGEST_RETRY_MS);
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

  return { cached, online, refresh, retryIfDue, stop };
}
