import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Watchable } from '@/lib/watchable';
import type { Files } from '@/services/folders';

export const mediaFolders = ['downloads', 'cache'] as const;

export type MediaFolder = (typeof mediaFolders)[number];
/** Each file's size, by name. */
export type HeldFiles = Record<MediaFolder, Readonly<Record<string, number>>>;

/**
 * What the media folders hold, without listing them for each file. Every shelf is sorted again when
 * `held` changes, so changes are noted one by one and published together.
 */
export function createFileIndex(files: Files) {
  const store = createStore<HeldFiles>(() => ({ downloads: {}, cache: {} }));
  const held: Watchable<HeldFiles> = store;
  let drafts: Partial<Record<MediaFolder, Record<string, number>>> = {};
  const sizesIn = (folder: MediaFolder) => drafts[folder] ?? held.getState()[folder];

  /** Returns whether there was anything to tell. */
  function publish(): boolean {
    const changed = drafts;
    if (Object.keys(changed).length === 0) return false;
    drafts = {};
    store.setState(changed);
    return true;
  }

  return {
    held,
    publish,
    namesIn: (folder: MediaFolder) => Object.keys(sizesIn(folder)),

    /** Null is a file that is gone. */
    note(folder: MediaFolder, name: string, bytes: number | null) {
      if ((sizesIn(folder)[name] ?? null) === bytes) return;
      const draft = drafts[folder] ?? { ...sizesIn(folder) };
      drafts[folder] = draft;
      if (bytes === null) delete draft[name];
      else draft[name] = bytes;
    },

    async rescan(folders: readonly MediaFolder[] = mediaFolders) {
      for (const folder of folders) {
        const sizes = await files[folder].list().catch(() => null);
        if (sizes && !shallow(sizes, sizesIn(folder))) drafts[folder] = sizes;
      }
      publish();
    },
  };
}
