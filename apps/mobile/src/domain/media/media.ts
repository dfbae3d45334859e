import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import { withDeadline } from '@/lib/deadline';
import type { Services } from '@/services/services';
import { fileNameOf, partNameOf, transfer } from './transfer';

const folderNames = ['downloads', 'cache'] as const;

type FolderName = (typeof folderNames)[number];
export type HeldFiles = Record<FolderName, Readonly<Record<string, number>>>;
export type Media = Awaited<ReturnType<typeof openMedia>>;

export const folderHolding = (held: HeldFiles, path: string) =>
  folderNames.find((name) => fileNameOf(path) in held[name]);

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

  await rescan();

  return {
    held,
    rescan,

    uri(path: string, from: HeldFiles = held.getState()): string {
      const folder = folderHolding(from, path);
      return folder ? files[folder].uri(fileNameOf(path)) : content.mediaUrl(path);
    },

    async readJson(path: string, cancel: AbortSignal): Promise<unknown> {
      const folder = folderHolding(held.getState(), path);
      if (folder) {
        return JSON.parse(new TextDecoder().decode(await files[folder].read(fileNameOf(path))));
      }
      return withDeadline(clock, cancel, async (signal) => {
        const response = await content.media(path, { fromByte: 0, signal });
        if (!response.ok) throw new Error(`The host answered ${response.status}`);
        return response.json();
      });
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
