import type { Manifest } from '@fanoos/catalog';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export type Catalog = Omit<Manifest, 'version'>;

export const EMPTY_CATALOG: Catalog = {
  stories: [],
  chapters: [],
  soundscapes: [],
  duas: [],
  recitations: [],
  collections: [],
  withdrawn: [],
};

/** A release is only ever read whole and never edited, so its catalog is one document. */
export const releases = sqliteTable('releases', {
  version: integer('version').primaryKey({ autoIncrement: true }),
  catalog: text('catalog', { mode: 'json' }).$type<Catalog>().notNull(),
  publishedAt: integer('published_at', { mode: 'timestamp' }).notNull(),
});

/** Every file of every release until it is withdrawn, since a phone may hold an old manifest. */
export const mediaFiles = sqliteTable('media_files', {
  path: text('path').primaryKey(),
  contentType: text('content_type').notNull(),
  bytes: integer('bytes').notNull(),
  sha256: text('sha256').notNull(),
  firstVersion: integer('first_version')
    .notNull()
    .references(() => releases.version),
});

export type MediaFile = Omit<typeof mediaFiles.$inferSelect, 'firstVersion'>;
