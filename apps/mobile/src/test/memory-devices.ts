export function createMemoryStorage() {
  const data = new Map<string, string>();
  const storage = {
    data,
    bytesWritten: 0,
    /** Says which calls fail. */
    fails: (_action: string, _key: string) => false,
    keys: async () => [...data.keys()],
    async get(key) {
      check('get', key);
      return data.get(key) ?? null;
    },
    async set(key, value) {
      check('set', key);
      storage.bytesWritten += value.length;
      data.set(key, value);
    },
    async remove(keys) {
      for (const key of [keys].flat()) {
        check('remove', key);
        data.delete(key);
      }
    },
  };
  function check(action, key) {
    if (storage.fails(action, key)) throw new Error(`Can't ${action} ${key}`);
  }
  return storage;
}

export function createMemoryFiles() {
  const folder = (folderName) => {
    const data = new Map<string, Uint8Array>();
    return {
      data,
      list: async () => Object.fromEntries([...data].map(([name, bytes]) => [name, bytes.length])),
      size: async (name) => data.get(name)?.length ?? null,
      uri: (name) => `file://${files.container}/${folderName}/${name}`,
      read: async (name) => data.get(name),
      readText: async (name) => Buffer.from(data.get(name)).toString(),
      append: async (name, bytes) =>
        void data.set(name, Buffer.concat([data.get(name) ?? Buffer.alloc(0), bytes])),
      async rename(from, to) {
        data.set(to, data.get(from));
        data.delete(from);
      },
      remove: async (name) => void data.delete(name),
    };
  };
  const files = {
    container: 'first-install',
    free: null,
    hasCachedImages: true,
    catalog: folder('catalog'),
    downloads: folder('downloads'),
    cache: folder('cache'),
    ready: folder('ready'),
    recordings: folder('recordings'),
    freeBytes: async () => files.free,
    async clearImageCaches() {
      files.hasCachedImages = false;
    },
    exists: (uri) =>
      [files.downloads, files.cache, files.ready, files.recordings].some((at) =>
        [...at.data.keys()].some((n) => at.uri(n) === uri),
      ),
  };
  return files;
}

export function createSignal() {
  const listeners = new Set<() => void>();
  return {
    on(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fire() {
      for (const listener of listeners) listener();
    },
  };
}
