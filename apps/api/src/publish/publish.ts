import { existsSync } from 'node:fs';
import { manifestSchema } from '@fanoos/catalog';
import { readBuiltLibrary } from '@fanoos/content';
import * as z from 'zod/mini';
import type { DataFolder } from '../db/data-folder';
import { commitRelease, type Publication } from '../db/releases';
import type { MediaFile } from '../db/schema';
import { reasonOf } from '../log';
import { toCatalog } from './catalog';
import { storeMedia } from './media-store';

const catalogSchema = z.omit(manifestSchema, { version: true });

/** Makes the content folder the latest release, or throws and leaves the last one as it was. */
export async function publish(contentDir: string, data: DataFolder): Promise<Publication> {
  try {
    const { catalog, media } = stage(contentDir, data.mediaDir);
    return await commitRelease(data.db, catalog, media);
  } catch (error) {
    throw new Error(`Nothing was published:\n${reasonOf(error)}`);
  }
}

export function describePublication({ version, isNew }: Publication): string {
  return isNew ? `Published release ${version}.` : `Nothing has changed since release ${version}.`;
}

/** Files go in before the release that names them. Until it commits, none of them is served. */
function stage(contentDir: string, mediaDir: string) {
  if (!existsSync(contentDir)) throw new Error(`CONTENT_DIR (${contentDir}) does not exist.`);
  const media: MediaFile[] = [];
  const catalog = toCatalog(readBuiltLibrary(contentDir), (folder, file) => {
    const stored = storeMedia(mediaDir, folder, file);
    media.push(stored);
    return stored.path;
  });
  if (media.length === 0) throw new Error(`${contentDir} holds no story, du’a or soundscape.`);
  return { catalog: catalogSchema.parse(catalog), media };
}
