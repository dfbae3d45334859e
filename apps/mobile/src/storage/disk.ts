import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/services/storage';

const DAMAGED = '#damaged';

/**
 * The stored text, read once at launch. Writes land in the order they were made, and one that
 * fails is tried again with the next.
 */
export async function openDisk(storage: KeyValueStorage) {
  const storedKeys = await storage.keys();
  const texts = new Map<string, string>();
  /** What couldn't be read can't be copied aside either, so it is never written over. */
  const unreadable = new Set<string>();
  await Promise.all(
    storedKeys.map((key) =>
      storage
        .get(key)
        .catch(() => storage.get(key))
        .then(
          (text) => text !== null && texts.set(key, text),
          () => unreadable.add(key),
        ),
    ),
  );

  const health = createStore(() => ({ failing: false }));
  /** Null removes the key. */
  const unsaved = new Map<string, string | null>();
  let queue: Promise<unknown> = Promise.resolve();
  let closed = false;

  const awaitsItsCopy = (key: string) =>
    [...unsaved].some(([other, text]) => text !== null && other.startsWith(key + DAMAGED));

  async function flush() {
    for (const [key, text] of [...unsaved]) {
      if (awaitsItsCopy(key) || (text !== null && unreadable.has(key))) {
        health.setState({ failing: true });
        continue;
      }
      try {
        await (text === null ? storage.remove([key]) : storage.set(key, text));
        if (unsaved.get(key) === text) unsaved.delete(key);
      } catch {
        health.setState({ failing: true });
      }
    }
    if (unsaved.size === 0) health.setState({ failing: false });
  }

  /** Resolves to whether the change reached the device. */
  function write(key: string, text: string | null): Promise<boolean> {
    if (closed) return Promise.resolve(false);
    if (text !== (texts.get(key) ?? null) || unreadable.has(key)) unsaved.set(key, text);
    if (text === null) texts.delete(key);
    else texts.set(key, text);
    const landed = queue.then(flush).then(() => unsaved.get(key) !== text);
    queue = landed;
    return landed;
  }

  return {
    health,
    wasEmpty: storedKeys.length === 0,
    read: (key: string) => texts.get(key),
    keys: (prefix: string) =>
      [...texts.keys()].filter((key) => key.startsWith(prefix) && !key.includes(DAMAGED)),
    write,

    /** Moves a damaged record out of the way, where it can still be recovered. */
    setAside(key: string, text: string) {
      let copy = key + DAMAGED;
      while (texts.has(copy) && texts.get(copy) !== text) copy += '+';
      void write(copy, text);
      void write(key, null);
    },

    /** Removes damaged copies too. */
    async removeAll(prefix: string): Promise<boolean> {
      const keys = [...texts.keys(), ...unreadable].filter((key) => key.startsWith(prefix));
      const landed = await Promise.all(keys.map((key) => write(key, null)));
      return landed.every(Boolean);
    },

    /** Resolves once every write made so far has been tried. */
    flushed: () => queue,

    async close() {
      closed = true;
      await queue;
    },
  };
}
