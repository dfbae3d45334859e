import { stat } from 'node:fs/promises';
import { databaseFileOf, withDatabase } from './db/data-folder';
import { type Log, reasonOf } from './log';
import { type CurrentRelease, loadRelease } from './served-release';
import type { Settings } from './settings';

const CHECK_EVERY_MS = 1000;

export interface ReleaseFollower {
  current: CurrentRelease;
  /** False while the database can't be read, so that `current` may be out of date. */
  isFollowing(): boolean;
  check(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Holds the latest release, and reads it again whenever the database file changes. It keeps no
 * connection, which would go on reading a file that has been replaced.
 */
export async function followReleases(
  settings: Settings,
  log: Log,
  onChange: () => void,
): Promise<ReleaseFollower> {
  const file = databaseFileOf(settings);
  let seen = await stampOf(file);
  let release = await withDatabase(settings, loadRelease);
  let fault: string | undefined;

  async function follow(): Promise<void> {
    const stamp = await stampOf(file);
    if (stamp === seen && !fault) return;
    const latest = await withDatabase(settings, loadRelease);
    if (fault || latest.etag !== release.etag) log.info(`Now serving release ${latest.version}.`);
    release = latest;
    seen = stamp;
    fault = undefined;
    onChange();
  }

  function report(error: unknown): void {
    const reason = reasonOf(error);
    if (reason !== fault) log.error(`Could not read ${file}: ${reason}`);
    fault = reason;
  }

  let checking = Promise.resolve();
  function check(): Promise<void> {
    checking = checking.then(follow).catch(report);
    return checking;
  }
  const timer = setInterval(check, CHECK_EVERY_MS);

  return {
    current: () => release,
    isFollowing: () => fault === undefined,
    check,
    stop() {
      clearInterval(timer);
      return checking;
    },
  };
}

async function stampOf(file: string): Promise<string> {
  const { ino, size, ctimeMs, mtimeMs } = await stat(file);
  return [ino, size, ctimeMs, mtimeMs].join();
}
