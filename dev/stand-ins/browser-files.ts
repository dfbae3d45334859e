import type { Files, Folder } from '@/services/folders';

/** Files as blobs in the Cache API. Blob addresses play with the browser offline. */
function browserFolder(cacheName: string): Folder {
  const files = new Map<string, { blob: Blob; uri: string }>();
  // Browsers offer the Cache API only on localhost and https. Elsewhere files last until a reload.
  const opened = (async () => {
    const cache = await globalThis.caches?.open(cacheName);
    for (const request of (await cache?.keys()) ?? []) {
      const blob = await (await cache.match(request))?.blob();
      if (blob) hold(new URL(request.url).pathname.slice(1), blob);
    }
    return cache;
  })();

  function hold(name: string, blob: Blob | null) {
    URL.revokeObjectURL(files.get(name)?.uri ?? '');
    if (blob) files.set(name, { blob, uri: URL.createObjectURL(blob) });
    else files.delete(name);
  }

  async function store(name: string, blob: Blob | null) {
    const cache = await opened;
    // The Cache API can only write a file whole, so a part lasts until a reload.
    if (name.endsWith('.part')) return hold(name, blob);
    await (blob ? cache?.put(`/${name}`, new Response(blob)) : cache?.delete(`/${name}`));
    hold(name, blob);
  }

  const blobOf = (name: string) => files.get(name)?.blob ?? new Blob();
  const whenOpen = (name: string) => opened.then(() => blobOf(name));

  return {
    async list() {
      await opened;
      return Object.fromEntries([...files].map(([name, { blob }]) => [name, blob.size]));
    },
    size: async (name) => files.get(name)?.blob.size ?? null,
    uri: (name) => files.get(name)?.uri ?? '',
    read: async (name) => new Uint8Array(await (await whenOpen(name)).arrayBuffer()),
    readText: async (name) => (await whenOpen(name)).text(),
    append: (name, bytes) => store(name, new Blob([blobOf(name), bytes])),
    async rename(from, to) {
      await store(to, blobOf(from));
      await store(from, null);
    },
    remove: (name) => store(name, null),
  };
}

export const createBrowserFiles = (): Files => ({
  catalog: browserFolder('catalog'),
  downloads: browserFolder('downloads'),
  cache: browserFolder('sounds'),
  ready: browserFolder('ready'),
  recordings: browserFolder('recordings'),
  freeBytes: async () => null,
  // expo-image keeps no cache of its own in a browser.
  clearImageCaches: async () => {},
});
