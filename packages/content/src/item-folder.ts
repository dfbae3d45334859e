import { basename, join } from 'node:path';
import { ContentError } from './content-error';

/** A story, du'a, soundscape or collection: the folder's name is its id. */
export interface ItemFolder {
  id: string;
  folder: string;
  /** Where the tools put what they build from it. */
  mediaFolder: string;
  /** Its story.md, or the YAML file that describes it. */
  file: string;
}

export function itemFolder(folder: string, fileName: string): ItemFolder {
  const id = basename(folder);
  if (!/^[a-z0-9]+(?:-[a-z0-9]+)*$/.test(id)) {
    const message = 'name this folder with small letters, digits and hyphens only';
    throw new ContentError({ file: folder, message });
  }
  return { id, folder, mediaFolder: join(folder, 'media'), file: join(folder, fileName) };
}
