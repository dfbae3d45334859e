import type { Track } from '@/domain/playlist/track';
import type { Meter } from './meter';
import { isHeardOut, resumePosition } from './place';
import type { Progress } from './progress';

/** Writes down what was heard: the child's time, and their place in the chapter. */
export function createBookkeeper(meter: Meter, progress: Progress) {
  let page: { profileId: string; track: Track } | null = null;
  /** Null until the child has heard or sought something, so a loading player's 0 is never saved. */
  let unsavedPositionMs: number | null = null;
  /** True from a chapter's completion for as long as its closing seconds play. */
  let isFinishNoted = false;

  function savePlace(isFinish = false) {
    if (page?.track.type === 'chapter' && unsavedPositionMs !== null) {
      progress.save(page.profileId, page.track.id, unsavedPositionMs, isFinish);
    }
    unsavedPositionMs = null;
  }

  function settle() {
    savePlace();
    meter.book();
  }

  return {
    settle,
    savePlace: () => savePlace(),

    savedPosition: (profileId: string, track: Track) =>
      track.type === 'chapter'
        ? resumePosition(track.chapter, progress.places(profileId).getState()[track.id])
        : 0,

    begin(profileId: string, track: Track) {
      settle();
      page = { profileId, track };
      isFinishNoted = false;
    },

    heard(positionMs: number, heardMs: number) {
      if (!page) return;
      const { profileId, track } = page;
      meter.count(profileId, { itemId: track.id, itemType: track.type }, heardMs);
      unsavedPositionMs = positionMs;
      const isClosing = track.type === 'chapter' && isHeardOut(track.chapter, positionMs);
      if (isClosing && !isFinishNoted) savePlace(true);
      isFinishNoted = isClosing;
    },

    checkpoint() {
      if (page?.track.type === 'chapter' && unsavedPositionMs !== null) {
        progress.checkpoint(page.profileId, page.track.id, unsavedPositionMs);
      }
      meter.checkpoint();
    },

    sought(positionMs: number) {
      unsavedPositionMs = positionMs;
      savePlace();
    },

    ended() {
      unsavedPositionMs = 0;
      savePlace(!isFinishNoted);
      meter.book();
    },
  };
}
