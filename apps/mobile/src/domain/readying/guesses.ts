import { createStore } from 'zustand/vanilla';
import type { Track } from '@/domain/playlist/track';
import { paced } from '@/lib/paced';
import type { Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';

/** Guessing reads the whole library, so it lets the screen be drawn first. */
const AFTER_MS = 250;

/** What a tap on Home would play. */
export interface Offers {
  routine: Track[];
  toContinue: Track | undefined;
}

/** A tap needs only its first step at once, so those come before the rest of the routine. */
const likeliestFirst = (onPage: Track | null, { routine, toContinue }: Offers) =>
  [onPage, routine[0], toContinue, ...routine.slice(1)].flatMap((track) => track ?? []);

/** What is likely to be played next. `offers` is null while no child could tap. */
export function createGuesses(clock: Clock, offers: () => Offers | null) {
  const store = createStore<Track[]>(() => []);
  const tracks: Watchable<Track[]> = store;
  let onPage: Track | null = null;

  const guess = paced(clock, AFTER_MS, () => {
    const offered = offers();
    store.setState(offered ? likeliestFirst(onPage, offered) : [], true);
  });

  return {
    tracks,
    reconsider: guess.soon,
    stop: guess.cancel,

    /** For the track that an open page's Play would start. Returns what to call on leaving. */
    expect(track: Track) {
      onPage = track;
      guess.soon();
      return () => {
        if (onPage === track) onPage = null;
        guess.soon();
      };
    },
  };
}
