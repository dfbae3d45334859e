import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createAdmission } from '@/domain/access/admission';
import type { Circumstances } from '@/domain/access/refusal';
import { openCatalog } from '@/domain/catalog/catalog';
import { createDownloads } from '@/domain/downloads/downloads';
import { createProfiles } from '@/domain/family/profiles';
import { createBookkeeper } from '@/domain/listening/bookkeeper';
import { createHistory } from '@/domain/listening/history';
import { createLearning } from '@/domain/listening/learning';
import { createDailyLimit } from '@/domain/listening/limit';
import { createMeter } from '@/domain/listening/meter';
import { createProgress } from '@/domain/listening/progress';
import { openMedia } from '@/domain/media/media';
import { createPictureRetries } from '@/domain/media/picture-retries';
import { createSupply } from '@/domain/media/supply';
import { createTranscriptLoader } from '@/domain/media/transcripts';
import { createGate } from '@/domain/pin/gate';
import { isRunning } from '@/domain/playback/playback';
import { createPlayer } from '@/domain/playback/player';
import { createPremium } from '@/domain/premium/premium';
import { createStoreVisits } from '@/domain/premium/store-visits';
import { createPreview } from '@/domain/preview/preview';
import { SECOND } from '@/lib/numbers';
import { derive } from '@/lib/watchable';
import type { Services } from '@/services/services';
import { openRecords } from '@/storage/records';
import { createBedtime } from './bedtime';
import { finishInterruptedErasure } from './erase';
import { createFinding } from './finding';
import { startKeeping } from './keeping';
import { watchListener } from './listener';
import { createScreens } from './screens';

export type App = Awaited<ReturnType<typeof openApp>>;

/** Decides which routes exist. */
export type Stage = 'welcome' | 'first-child' | 'choosing' | 'listening' | 'goodnight';

/** Builds every store from the services. It reads the device, and waits for no network. */
export async function openApp(services: Services) {
  const { clock, lifecycle, network, purchases } = services;
  await finishInterruptedErasure(services);
  const [records, media] = await Promise.all([openRecords(services), openMedia(services)]);
  const [gate, catalog] = await Promise.all([
    createGate(services, records),
    openCatalog(services, records),
  ]);

  const now = createStore(() => clock.now());
  const profiles = createProfiles(services, records);
  const progress = createProgress(services, records);
  const history = createHistory(services, records);
  const meter = createMeter(services, history);
  const premium = createPremium(services, records, now);
  const hasPremium = premium.isActive;
  const downloads = createDownloads(services, records, { catalog, media, premium: hasPremium });
  const { library } = downloads;
  for (const { id } of profiles.all.getState()) {
    progress.recover(id);
    void history.recover(id);
  }
  const limit = createDailyLimit(clock, records, { children: profiles.all, history, meter, now });
  const circumstances = derive(
    [hasPremium, catalog.online, limit.reached, profiles.active, media.held],
    (): Circumstances => ({
      hasPremium: hasPremium.getState(),
      isOnline: catalog.online.getState(),
      isAtLimit: limit.reached.getState().some((id) => id === profiles.active.getState()?.id),
      held: media.held.getState(),
    }),
    shallow,
  );
  const player = createPlayer(services, records, {
    listener: watchListener(clock, profiles, library),
    admission: createAdmission(circumstances, limit.recheck),
    supply: createSupply(catalog, media),
    books: createBookkeeper(meter, progress),
  });

  const preview = createPreview(services, { circumstances, gate, media, player });
  const pictureRetries = createPictureRetries(clock, catalog);
  const learning = createLearning(services, records);
  const finding = createFinding(records, {
    circumstances,
    library,
    now,
    player,
    profiles,
    progress,
  });
  const bedtime = createBedtime(clock, records, {
    circumstances,
    favouritesOf: finding.favourites.of,
    gate,
    learning,
    libraryOf: finding.hiding.libraryOf,
    limit,
    now,
    player,
    profiles,
    progress,
  });

  const stage = derive(
    [profiles.all, profiles.active, gate.state, player.state, circumstances],
    (): Stage => {
      if (profiles.active.getState()) {
        const isDone = circumstances.getState().isAtLimit && !isRunning(player.state.getState());
        return isDone ? 'goodnight' : 'listening';
      }
      if (profiles.all.getState().length > 0) return 'choosing';
      return gate.state.getState().hasPin ? 'first-child' : 'welcome';
    },
  );

  // What was last drawn shows for a moment on return, and that must never be the Parent Zone.
  const screens = createScreens(lifecycle, { neverHeld: gate.state });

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
      bedtime.onForeground();
      void gate.onForeground();
      void media.onForeground();
      catchUp();
    }),
    lifecycle.onBackground(() => {
      gate.onBackground();
      player.setScrubbing(false);
    }),
    now.subscribe(player.dropExpired),
    network.onChange(catchUp),
    purchases.onChange(() => void premium.recheck()),
  ];

  catchUp();
  startKeeping(downloads, player);

  return {
    bedtime,
    catalog,
    circumstances,
    contact: services.contact,
    downloads,
    finding,
    gate,
    hasPremium,
    history,
    learning,
    library,
    limit,
    loadTranscript: createTranscriptLoader(clock, media),
    locale: services.locale,
    media,
    now,
    pictureRetries,
    player,
    premium,
    preview,
    profiles,
    progress,
    screens,
    stage,
    storeVisits: createStoreVisits(premium, gate.holdOpenDuring),
    storageHealth: records.health,
    losses: records.losses,
    dismissLosses: records.dismissLosses,

    /** After this, nothing of this app writes to the device. */
    async close() {
      for (const stop of [...subscriptions, stopTicking, gate.stop, screens.stop]) stop();
      pictureRetries.stop();
      player.close();
      preview.close();
      await Promise.all([catalog.close(), downloads.stop(), media.stop()]);
      await records.close();
    },
  };
}
