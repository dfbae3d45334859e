import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { TooLargeError, textOf } from '@/lib/bounded-body';
import { withDeadline } from '@/lib/deadline';
import type { Services } from '@/services/services';
import { fileNameOf, partNameOf, transfer } from './transfer';

const folderNames = ['downloads', 'cache'] as const;

type FolderName = (typeof folderNames)[number];
export type HeldFiles = Record<FolderName, Readonly<Record<string, number>>>;
export type Media = Awaited<ReturnType<typeof openMedia>>;

/** Published sound, by its media path, or the family's own, which the host is never asked for. */
export type Source = { host: string } | { device: string };

export const folderHolding = (held: HeldFiles, path: string) =>
  folderNames.find((name) => fileNameOf(path) in held[name]);

export const isOnDevice = (held: HeldFiles, source: Source) =>
  'device' in source || folderHolding(held, source.host) !== undefined;

/** Finds each media file: on the device first, with the content host behind it. */
export async function openMedia(services: Services) {
  const { clock, content, files } = services;
  const held = createStore<HeldFiles>(() => ({ downloads: {}, cache: {} }));
  const caching = new Map<string, Promise<void>>();
  const lifetime = new AbortController();

  async function rescan() {
    for (const name of folderNames) {
      const sizes = await files[name].list().catch(() => ({}));
      if (!shallow(sizes, held.getState()[name])) held.setState({ [name]: sizes });
    }
  }

  function uri(path: string, from: HeldFiles = held.getState()): string {
    const folder = folderHolding(from, path);
    return folder ? files[folder].uri(fileNameOf(path)) : content.mediaUrl(path);
  }

  await rescan();

  return {
    held,
    rescan,
    uri,

    locate: (source: Source) =>
      'host' in source ? uri(source.host) : files.recordings.uri(source.device),

    async readText(path: string, mostBytes: number, cancel: AbortSignal): Promise<string> {
      const folder = folderHolding(held.getState(), path);
      if (folder) {
        const bytes = held.getState()[folder][fileNameOf(path)] ?? 0;
        if (bytes > mostBytes) throw new TooLargeError(mostBytes);
        return files[folder].readText(fileNameOf(path));
      }
      return withDeadline(clock, cancel, async (signal, alive) =>
        textOf(await content.media(path, { fromByte: 0, signal }), mostBytes, alive),
      );
    },

    /** Keeps a copy in the cache. If that fails, the next play tries again. */
    keep(path: string) {
      if (caching.has(path) || folderHolding(held.getState(), path)) return;
      const job = transfer(services, { path, folder: files.cache, signal: lifetime.signal })
        .then(rescan, () => {})
        .finally(() => caching.delete(path));
      caching.set(path, job);
    },

    /** Removes every file, whole or part, that none of these paths names. */
    async prune(name: FolderName, keptPaths: () => string[]) {
      const present = Object.keys(await files[name].list().catch(() => ({})));
      const kept = new Set(keptPaths().flatMap((path) => [fileNameOf(path), partNameOf(path)]));
      const strays = present.filter((file) => !kept.has(file));
      await Promise.allSettled(strays.map((file) => files[name].remove(file)));
      await rescan();
    },

    async stop() {
      lifetime.abort();
      await Promise.all(caching.values());
    },
  };
}
