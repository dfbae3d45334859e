import type { LibSQLDatabase } from 'drizzle-orm/libsql';
import { latestVersion } from './db/releases';
import { type Log, reasonOf } from './log';
import { type CurrentRelease, loadRelease } from './served-release';

const CHECK_EVERY_MS = 1000;

export interface ReleaseFollower {
  current: CurrentRelease;
  stop(): Promise<void>;
}

/** Holds the latest release, and takes up a newer one when another process publishes it. */
export async function followReleases(db: LibSQLDatabase, log: Log): Promise<ReleaseFollower> {
  let release = await loadRelease(db);

  async function check(): Promise<void> {
    try {
      if ((await latestVersion(db)) === release.version) return;
      release = await loadRelease(db);
      log.info(`Now serving release ${release.version}.`);
    } catch (error) {
      log.error(`Could not look for a newer release: ${reasonOf(error)}`);
    }
  }

  let checking = Promise.resolve();
  const timer = setInterval(() => {
    checking = checking.then(check);
  }, CHECK_EVERY_MS);

  return {
    current: () => release,
    stop() {
      clearInterval(timer);
      return checking;
    },
  };
}
