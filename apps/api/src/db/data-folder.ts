import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createClient } from '@libsql/client';
import { drizzle, type LibSQLDatabase } from 'drizzle-orm/libsql';
import { migrate } from 'drizzle-orm/libsql/migrator';
import { reasonOf } from '../log';
import type { Settings } from '../settings';

// A reader waits out the moment in which a publish commits; a writer, the whole of a publish.
const READER_WAIT_MS = 5000;
const WRITER_WAIT_MS = 300_000;

type Use<Result> = (db: LibSQLDatabase) => Promise<Result>;

export const databaseFileOf = ({ dataDir }: Settings) => join(dataDir, 'catalog.db');
export const mediaDirOf = ({ dataDir }: Settings) => join(dataDir, 'media');

/** Opens the database as it is, for as long as `use` takes. */
export async function withDatabase<Result>(
  settings: Settings,
  use: Use<Result>,
  timeout = READER_WAIT_MS,
): Promise<Result> {
  const client = createClient({ url: pathToFileURL(databaseFileOf(settings)).href, timeout });
  try {
    return await use(drizzle(client));
  } finally {
    client.close();
  }
}

/** First creates the data folder if need be, and migrates its database. */
export async function withMigratedDatabase<Result>(
  settings: Settings,
  use: Use<Result>,
): Promise<Result> {
  const migrations = { migrationsFolder: settings.migrationsDir };
  try {
    mkdirSync(mediaDirOf(settings), { recursive: true });
    await withDatabase(settings, (db) => migrate(db, migrations), WRITER_WAIT_MS);
  } catch (error) {
    throw new Error(`DATA_DIR (${settings.dataDir}) cannot be used: ${reasonOf(error)}`);
  }
  return withDatabase(settings, use, WRITER_WAIT_MS);
}
