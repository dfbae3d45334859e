import { createWriter, type StorageServices } from './writer';

const DAMAGED = '#damaged';

/** The stored text, read once at launch. */
export async function openDisk(services: StorageServices) {
  const { storage } = services;
  const writer = createWriter(services);
  const storedKeys = await storage.keys();
  const texts = new Map<string, string>();
  /** What is whole for all we know, but can't be read by this run. It is never written over. */
  const withheld = new Set<string>();
  await Promise.all(
    storedKeys.map((key) =>
      storage
        .get(key)
        .catch(() => storage.get(key))
        .then(
          (text) => text !== null && texts.set(key, text),
          () => withheld.add(key),
        ),
    ),
  );

  const allKeys = (prefix: string) =>
    [...texts.keys(), ...withheld].filter((key) => key.startsWith(prefix));

  /** Null removes the key. Resolves to whether the change reached the device. */
  async function write(key: string, text: string | null, after?: string): Promise<boolean> {
    if (withheld.has(key)) return false;
    if (text === (texts.get(key) ?? null)) return writer.landed(key);
    if (text === null) texts.delete(key);
    else texts.set(key, text);
    return writer.write(key, text, after);
  }

  /** What a parent deletes goes whole, whether or not it could be read. */
  async function purge(keys: string[]): Promise<boolean> {
    for (const key of keys) {
      texts.delete(key);
      withheld.delete(key);
    }
    return (await Promise.all(keys.map((key) => writer.write(key, null)))).every(Boolean);
  }

  return {
    health: writer.health,
    flushed: writer.flushed,
    close: writer.close,
    wasEmpty: storedKeys.length === 0,
    read: (key: string) => texts.get(key),
    isWithheld: (key: string) => withheld.has(key),
    keys: (prefix: string) => allKeys(prefix).filter((key) => !key.includes(DAMAGED)),
    write,

    withhold(key: string) {
      texts.delete(key);
      withheld.add(key);
    },

    /** Replaces a damaged record, once a copy is safe where it can still be recovered. */
    setAside(key: string, damaged: string, replacement: string | null) {
      let copy = key + DAMAGED;
      while (withheld.has(copy) || (texts.get(copy) ?? damaged) !== damaged) copy += '+';
      void write(copy, damaged);
      void write(key, replacement, copy);
    },

    remove: (key: string) => purge([key, ...allKeys(key + DAMAGED)]),
    removeAll: (prefix: string) => purge(allKeys(prefix)),
  };
}
