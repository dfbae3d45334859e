import type { Track } from '@/domain/playlist/track';
import type { Watchable } from '@/lib/watchable';
import { type Circumstances, type Refusal, refusalOf } from './refusal';

/** Puts the access rule to playback's questions. `catchUp` brings the circumstances up to date. */
export function createAdmission(circumstances: Watchable<Circumstances>, catchUp: () => void) {
  function ask(track: Track, overlooking?: Partial<Circumstances>) {
    catchUp();
    return refusalOf({ ...circumstances.getState(), ...overlooking }, track, track.source);
  }

  return {
    toStart: (track: Track) => ask(track),
    toRetry: (track: Track) => ask(track, { isOnline: true }),
    /** What is loaded may be buffered, and a lapse lets the current chapter finish. */
    toGoOn: (track: Track) =>
      ask(track, { isOnline: true, ...(track.type === 'chapter' && { hasPremium: true }) }),
    /** The limit reaches the ambience through the story's own fade. */
    toAccompany: (track: Track) =>
      refusalOf({ ...circumstances.getState(), isAtLimit: false }, track, track.source),

    onChange: (listener: (refusedBefore: (track: Track) => Refusal | null) => void) =>
      circumstances.subscribe((_, before) =>
        listener((track) => refusalOf(before, track, track.source)),
      ),
  };
}
