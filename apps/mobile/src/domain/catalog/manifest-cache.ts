import { type Manifest, receivedManifestSchema } from '@fanoos/catalog';
import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import type { Watchable } from '@/lib/watchable';
import type { Services } from '@/services/services';
import { defineRecord, migration } from '@/storage/record-kind';
import type { Records } from '@/storage/records';

export const catalogRecord = defineRecord({
  key: 'catalog',
  owner: 'device',
  schema: z.nullable(
    z.object({
      /** `text` is a migrated copy, on its way into a file. */
      copy: z.union([z.object({ fileName: z.string() }), z.object({ text: z.string() })]),
      etag: z.nullable(z.string()),
      fetchedAt: z.number(),
    }),
  ),
  migrations: [
    // Version 1 kept only the records that it could read, so its ETag doesn't describe its copy.
    migration(z.object({ manifest: z.unknown(), fetchedAt: z.number() }), (old) => ({
      copy: { text: JSON.stringify(old.manifest) },
      etag: null,
      fetchedAt: old.fetchedAt,
    })),
  ],
});

interface Cached {
  manifest: Manifest;
  etag: string | null;
}

function parseManifest(text: string): Manifest {
  const manifest = receivedManifestSchema.parse(JSON.parse(text));
  if (manifest.stories.length === 0 || manifest.chapters.length === 0) {
    throw new Error('The manifest has no readable story');
  }
  const isOffered = ({ id }: { id: string }) => !manifest.withdrawn.includes(id);
  return {
    ...manifest,
    stories: manifest.stories.filter(isOffered),
    duas: manifest.duas.filter(isOffered),
  };
}

/** Keeps the manifest as the host sent it, so that a later app can read what this one skips. */
export async function openManifestCache(
  { clock, cryptography, files: { catalog: folder } }: Services,
  records: Records,
) {
  const record = records.cell(catalogRecord, null);
  const store = createStore<Cached | null>(() => null);
  let saving = Promise.resolve();

  /** The record turns to the new file only when that is whole, so a kill leaves one good copy. */
  async function write(text: string, etag: string | null, fetchedAt: number) {
    const fileName = `${cryptography.uuid()}.json`;
    const before = record.getState();
    const isSaved = await folder.append(fileName, new TextEncoder().encode(text)).then(
      () => record.save({ copy: { fileName }, etag, fetchedAt }),
      () => false,
    );
    if (!isSaved) void record.save(before);
    const others = Object.keys(await folder.list()).filter((name) => name !== fileName);
    await Promise.all((isSaved ? others : [fileName]).map((name) => folder.remove(name)));
  }

  function save(...copy: Parameters<typeof write>) {
    // A copy that can't be saved is fetched again by the next launch.
    saving = saving.then(() => write(...copy)).catch(() => {});
  }

  async function load() {
    const stored = record.getState();
    if (!stored) return;
    const { copy, etag, fetchedAt } = stored;
    const text = 'text' in copy ? copy.text : await folder.readText(copy.fileName);
    store.setState({ manifest: parseManifest(text), etag }, true);
    if ('text' in copy) save(text, etag, fetchedAt);
  }

  // With no readable copy there is no ETag either, so the host sends a whole one.
  await load().catch(() => {});

  const cached: Watchable<Cached | null> = store;
  return {
    cached,
    saved: () => saving,

    /** False, with nothing changed, unless the text is a manifest that this version can use. */
    replace(text: string, etag: string | null): boolean {
      let manifest: Manifest;
      try {
        manifest = parseManifest(text);
      } catch {
        return false;
      }
      save(text, etag, clock.now());
      store.setState({ manifest, etag }, true);
      return true;
    },
  };
}
