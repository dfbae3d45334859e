import { createStore } from 'zustand/vanilla';
import { derive, type Watchable } from '@/lib/watchable';
import { openDisk } from './disk';
import { type Loss, lossesRecord } from './losses';
import { type RecordKind, seal, unseal } from './record-kind';
import type { StorageServices } from './writer';

/** One stored record. Changes show at once and resolve to whether they reached the device. */
export interface Cell<T> extends Watchable<T> {
  /** Why this run couldn't read what was stored here. */
  loss: Loss['cause'] | undefined;
  /** Changes it for this run alone. */
  assume(value: T): void;
  save(value: T): Promise<boolean>;
  clear(): Promise<boolean>;
}

/** Records of one kind, each under its own key, so that a damaged one costs none of the rest. */
export interface Collection<T> extends Watchable<Readonly<Record<string, T>>> {
  /** False while the device holds some that this run can't read. */
  isWhole(): boolean;
  save(name: string, value: T): Promise<boolean>;
  /** Like `save`, but nothing changes unless it reached the device. */
  commit(name: string, value: T): Promise<boolean>;
  remove(name: string): Promise<boolean>;
  /** Saves many, and removes those that are null, as one change to whoever watches. */
  change(values: ReadonlyMap<string, T | null>): Promise<boolean>;
  /** Removes them all, readable or not. */
  clear(): Promise<boolean>;
}

export type Records = Awaited<ReturnType<typeof openRecords>>;

type SharedKind<T> = RecordKind<T, 'family' | 'device'>;
type Address = Pick<Loss, 'childId' | 'name'>;

/** All of a child's records sit under one prefix, so deleting the child misses none. */
const prefixOf = (childId: string | null) => (childId === null ? '' : `child/${childId}/`);
const keyOf = ({ key }: { key: string }, { childId, name }: Address) =>
  prefixOf(childId) + key + name;

/** Records are parsed and migrated on first use, so years of history don't slow the launch. */
export async function openRecords(services: StorageServices) {
  const disk = await openDisk(services);
  const cells = new Map<string, Cell<unknown>>();
  const withheld = createStore<Loss[]>(() => []);
  const damaged = cell(lossesRecord, [], { childId: null, name: '' });

  async function report(loss: Loss) {
    // The first use may be a screen's, which mustn't change a store while it is being drawn.
    await Promise.resolve();
    if (loss.cause === 'damaged') void damaged.save([...damaged.getState(), loss]);
    else withheld.setState((losses) => [...losses, loss], true);
  }

  function read<T>(kind: RecordKind<T>, address: Address): { value?: T; loss?: Loss['cause'] } {
    const key = keyOf(kind, address);
    const text = disk.read(key);
    if (text === undefined && !disk.isWithheld(key)) return {};
    const found = text === undefined ? 'unreadable' : unseal(kind, text);
    if (typeof found !== 'string') {
      if (found.wasMigrated) void disk.write(key, seal(kind, found.value));
      return { value: found.value };
    }
    const value = kind.ifLost?.(address.name);
    if (text === undefined || found === 'newer') disk.withhold(key);
    else disk.setAside(key, text, value === undefined ? null : seal(kind, value));
    void report({ ...address, kind: kind.key, cause: found });
    return { value, loss: found };
  }

  /** The same address always gives the same cell. */
  function cell<T>(kind: RecordKind<T>, empty: NoInfer<T>, address: Address): Cell<T> {
    const key = keyOf(kind, address);
    const known = cells.get(key);
    if (known) return known as Cell<T>;
    const { value = empty, loss } = read(kind, address);
    const store = createStore<T>(() => value);
    const change = (next: T, text: string | null) => {
      const landed = disk.write(key, text);
      store.setState(next, true);
      return landed;
    };
    const created: Cell<T> = {
      ...store,
      loss,
      assume: (next) => store.setState(next, true),
      save: (next) => change(next, seal(kind, next)),
      clear: () => change(empty, null),
    };
    cells.set(key, created);
    return created;
  }

  const namesUnder = (prefix: string) => disk.keys(prefix).map((key) => key.slice(prefix.length));

  function collection<T>(kind: SharedKind<T>): Collection<T> {
    const stored: Record<string, T> = {};
    for (const name of namesUnder(kind.key)) {
      const { value } = read(kind, { childId: null, name });
      if (value !== undefined) stored[name] = value;
    }
    const store = createStore(() => stored);

    async function change(values: ReadonlyMap<string, T | null>) {
      const next = { ...store.getState() };
      const landings = [...values].map(([name, value]) => {
        if (value === null) delete next[name];
        else next[name] = value;
        const key = kind.key + name;
        return value === null ? disk.remove(key) : disk.write(key, seal(kind, value));
      });
      store.setState(next, true);
      return (await Promise.all(landings)).every(Boolean);
    }

    return {
      ...store,
      change,
      isWhole: () => !disk.keys(kind.key).some(disk.isWithheld),
      save: (name, value) => change(new Map([[name, value]])),
      remove: (name) => change(new Map([[name, null]])),
      async commit(name, value) {
        const before = disk.read(kind.key + name) ?? null;
        const landed = await disk.write(kind.key + name, seal(kind, value));
        if (landed) store.setState({ [name]: value });
        else void disk.write(kind.key + name, before);
        return landed;
      },
      clear() {
        store.setState({}, true);
        return disk.removeAll(kind.key);
      },
    };
  }

  return {
    collection,
    cell: <T>(kind: SharedKind<T>, empty: NoInfer<T>) =>
      cell(kind, empty, { childId: null, name: '' }),
    childCell: <T>(childId: string, kind: RecordKind<T, 'child'>, empty: NoInfer<T>, name = '') =>
      cell(kind, empty, { childId, name }),
    childNames: <T>(childId: string, kind: RecordKind<T, 'child'>) =>
      namesUnder(keyOf(kind, { childId, name: '' })),

    removeChild(childId: string) {
      const prefix = prefixOf(childId);
      for (const key of cells.keys()) if (key.startsWith(prefix)) cells.delete(key);
      return disk.removeAll(prefix);
    },

    losses: derive([damaged, withheld], () => [...damaged.getState(), ...withheld.getState()]),
    dismissLosses() {
      void damaged.clear();
      withheld.setState([], true);
    },

    health: disk.health,
    wasEmpty: disk.wasEmpty,
    flushed: disk.flushed,
    close: disk.close,
  };
}
