import { createApp } from './app';
import { mediaDirOf, withMigratedDatabase } from './db/data-folder';
import { latestVersion } from './db/releases';
import { followReleases } from './follow-releases';
import { type Listener, listen } from './http/listen';
import { mediaReader } from './http/media-reader';
import { type Log, reasonOf } from './log';
import type { Settings } from './settings';

/** Publishes the content and says so itself. False when it failed or was stopped. */
export type Publisher = (stop: AbortSignal) => Promise<boolean>;

export interface Server extends Listener {
  /** Settles once the content that it started with is in service, or has been refused. */
  caughtUp: Promise<void>;
}

/** Serves the last release at once, and publishes behind it. If it throws, nothing is left open. */
export async function startServer(
  settings: Settings,
  log: Log,
  publish: Publisher,
): Promise<Server> {
  const stopping = new AbortController();
  const isFirstStart = (await withMigratedDatabase(settings, latestVersion)) === null;
  if (isFirstStart) await publish(stopping.signal);

  const media = mediaReader(mediaDirOf(settings));
  const releases = await followReleases(settings, log, media.forget);
  const listener = await listen(createApp(releases, media, log), settings).catch(async (error) => {
    await releases.stop();
    throw error;
  });
  log.info(`Serving release ${releases.current().version} on port ${listener.port}.`);

  async function catchUp(): Promise<void> {
    if (isFirstStart) return;
    if (await publish(stopping.signal)) await releases.check();
    else if (!stopping.signal.aborted) log.error('The last release stays in service.');
  }
  const caughtUp = catchUp().catch((error) => log.error(`Could not publish: ${reasonOf(error)}`));

  return {
    port: listener.port,
    caughtUp,
    async stop() {
      stopping.abort();
      await Promise.all([listener.stop(), caughtUp]);
      await releases.stop();
    },
  };
}
