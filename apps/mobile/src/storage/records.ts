import type * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import type { Watchable } from '@/lib/watchable';
import type { KeyValueStorage } from '@/services/storage';
import { openDisk } from './disk';
import { seal, unseal } from './envelope';

/** One stored record. Changes show at once and resolve to whether they reached the device. */
export interface Cell<T> extends Watchable<T> {
  save(value: T): Promise<boolean>;
  clear(): Promise<boolean>;
}

/** Records of one kind, each under its own key, so that a damaged one costs none of the rest. */
export interface Collection<T> extends Watchable<Readonly<Record<string, T>>> {
  save(id: string, value: T): Promise<boolean>;
  /** Like `save`, but nothing changes unless it reached the device. */
  commit(id: string, value: T): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

export type Records = Awaited<ReturnType<typeof openRecords>>;

/** Records are parsed on first use, so years of history don't slow the launch. */
export async function openRecords(storage: KeyValueStorage) {
  const disk = await openDisk(storage);
  const cells = new Map<string, Cell<unknown>>();

  function read<T>(key: string, schema: z.ZodMiniType<T>): T | undefined {
    const text = disk.read(key);
    if (text === undefined) return undefined;
    const value = unseal(text, schema);
    if (value === undefined) disk.setAside(key, text);
    return value;
  }

  /** The same key always gives the same cell. */
  function cell<T>(key: string, schema: z.ZodMiniType<T>, empty: NoInfer<T>): Cell<T> {
    const known = cells.get(key);
    if (known) return known as Cell<T>;
    const store = createStore<T>(() => read(key, schema) ?? empty);
    const change = (value: T, text: string | null) => {
      const landed = disk.write(key, text);
      store.setState(value, true);
      return landed;
    };
    const created: Cell<T> = {
      ...store,
      save: (value) => change(value, seal(value)),
      clear: () => change(empty, null),
    };
    cells.set(key, created);
    return created;
  }

  function collection<T>(prefix: string, schema: z.ZodMiniType<T>): Collection<T> {
    const stored: Record<string, T> = {};
    for (const key of disk.keys(prefix)) {
      const value = read(key, schema);
      if (value !== undefined) stored[key.slice(prefix.length)] = value;
    }
    const store = createStore(() => stored);
    return {
      ...store,
      save(id, value) {
        const landed = disk.write(prefix + id, seal(value));
        store.setState({ [id]: value });
        return landed;
      },
      async commit(id, value) {
        const before = disk.read(prefix + id) ?? null;
        const landed = await disk.write(prefix + id, seal(value));
        if (landed) store.setState({ [id]: value });
        else void disk.write(prefix + id, before);
        return landed;
      },
      remove(id) {
        const landed = disk.write(prefix + id, null);
        store.setState(({ [id]: _removed, ...rest }) => rest, true);
        return landed;
      },
    };
  }

  return {
    cell,
    collection,
    keys: disk.keys,
    health: disk.health,
    wasEmpty: disk.wasEmpty,
    flushed: disk.flushed,
    close: disk.close,
    removeAll(prefix: string) {
      for (const key of cells.keys()) if (key.startsWith(prefix)) cells.delete(key);
      return disk.removeAll(prefix);
    },
  };
}
