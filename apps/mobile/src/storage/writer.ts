import { createStore } from 'zustand/vanilla';
import { createPatience } from '@/lib/patience';
import type { Services } from '@/services/services';

export type StorageServices = Pick<Services, 'clock' | 'storage'>;

/**
 * Brings each key's latest text to the device; null removes the key. Every key has a queue of its
 * own, so a write that hangs holds up no other. One that fails is tried again with the next.
 */
export function createWriter({ clock, storage }: StorageServices) {
  const patience = createPatience(clock);
  const health = createStore(() => ({ failing: false }));
  const latest = new Map<string, { text: string | null; isSaved: boolean; after?: string }>();
  const queues = new Map<string, Promise<void>>();
  const queued = new Set<string>();
  const failing = new Set<string>();
  let isClosed = false;

  const isSaved = (key: string) => latest.get(key)?.isSaved ?? true;

  function note(key: string, hasFailed: boolean) {
    if (hasFailed) failing.add(key);
    else failing.delete(key);
    if (health.getState().failing !== failing.size > 0) health.setState({ failing: hasFailed });
  }

  async function attempt(key: string) {
    const after = latest.get(key)?.after;
    if (after) await flush(after);
    queued.delete(key);
    const wanted = latest.get(key);
    if (!wanted || wanted.isSaved) return;
    if (after && !isSaved(after)) return note(key, true);
    const writing = wanted.text === null ? storage.remove([key]) : storage.set(key, wanted.text);
    try {
      await patience.waitFor(writing);
      wanted.isSaved = true;
    } catch {
      // If it lands after all, it may land on top of a newer text.
      writing.then(
        () => {
          const newest = latest.get(key) ?? wanted;
          newest.isSaved = newest === wanted;
          if (newest.isSaved) note(key, false);
          else if (!isClosed) void flush(key);
        },
        () => {},
      );
    }
    note(key, !wanted.isSaved);
  }

  function flush(key: string) {
    if (!queued.has(key)) {
      queued.add(key);
      const before = queues.get(key) ?? Promise.resolve();
      queues.set(
        key,
        before.then(() => attempt(key)),
      );
    }
    return queues.get(key);
  }

  /** Resolves to whether the key's latest text is on the device. */
  async function landed(key: string): Promise<boolean> {
    if (isClosed) return false;
    const wanted = latest.get(key);
    patience.giveUpOverdue();
    for (const failed of failing) void flush(failed);
    await flush(key);
    return wanted?.isSaved || !failing.has(key);
  }

  const flushed = () => Promise.all(queues.values());

  return {
    health,
    landed,
    /** Resolves once every write made so far has been tried. */
    flushed,

    /** With `after`, the key stays as it is on the device until that other key is saved. */
    write(key: string, text: string | null, after = latest.get(key)?.after): Promise<boolean> {
      if (!isClosed) latest.set(key, { text, isSaved: false, after });
      return landed(key);
    },

    async close() {
      isClosed = true;
      await flushed();
    },
  };
}
