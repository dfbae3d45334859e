import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createClient } from '@libsql/client';
import { drizzle, type LibSQLDatabase } from 'drizzle-orm/libsql';
import { migrate } from 'drizzle-orm/libsql/migrator';
import { reasonOf } from '../log';
import type { Settings } from '../settings';

// The server and a publish share the database file; each waits out the other's brief lock.
const LOCK_WAIT_MS = 5000;

/** All that the server keeps: its database and the published media. */
export interface DataFolder {
  db: LibSQLDatabase;
  mediaDir: string;
  close(): void;
}

/** Creates the folder if need be, and migrates its database. */
export async function openDataFolder({ dataDir, migrationsDir }: Settings): Promise<DataFolder> {
  const mediaDir = join(dataDir, 'media');
  const url = pathToFileURL(join(dataDir, 'catalog.db')).href;
  try {
    mkdirSync(mediaDir, { recursive: true });
    const client = createClient({ url, timeout: LOCK_WAIT_MS });
    const db = drizzle(client);
    await migrate(db, { migrationsFolder: migrationsDir });
    return { db, mediaDir, close: () => client.close() };
  } catch (error) {
    throw new Error(`DATA_DIR (${dataDir}) cannot be used: ${reasonOf(error)}`);
  }
}
