import { MEGABYTE, sum } from '@/lib/numbers';
import type { Folder } from '@/services/folders';
import type { Services } from '@/services/services';
import { fileNameOf, namesOf, partNameOf, type TransferRequest, transfer } from './transfer';

export const MOST_READY_BYTES = 50 * MEGABYTE;
/** The room held for a du'a or a soundscape, whose size the manifest doesn't give. */
const MOST_UNSIZED_BYTES = 4 * MEGABYTE;

type File = Pick<TransferRequest, 'path' | 'bytes'>;

/** Audio fetched ahead of play. It is no part of what the device holds, so no screen hears of it. */
export function createReadyCache(services: Services) {
  const folder = services.files.ready;
  /** Bytes by name, from the one that was wanted longest ago. */
  const sizes = new Map<string, number>();
  const has = (path: string) => sizes.has(fileNameOf(path));
  const roomFor = ({ path, bytes }: File) =>
    bytes ?? sizes.get(fileNameOf(path)) ?? MOST_UNSIZED_BYTES;

  function note(name: string, bytes: number | null) {
    sizes.delete(name);
    if (bytes !== null) sizes.set(name, bytes);
  }

  const remove = (name: string) => folder.remove(name).then(() => note(name, null));

  async function makeRoom(file: File) {
    const others = [...sizes].filter(([name]) => name !== partNameOf(file.path));
    let excess = sum(others.map(([, bytes]) => bytes)) + roomFor(file) - MOST_READY_BYTES;
    for (const [name, bytes] of others) {
      if (excess <= 0) return;
      await remove(name);
      excess -= bytes;
    }
  }

  return {
    has,
    isEmpty: () => sizes.size === 0,
    uri: (path: string) => folder.uri(fileNameOf(path)),

    /** Gives as many of these as fit together, from the first, and makes them the last to go. */
    reserve<Wanted extends File>(files: Wanted[]): Wanted[] {
      let bytes = 0;
      const fitting = files.filter((file) => {
        bytes += roomFor(file);
        return bytes <= MOST_READY_BYTES;
      });
      for (const name of fitting.flatMap(({ path }) => namesOf(path))) {
        note(name, sizes.get(name) ?? null);
      }
      return fitting;
    },

    async fetch(request: TransferRequest) {
      try {
        await makeRoom(request);
        await transfer(services, folder, { ...request, mostBytes: MOST_UNSIZED_BYTES });
      } finally {
        for (const name of namesOf(request.path)) note(name, await folder.size(name));
      }
    },

    async copyTo(other: Folder, path: string) {
      const part = partNameOf(path);
      await other.remove(part);
      await other.append(part, await folder.read(fileNameOf(path)));
      await other.rename(part, fileNameOf(path));
    },

    /** Removes every file, whole or part, that none of these paths names. */
    prune(keptPaths: string[]) {
      const kept = new Set(keptPaths.flatMap(namesOf));
      return Promise.allSettled([...sizes.keys()].filter((name) => !kept.has(name)).map(remove));
    },

    /** The system may empty the folder. */
    async rescan() {
      const listed = await folder.list().catch(() => null);
      if (!listed) return;
      for (const name of sizes.keys()) if (!(name in listed)) sizes.delete(name);
      for (const [name, bytes] of Object.entries(listed)) sizes.set(name, bytes);
    },
  };
}
