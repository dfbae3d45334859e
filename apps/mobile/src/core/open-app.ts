import { createStore } from 'zustand/vanilla';
import { createCatalog } from '@/domain/catalog/catalog';
import { buildLibrary } from '@/domain/catalog/library';
import { createDownloads } from '@/domain/downloads/downloads';
import { createProfiles } from '@/domain/family/profiles';
import { createHistory } from '@/domain/listening/history';
import { createMeter } from '@/domain/listening/meter';
import { createProgress } from '@/domain/listening/progress';
import { openMedia } from '@/domain/media/media';
import { createGate } from '@/domain/pin/gate';
import { isRunning } from '@/domain/playback/playback';
import { createPlayer } from '@/domain/playback/player';
import { createPremium } from '@/domain/premium/premium';
import { SECOND } from '@/lib/numbers';
import { derive } from '@/lib/watchable';
import type { Services } from '@/services/services';
import { openRecords } from '@/storage/records';
import { finishInterruptedErasure } from './erase';

export type App = Awaited<ReturnType<typeof openApp>>;

/** Decides which routes exist. */
export type Stage = 'welcome' | 'first-child' | 'choosing' | 'listening' | 'goodnight';

/** Builds every store from the services. It reads the device, and waits for no network. */
export async function openApp(services: Services) {
  const { clock, lifecycle, network, purchases } = services;
  await finishInterruptedErasure(services);
  const [records, media] = await Promise.all([openRecords(services.storage), openMedia(services)]);
  const gate = await createGate(services, records);

  const now = createStore(() => clock.now());
  const catalog = createCatalog(services, records);
  const profiles = createProfiles(services, records);
  const progress = createProgress(services, records);
  const history = createHistory(services, records);
  const meter = createMeter(services, records, history);
  const premium = createPremium(services, records, now);
  const hasPremium = premium.isActive;
  const downloads = createDownloads(services, records, { catalog, media, premium: hasPremium });
  const library = derive([catalog.cached, downloads.all], () =>
    buildLibrary(
      catalog.cached.getState()?.manifest,
      downloads.all.getState().filter(({ state }) => state === 'done'),
    ),
  );
  const around = { catalog, hasPremium, library, media, meter, profiles, progress };
  const player = createPlayer(services, records, around);

  const stage = derive(
    [profiles.all, profiles.active, gate.state, player.state, meter.extensionsGiven, now],
    (): Stage => {
      const child = profiles.active.getState();
      if (child) {
        const isDone = !isRunning(player.state.getState()) && meter.isAtLimit(child);
        return isDone ? 'goodnight' : 'listening';
      }
      if (profiles.all.getState().length > 0) return 'choosing';
      return gate.state.getState().hasPin ? 'first-child' : 'welcome';
    },
  );

  let stopTicking = () => {};
  function tick() {
    stopTicking();
    now.setState(clock.now(), true);
    stopTicking = clock.after(SECOND, tick);
  }

  function catchUp() {
    tick();
    void catalog.refresh();
    void premium.recheck();
    for (const { id } of profiles.all.getState()) void history.foldOldWeeks(id);
  }

  const subscriptions = [
    lifecycle.onForeground(() => {
      player.dropStaleTimer();
      void media.rescan();
      catchUp();
    }),
    lifecycle.onBackground(gate.onBackground),
    network.onChange(catchUp),
    purchases.onChange(() => void premium.recheck()),
    // Sounds that a new release has replaced would otherwise stay cached for good.
    catalog.cached.subscribe(() =>
      media.prune('cache', () => [
        ...library.getState().soundscapes.map(({ loopPath }) => loopPath),
        ...library.getState().duas.flatMap((dua) => [dua.audioPath, dua.practice.audioPath]),
      ]),
    ),
  ];

  for (const { id } of profiles.all.getState()) {
    progress.recover(id);
    void history.recover(id);
  }
  catchUp();
  downloads.resumeQueue();

  return {
    ...around,
    downloads,
    gate,
    history,
    now,
    player,
    premium,
    stage,
    storageHealth: records.health,

    /** After this, nothing of this app writes to the device. */
    async close() {
      for (const stop of [...subscriptions, stopTicking, catalog.stop, gate.stop]) stop();
      player.close();
      await Promise.all([downloads.stop(), media.stop()]);
      await records.close();
    },
  };
}
