import { existsSync, utimesSync } from 'node:fs';
import { databaseFileOf, mediaDirOf, withMigratedDatabase } from '../db/data-folder';
import {
  commitRelease,
  type Database,
  forgetMedia,
  latestCatalog,
  publishedMedia,
} from '../db/releases';
import { EMPTY_CATALOG } from '../db/schema';
import { reasonOf } from '../log';
import type { Settings } from '../settings';
import { withdrawnFolders } from './catalog';
import { describeChanges } from './changes';
import { isStored, removeHalfWritten, removeMedia, storeMedia } from './media-store';
import { prepareRelease } from './prepare';

/**
 * Makes the content folder the latest release and returns the lines that tell of it, or throws and
 * leaves the last one as it was.
 */
export async function publish(settings: Settings): Promise<string[]> {
  // One transaction from the first file read, so that publishes take turns and the last one wins.
  const { report, withdrawn } = await withMigratedDatabase(settings, (db) =>
    db.transaction((tx) => release(tx, settings)),
  ).catch((error) => {
    throw new Error(`Nothing was published:\n${reasonOf(error)}`);
  });
  removeMedia(mediaDirOf(settings), withdrawn);
  // A running server follows this file, and may hold the damaged bytes of one that was restored.
  utimesSync(databaseFileOf(settings), new Date(), new Date());
  return report;
}

/** Tells what `publish` would change. */
export async function rehearse(settings: Settings): Promise<string[]> {
  const last = existsSync(databaseFileOf(settings))
    ? await withMigratedDatabase(settings, latestCatalog)
    : EMPTY_CATALOG;
  const { catalog, notes } = prepareRelease(settings, last.withdrawn);
  const changes = describeChanges(last, catalog);
  const verdict =
    changes.length > 0 ? 'This was a dry run: nothing was published.' : 'Nothing would change.';
  return [...notes, ...changes, verdict];
}

/** Files go in before the release that names them. Until it commits, none of them is served. */
async function release(db: Database, settings: Settings) {
  const mediaDir = mediaDirOf(settings);
  removeHalfWritten(mediaDir);
  const last = await latestCatalog(db);
  const { catalog, media, notes } = prepareRelease(settings, last.withdrawn);

  const lacking = media.filter((file) => !isStored(mediaDir, file));
  for (const file of lacking) storeMedia(mediaDir, file);
  const published = new Set((await publishedMedia(db)).map(({ path }) => path));
  const restored = lacking.filter(({ path }) => published.has(path));

  const withdrawn = withdrawnFolders(catalog);
  for (const folder of withdrawn) await forgetMedia(db, folder);
  const { version, isNew } = await commitRelease(db, catalog, media);
  const name = `${settings.withDrafts ? 'preview' : 'release'} ${version}`;
  const report = [
    ...notes,
    ...describeChanges(last, catalog),
    ...restored.map(({ path }) => `Restored a lost or damaged file: ${path}`),
    isNew ? `Published ${name}.` : `The content has not changed since ${name}.`,
  ];
  return { report, withdrawn };
}
