import type { Source } from '@/domain/media/media';
import type { Track } from '@/domain/playlist/track';
import type { Watchable } from '@/lib/watchable';
import { type Circumstances, type Refusal, refusalOf } from './refusal';

interface Sources {
  circumstances: Watchable<Circumstances>;
  /** Brings the circumstances up to date. */
  catchUp(): void;
  /** Whether readied audio takes the playlist that is under way through this without the host. */
  isCarried(source: Source): boolean;
}

/** Puts the access rule to playback's questions. */
export function createAdmission({ circumstances, catchUp, isCarried }: Sources) {
  function ask(track: Track, overlooking?: Partial<Circumstances>) {
    catchUp();
    return refusalOf({ ...circumstances.getState(), ...overlooking }, track, track.source);
  }

  return {
    toStart: (track: Track) => ask(track),
    toReach: (track: Track) => ask(track, isCarried(track.source) ? { isOnline: true } : {}),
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
