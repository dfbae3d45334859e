import type { ResultSet } from '@libsql/client';
import { desc, max, sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { type Catalog, EMPTY_CATALOG, type MediaFile, mediaFiles, releases } from './schema';

/** The database, or a transaction in it. */
export type Database = BaseSQLiteDatabase<'async', ResultSet>;

interface Publication {
  version: number;
  isNew: boolean;
}

export async function latestVersion(db: Database): Promise<number | null> {
  const row = await db
    .select({ version: max(releases.version) })
    .from(releases)
    .get();
  return row?.version ?? null;
}

export function latestRelease(db: Database) {
  return db.select().from(releases).orderBy(desc(releases.version)).limit(1).get();
}

/** A list that is newer than the release, as collections may be, reads as empty. */
export async function latestCatalog(db: Database): Promise<Catalog> {
  return { ...EMPTY_CATALOG, ...(await latestRelease(db))?.catalog };
}

export async function forgetMedia(db: Database, folder: string): Promise<void> {
  await db.delete(mediaFiles).where(sql`instr(${mediaFiles.path}, ${`${folder}/`}) = 1`);
}

export function publishedMedia(db: Database): Promise<MediaFile[]> {
  return db.select().from(mediaFiles).all();
}

/** Media paths hold their files' hashes, so an equal catalog means that nothing has changed. */
export function commitRelease(
  db: Database,
  catalog: Catalog,
  media: MediaFile[],
): Promise<Publication> {
  return db.transaction(async (tx) => {
    const latest = await latestRelease(tx);
    if (latest && JSON.stringify(latest.catalog) === JSON.stringify(catalog)) {
      return { version: latest.version, isNew: false };
    }
    const { version } = await tx
      .insert(releases)
      .values({ catalog, publishedAt: new Date() })
      .returning({ version: releases.version })
      .get();
    for (const file of media) {
      await tx
        .insert(mediaFiles)
        .values({ ...file, firstVersion: version })
        .onConflictDoNothing();
    }
    return { version, isNew: true };
  });
}
