import { createStore } from 'zustand/vanilla';
import type { Library } from '@/domain/catalog/library';
import type { Profiles } from '@/domain/family/profiles';
import type { Player } from '@/domain/playback/player';
import type { Watchable } from '@/lib/watchable';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import { createAudition } from './audition';
import { copyAll } from './copies';
import { takeFromFile } from './from-file';
import { spansBetween } from './levels';
import { createRecorder, LONGEST_TAKE_MS, type RecorderPorts } from './recorder';
import type { Recording, Subject, Take } from './recording';
import type { Shelf } from './shelf';
import { offerAt, watchHousehold } from './subjects';
import { createTape } from './tape';
import type { Trouble } from './trouble';

interface Parts extends Pick<RecorderPorts, 'gate'> {
  shelf: Shelf;
  player: Player;
  library: Watchable<Library>;
  profiles: Profiles;
}

/** All that a parent does in Family voices. */
export function createVoices(services: Services, records: Records, parts: Parts) {
  const { lifecycle, microphone, soundFiles } = services;
  const { shelf, gate, player, library, profiles } = parts;
  const household = watchHousehold(library, profiles.all, shelf.stories);
  const troubleStore = createStore<Trouble | null>(() => null);
  const trouble: Watchable<Trouble | null> = troubleStore;
  const report = (next: Trouble | null) => troubleStore.setState(next, true);
  const audition = createAudition(services, player.pause);
  const recorder = createRecorder(services, {
    tape: createTape(services, records, shelf),
    gate,
    report,
    hush() {
      audition.stop();
      player.pause();
    },
  });
  const titleOf = (kept: Recording | Take) =>
    offerAt(kept, household.getState())?.title ?? kept.title;

  // A parent who listens to a take isn't idle. A file may go on for hours.
  audition.state.subscribe((hearing) => {
    if (hearing && hearing.positionMs < LONGEST_TAKE_MS) gate.noteActivity();
  });
  shelf.recordings.subscribe((recordings) => {
    const kept = Object.values(recordings).map(({ file }) => file);
    const sources = player.state.getState().playlist?.steps.map(({ track }) => track.source);
    if (sources?.some((it) => 'device' in it && !kept.includes(it.device))) player.stop();
  });
  // The system would start the recorder again on return, behind the PIN pad.
  const stopWatching = lifecycle.onBackground(() => {
    if (audition.state.getState()) audition.stop();
    if (recorder.live.getState()) void recorder.interrupt();
  });

  function leave() {
    audition.stop();
    return recorder.interrupt();
  }

  return {
    shelf,
    recorder,
    audition,
    trouble,
    household,
    titleOf,
    /** For when the recording screen goes, whatever the reason. */
    leave,
    dismissTrouble: () => report(null),
    showSettings: () => void microphone.showSettings().catch(() => {}),

    async takeFile(subject: Subject) {
      audition.stop();
      const picked = await gate.holdOpenDuring(soundFiles.pickFile).catch(() => report('not-kept'));
      if (!picked) return;
      const take = await takeFromFile(services, audition, subject, picked);
      report(typeof take === 'string' ? take : null);
      if (typeof take !== 'string') await shelf.holdTake(take);
    },

    markLines: (take: Take, marks: number[]) =>
      shelf.holdTake({ ...take, spans: spansBetween(marks, take.durationMs) }),

    /** Resolves to whether it was saved. A take that a full disk spoiled replaces nothing. */
    async save(take: Take, speaker: string): Promise<boolean> {
      const plays = (await audition.measure(take.file)) !== null;
      const isSaved = plays && (await shelf.saveTake(take, speaker));
      report(isSaved ? null : plays ? 'not-saved' : 'unplayable');
      return isSaved;
    },

    /** Null when no folder was picked. */
    async saveCopies() {
      const folder = await gate.holdOpenDuring(soundFiles.pickFolder);
      return folder && copyAll(shelf, folder, titleOf);
    },

    close() {
      stopWatching();
      return leave();
    },
  };
}
