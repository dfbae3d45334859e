import type { Meter } from '@/domain/listening/meter';
import { COMPLETE_AT, fractionOf } from '@/domain/listening/place';
import type { Progress } from '@/domain/listening/progress';
import type { Track } from '@/domain/playlist/track';
import { SECOND } from '@/lib/numbers';
import type { TimerKeeper } from './timer-keeper';

/** Sessions are kept in whole seconds, so this is what keeps a kill from costing more than 10. */
const SAVE_EVERY_MS = 9 * SECOND;

/** Writes down what was heard: the child's time, their place in the chapter, and the timer. */
export function createBookkeeper(meter: Meter, progress: Progress, timer: TimerKeeper) {
  let page: { profileId: string; track: Track; isComplete: boolean } | null = null;
  /** Null until the child has heard or sought something, so a loading player's 0 is never saved. */
  let unsavedPositionMs: number | null = null;
  let unsavedMs = 0;

  function savePlace() {
    if (page?.track.type === 'chapter' && unsavedPositionMs !== null) {
      progress.save(page.profileId, page.track.id, unsavedPositionMs, page.isComplete);
    }
    unsavedPositionMs = null;
  }

  function settle() {
    unsavedMs = 0;
    savePlace();
    meter.book();
  }

  return {
    savePlace,
    settle,

    begin(profileId: string, track: Track) {
      settle();
      page = { profileId, track, isComplete: false };
    },

    heard(positionMs: number, heardMs: number) {
      if (!page) return;
      const { profileId, track } = page;
      meter.count(profileId, { itemId: track.id, itemType: track.type }, heardMs);
      unsavedPositionMs = positionMs;
      unsavedMs += heardMs;
      const isChapter = track.type === 'chapter';
      if (isChapter && !page.isComplete && fractionOf(track.chapter, positionMs) >= COMPLETE_AT) {
        page.isComplete = true;
        savePlace();
      }
      if (unsavedMs < SAVE_EVERY_MS) return;
      unsavedMs = 0;
      if (isChapter) progress.checkpoint(profileId, track.id, positionMs);
      meter.checkpoint();
      timer.save();
    },

    sought(positionMs: number) {
      unsavedPositionMs = positionMs;
      savePlace();
    },

    ended() {
      if (page) page.isComplete = true;
      unsavedPositionMs = 0;
      settle();
    },
  };
}
