import { desc, max } from 'drizzle-orm';
import type { LibSQLDatabase } from 'drizzle-orm/libsql';
import { type Catalog, type MediaFile, mediaFiles, releases } from './schema';

export interface Publication {
  version: number;
  isNew: boolean;
}

export async function latestVersion(db: LibSQLDatabase): Promise<number | null> {
  const row = await db
    .select({ version: max(releases.version) })
    .from(releases)
    .get();
  return row?.version ?? null;
}

export function latestRelease(db: Pick<LibSQLDatabase, 'select'>) {
  return db.select().from(releases).orderBy(desc(releases.version)).limit(1).get();
}

export function publishedMedia(db: LibSQLDatabase): Promise<MediaFile[]> {
  return db.select().from(mediaFiles).all();
}

/** Media paths hold their files' hashes, so an equal catalog means that nothing has changed. */
export function commitRelease(
  db: LibSQLDatabase,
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
