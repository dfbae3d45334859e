import { type Host, strictClass } from './modules';

export const DOCUMENTS = 'file:///documents/';

/** The native half of expo-file-system. A folder exists while it holds a file. */
export function expoFiles({ device, realm }: Host) {
  const { files } = device;

  function contentsOf(uri: string) {
    const bytes = files.get(uri);
    if (!bytes) throw new realm.Error(`There is no file at ${uri}`);
    return bytes;
  }

  function put(uri: string, bytes: Uint8Array, { overwrite = false } = {}) {
    if (files.has(uri) && !overwrite) throw new realm.Error(`There is already a file at ${uri}`);
    files.set(uri, bytes);
  }

  class FileSystemFile {
    constructor(readonly uri: string) {}

    validatePath() {}

    get exists() {
      return files.has(this.uri);
    }

    get size() {
      return files.get(this.uri)?.length ?? 0;
    }

    create(options?: { overwrite?: boolean }) {
      put(this.uri, new Uint8Array(), options);
    }

    write(bytes: Uint8Array, { append = false } = {}) {
      files.set(this.uri, Buffer.concat(append ? [contentsOf(this.uri), bytes] : [bytes]));
    }

    async bytes() {
      return new realm.Uint8Array(contentsOf(this.uri));
    }

    async text() {
      return new TextDecoder().decode(contentsOf(this.uri));
    }

    async move(to: FileSystemFile, options?: { overwrite?: boolean }) {
      put(to.uri, contentsOf(this.uri), options);
      this.delete();
    }

    delete() {
      contentsOf(this.uri);
      files.delete(this.uri);
    }
  }

  class FileSystemDirectory {
    readonly uri: string;

    constructor(uri: string) {
      this.uri = uri.replace(/\/?$/, '/');
    }

    validatePath() {}

    get exists() {
      return this.listAsRecords().length > 0;
    }

    listAsRecords() {
      const inside = [...files.keys()].filter((uri) => uri.startsWith(this.uri));
      return inside.map((uri) => ({ uri, isDirectory: false }));
    }
  }

  return {
    FileSystemFile: strictClass(device, FileSystemFile),
    FileSystemDirectory: strictClass(device, FileSystemDirectory),
    FileSystemDownloadTask: strictClass(device, class FileSystemDownloadTask {}),
    FileSystemUploadTask: strictClass(device, class FileSystemUploadTask {}),
    documentDirectory: DOCUMENTS,
    cacheDirectory: 'file:///cache/',
    availableDiskSpace: 1e10,
  };
}
