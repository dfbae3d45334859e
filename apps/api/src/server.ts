import { createApp } from './app';
import { type DataFolder, openDataFolder } from './db/data-folder';
import { latestVersion } from './db/releases';
import { followReleases, type ReleaseFollower } from './follow-releases';
import { type Listener, listen } from './http/listen';
import { type Log, reasonOf } from './log';
import { describePublication, publish } from './publish/publish';
import type { Settings } from './settings';

/** Migrates, publishes and serves. If it throws, it has left nothing open. */
export async function startServer(settings: Settings, log: Log): Promise<Listener> {
  const data = await openDataFolder(settings);
  let releases: ReleaseFollower | undefined;
  let listener: Listener | undefined;

  async function stop(): Promise<void> {
    await listener?.stop();
    await releases?.stop();
    data.close();
  }

  try {
    await publishOrKeepLast(settings.contentDir, data, log);
    releases = await followReleases(data.db, log);
    listener = await listen(createApp(releases.current, data.mediaDir, log), settings);
    log.info(`Serving release ${releases.current().version} on port ${listener.port}.`);
    return { port: listener.port, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

async function publishOrKeepLast(contentDir: string, data: DataFolder, log: Log): Promise<void> {
  try {
    log.info(describePublication(await publish(contentDir, data)));
  } catch (error) {
    if ((await latestVersion(data.db)) === null) throw error;
    log.error(`${reasonOf(error)}\nThe last release stays in service.`);
  }
}
