import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { BackupExclusion } from '../../modules/backup-exclusion';
import type { Files, Folder } from './folders';
import type { SoundFiles } from './sound-files';

async function remove(file: File) {
  if (file.exists) file.delete();
}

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
    remove: async (name) => remove(file(name)),
  };
}

const directories = {
  catalog: () => new Directory(Paths.document, 'catalog'),
  downloads: () => new Directory(Paths.document, 'downloads'),
  cache: () => new Directory(Paths.cache, 'sounds'),
  ready: () => new Directory(Paths.cache, 'ready'),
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
  ready: deviceFolder(directories.ready),
  recordings: deviceFolder(directories.recordings),
  freeBytes: async () => Paths.availableDiskSpace ?? null,
  async clearImageCaches() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};

function newRecording(name: string) {
  directories.recordings().create({ idempotent: true });
  return new File(directories.recordings(), name);
}

async function copyOut(recording: string, name: string, folder: Directory) {
  // A folder that was picked on Android takes a file only under the name that it has.
  const named = new File(directories.cache(), name);
  directories.cache().create({ idempotent: true });
  try {
    await new File(directories.recordings(), recording).copy(named, { overwrite: true });
    await named.copy(folder);
  } finally {
    await remove(named);
  }
}

export const deviceSoundFiles: SoundFiles = {
  async pickFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: 'audio/*' });
    return file && { uri: file.uri, name: file.name, mimeType: file.type, bytes: file.size };
  },
  async pickFolder() {
    // Cancelling rejects.
    const folder = await Directory.pickDirectoryAsync().catch(() => null);
    return (
      folder && {
        names: folder.list().map(({ name }) => name),
        add: (recording, name) => copyOut(recording, name, folder),
      }
    );
  },
  moveIn: async (uri, name) => new File(uri).move(newRecording(name)),
  copyIn: async (uri, name) => new File(uri).copy(newRecording(name)),
  discard: async (uri) => remove(new File(uri)),
};
