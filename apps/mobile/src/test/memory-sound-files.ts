/** The pickers, and the files that lie outside the app's own folders. */
export function createMemorySoundFiles({ recordings }) {
  const soundFiles = {
    outside: new Map(),
    /** What the parent picks. Null cancels. */
    file: null,
    folder: new Map(),

    disk: {
      get: (uri) => recordings.data.get(uri.split('/recordings/')[1]),
      set: (uri, bytes) => soundFiles.outside.set(uri, bytes),
    },

    async pickFile() {
      if (!soundFiles.file) return null;
      const { name, contents, bytes = contents.length, mimeType = '' } = soundFiles.file;
      soundFiles.outside.set(`content://${name}`, contents);
      return { uri: `content://${name}`, name, bytes, mimeType };
    },
    pickFolder: async () =>
      soundFiles.folder && {
        names: [...soundFiles.folder.keys()],
        async add(recording, name) {
          if (!recordings.data.has(recording)) throw new Error('No such file');
          soundFiles.folder.set(name, recordings.data.get(recording));
        },
      },
    copyIn: (uri, name) => recordings.append(name, soundFiles.outside.get(uri)),
    moveIn: (uri, name) => soundFiles.copyIn(uri, name).then(() => soundFiles.discard(uri)),
    discard: async (uri) => void soundFiles.outside.delete(uri),
  };
  return soundFiles;
}
