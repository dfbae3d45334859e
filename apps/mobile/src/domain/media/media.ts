import { TooLargeError, textOf } from '@/lib/bounded-body';
import { withDeadline } from '@/lib/deadline';
import type { Services } from '@/services/services';
import { createFileIndex, type HeldFiles, type MediaFolder, mediaFolders } from './file-index';
import { fileNameOf, partNameOf, type TransferRequest, transfer } from './transfer';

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
  const { held, publish, rescan } = index;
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

  await rescan();

  return {
    held,
    fetch,
    publish,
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
      if (folderHolding(held.getState(), path)) return;
      void fetch('cache', { path, signal: lifetime.signal }).then(publish, () => {});
    },

    /** Removes every file, whole or part, that none of these paths names. */
    async prune(folder: MediaFolder, keptPaths: string[]) {
      const kept = new Set(keptPaths.flatMap((path) => [fileNameOf(path), partNameOf(path)]));
      const strays = index.namesIn(folder).filter((name) => !kept.has(name));
      await Promise.allSettled(
        strays.map((name) => files[folder].remove(name).then(() => index.note(folder, name, null))),
      );
      publish();
    },

    /** The system empties only the cache. No downloads at all may be a listing that failed. */
    onForeground: () => rescan(index.namesIn('downloads').length > 0 ? ['cache'] : mediaFolders),

    async stop() {
      lifetime.abort();
      await Promise.allSettled(underWay.values());
    },
  };
}
