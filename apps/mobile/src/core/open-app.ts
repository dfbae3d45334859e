import { createStore } from 'zustand/vanilla';
import { createAdmission } from '@/domain/access/admission';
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
import { createPlayer } from '@/domain/playback/player';
import { createPremium } from '@/domain/premium/premium';
import { createStoreVisits } from '@/domain/premium/store-visits';
import { createPreview } from '@/domain/preview/preview';
import { createCarrier } from '@/domain/readying/carrier';
import { openShelf } from '@/domain/voices/shelf';
import { createVoices } from '@/domain/voices/voices';
import { watchVoicedLibrary } from '@/domain/voices/with-voices';
import { SECOND } from '@/lib/numbers';
import type { Services } from '@/services/services';
import { openRecords } from '@/storage/records';
import { createBedtime } from './bedtime';
import { watchCircumstances } from './circumstances';
import { finishInterruptedErasure } from './erase';
import { createFinding } from './finding';
import { startKeeping } from './keeping';
import { watchListener } from './listener';
import { createReadying } from './readying';
import { createScreens } from './screens';
import { watchStage } from './stage';

export type App = Awaited<ReturnType<typeof openApp>>;

/** Builds every store from the services. It reads the device, and waits for no network. */
export async function openApp(services: Services) {
  const { clock, lifecycle, network, purchases } = services;
  await finishInterruptedErasure(services);
  const [records, media] = await Promise.all([openRecords(services), openMedia(services)]);
  const [gate, catalog, shelf] = await Promise.all([
    createGate(services, records),
    openCatalog(services, records),
    openShelf(services, records),
  ]);

  const now = createStore(() => clock.now());
  const profiles = createProfiles(services, records, (id) =>
    shelf.remove({ kind: 'goodnight', id }),
  );
  const progress = createProgress(services, records);
  const history = createHistory(services, records);
  const meter = createMeter(services, history);
  const premium = createPremium(services, records, now);
  const hasPremium = premium.isActive;
  const downloads = createDownloads(services, records, { catalog, media, premium: hasPremium });
  const library = watchVoicedLibrary(downloads.library, shelf);
  for (const { id } of profiles.all.getState()) {
    progress.recover(id);
    void history.recover(id);
  }
  const limit = createDailyLimit(clock, records, { children: profiles.all, history, meter, now });
  const circumstances = watchCircumstances({ catalog, hasPremium, limit, media, profiles });
  const listener = watchListener(clock, profiles, library);
  const carrier = createCarrier(media, catalog.online);
  const player = createPlayer(services, records, {
    listener,
    admission: createAdmission({
      circumstances,
      catchUp: limit.recheck,
      isCarried: carrier.carries,
    }),
    supply: createSupply(catalog, media),
    books: createBookkeeper(meter, progress),
  });
  carrier.follow(player.state);

  const preview = createPreview(services, { circumstances, gate, media, player });
  const pictureRetries = createPictureRetries(clock, catalog);
  const learning = createLearning(services, records);
  const parts = {
    circumstances,
    gate,
    learning,
    library,
    limit,
    media,
    now,
    player,
    profiles,
    progress,
  };
  const finding = createFinding(records, parts);
  const bedtime = createBedtime(clock, records, {
    ...parts,
    favouritesOf: finding.favourites.of,
    libraryOf: finding.hiding.libraryOf,
  });
  const voices = createVoices(services, records, { ...parts, shelf });
  const stage = watchStage(parts);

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
  const readying = createReadying(services, {
    ...parts,
    bedtime,
    finding,
    listener,
    playback: player.state,
  });

  return {
    ...parts,
    bedtime,
    carrier,
    catalog,
    contact: services.contact,
    downloads,
    finding,
    hasPremium,
    history,
    loadTranscript: createTranscriptLoader(clock, media),
    locale: services.locale,
    pictureRetries,
    premium,
    preview,
    readying,
    screens,
    stage,
    storeVisits: createStoreVisits(premium, gate.holdOpenDuring),
    voices,
    storageHealth: records.health,
    losses: records.losses,
    dismissLosses: records.dismissLosses,

    /** After this, nothing of this app writes to the device. */
    async close() {
      await voices.close();
      for (const stop of [...subscriptions, stopTicking, gate.stop, screens.stop]) stop();
      pictureRetries.stop();
      player.close();
      preview.close();
      await Promise.all([catalog.close(), downloads.stop(), readying.stop(), media.stop()]);
      await records.close();
    },
  };
}
