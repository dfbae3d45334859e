import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { Files, Folder } from './folders';

function deviceFolder(directory: () => Directory): Folder {
  const file = (name: string) => new File(directory(), name);
  return {
    async list() {
      const entries = directory().exists ? directory().list() : [];
      return Object.fromEntries(entries.map((entry) => [entry.name, entry.size ?? 0]));
    },
    uri: (name) => file(name).uri,
    read: (name) => file(name).bytes(),
    readText: (name) => file(name).text(),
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
  catalog: deviceFolder(() => new Directory(Paths.document, 'catalog')),
  downloads: deviceFolder(() => new Directory(Paths.document, 'downloads')),
  cache: deviceFolder(() => new Directory(Paths.cache, 'sounds')),
  recordings: deviceFolder(() => new Directory(Paths.document, 'recordings')),
  freeBytes: async () => Paths.availableDiskSpace ?? null,
  async clearImageCaches() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
