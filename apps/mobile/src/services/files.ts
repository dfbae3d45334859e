import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Files are known by name alone, because iOS moves the app's container on update. */
export interface Folder {
  /** Each file's size in bytes, by name. */
  list(): Promise<Record<string, number>>;
  uri(name: string): string;
  read(name: string): Promise<Uint8Array<ArrayBuffer>>;
  append(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  rename(from: string, to: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Files {
  downloads: Folder;
  /** The system may empty it. */
  cache: Folder;
  freeBytes(): Promise<number | null>;
  clearImageCaches(): Promise<void>;
}

function deviceFolder(directory: () => Directory): Folder {
  const file = (name: string) => new File(directory(), name);
  return {
    async list() {
      const entries = directory().exists ? directory().list() : [];
      return Object.fromEntries(entries.map((entry) => [entry.name, entry.size ?? 0]));
    },
    uri: (name) => file(name).uri,
    read: (name) => file(name).bytes(),
    async append(name, bytes) {
      const target = file(name);
      if (!target.exists) target.create({ intermediates: true });
      target.write(bytes, { append: true });
    },
    rename: (from, to) => file(from).move(file(to), { overwrite: true }),
    async remove(name) {
      const target = file(name);
      if (target.exists) target.delete();
    },
  };
}

export const deviceFiles: Files = {
  downloads: deviceFolder(() => new Directory(Paths.document, 'downloads')),
  cache: deviceFolder(() => new Directory(Paths.cache, 'sounds')),
  freeBytes: async () => Paths.availableDiskSpace ?? null,
  async clearImageCaches() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
