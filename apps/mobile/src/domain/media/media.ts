import { TooLargeError, textOf } from '@/lib/bounded-body';
import { withDeadline } from '@/lib/deadline';
import type { Services } from '@/services/services';
import { bundledName } from './bundled';
import { createFileIndex, type HeldFiles, type MediaFolder, mediaFolders } from './file-index';
import { createReadyCache } from './ready-cache';
import { createTraffic } from './traffic';
import { fileNameOf, namesOf, partNameOf, type TransferRequest, transfer } from './transfer';

export type Media = Awaited<ReturnType<typeof openMedia>>;

/** Published sound, by its media path, or the family's own, which the host is never asked for. */
export type Source = { host: string } | { device: string };

export const folderHolding = (held: HeldFiles, path: string) =>
  mediaFolders.find((name) => fileNameOf(path) in held[name]);

export const isOnDevice = (held: HeldFiles, source: Source) =>
  'device' in source || folderHolding(held, source.host) !== undefined;

/** Finds each media file: on the device first, with the content host behind it. */
export async function openMedia(services: Services) {
  const { clock, content, files } = services;
  const index = createFileIndex(files);
  const { held, publish } = index;
  const ready = createReadyCache(services);
  const traffic = createTraffic(clock);
  const underWay = new Map<string, Promise<void>>();
  const lifetime = new AbortController();

  /** Brings a file into a folder, once however many ask. It shows in `held` at the next `publish`. */
  function fetch(folder: MediaFolder, request: TransferRequest): Promise<void> {
    const [name, part] = [fileNameOf(request.path), partNameOf(request.path)];
    const key = `${folder}/${name}`;
    async function run() {
      try {
        index.note(folder, name, await transfer(services, files[folder], request));
      } finally {
        index.note(folder, part, await files[folder].size(part).catch(() => null));
        underWay.delete(key);
      }
    }
    const job = underWay.get(key) ?? run();
    underWay.set(key, job);
    return job;
  }

  function uri(path: string, from: HeldFiles = held.getState()): string {
    const folder = folderHolding(from, path);
    return folder ? files[folder].uri(fileNameOf(path)) : content.mediaUrl(path);
  }

  /** Keeps a copy in the cache. One that was readied isn't fetched again. */
  async function keep(request: TransferRequest) {
    if (ready.has(request.path)) await ready.copyTo(files.cache, request.path).catch(ready.rescan);
    await fetch('cache', request);
    publish();
  }

  async function rescan(folders?: readonly MediaFolder[]) {
    await Promise.all([ready.rescan(), index.rescan(folders)]);
  }

  await rescan();

  return {
    held,
    fetch,
    keep,
    publish,
    ready,
    rescan,
    traffic,
    uri,

    /** Whether it would play without the host. */
    isAtHand: (source: Source) =>
      isOnDevice(held.getState(), source) || ('host' in source && ready.has(source.host)),

    /** A readied copy comes first, so that a loop doesn't change files when it is kept. */
    locate(source: Source) {
      if ('device' in source) return files.recordings.uri(source.device);
      return ready.has(source.host) ? ready.uri(source.host) : uri(source.host);
    },

    async readText(path: string, mostBytes: number, cancel: AbortSignal): Promise<string> {
      const folder = folderHolding(held.getState(), path);
      if (folder) {
        const bytes = held.getState()[folder][fileNameOf(path)] ?? 0;
        if (bytes > mostBytes) throw new TooLargeError(mostBytes);
        return files[folder].readText(fileNameOf(path));
      }
      traffic.expect(path);
      return withDeadline(clock, cancel, async (signal, alive) =>
        textOf(await content.media(path, { fromByte: 0, signal }), mostBytes, alive),
      ).finally(() => traffic.settle(path));
    },

    /** If that fails, the next play tries again. */
    keepPicture(path: string) {
      if (bundledName(path) || folderHolding(held.getState(), path)) return;
      keep({ path, signal: lifetime.signal }).catch(() => {});
    },

    /** Removes every file, whole or part, that none of these paths names. */
    async prune(folder: MediaFolder, keptPaths: string[]) {
      const kept = new Set(keptPaths.flatMap(namesOf));
      const strays = index.namesIn(folder).filter((name) => !kept.has(name));
      await Promise.allSettled(
        strays.map((name) => files[folder].remove(name).then(() => index.note(folder, name, null))),
      );
      publish();
    },

    /** The system empties only the caches. No downloads at all may be a listing that failed. */
    onForeground: () => rescan(index.namesIn('downloads').length > 0 ? ['cache'] : mediaFolders),

    async stop() {
      lifetime.abort();
      await Promise.allSettled(underWay.values());
    },
  };
}
