import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { BackupExclusion } from '../../modules/backup-exclusion';
import type { Files, Folder } from './folders';

function deviceFolder(directory: () => Directory): Folder {
  const file = (name: string) => new File(directory(), name);
  return {
    async list() {
      const entries = directory().exists ? directory().list() : [];
      return Object.fromEntries(entries.map((entry) => [entry.name, entry.size ?? 0]));
    },
    async size(name) {
      const target = file(name);
      return target.exists ? target.size : null;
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

const directories = {
  catalog: () => new Directory(Paths.document, 'catalog'),
  downloads: () => new Directory(Paths.document, 'downloads'),
  cache: () => new Directory(Paths.cache, 'sounds'),
  recordings: () => new Directory(Paths.document, 'recordings'),
};

/** For every launch: that covers the folders of earlier releases, and a try that failed. */
export function keepOutOfBackups(backups: BackupExclusion) {
  void Promise.allSettled(
    Object.values(directories).map((directory) => backups.excludeFolder(directory().uri)),
  );
}

export const deviceFiles: Files = {
  catalog: deviceFolder(directories.catalog),
  downloads: deviceFolder(directories.downloads),
  cache: deviceFolder(directories.cache),
  recordings: deviceFolder(directories.recordings),
  freeBytes: async () => Paths.availableDiskSpace ?? null,
  async clearImageCaches() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
