import type { DuaOccasion } from '@fanoos/catalog';
import { type Circumstances, refusalOf } from '@/domain/access/refusal';
import type { Library } from '@/domain/catalog/library';
import type { Profiles } from '@/domain/family/profiles';
import type { Learned, Learning } from '@/domain/listening/learning';
import type { Places } from '@/domain/listening/place';
import type { Progress } from '@/domain/listening/progress';
import { duaTrack, soundscapeTrack, type Track } from '@/domain/playlist/track';
import { remembered } from '@/lib/remembered';
import { derive, type Watchable } from '@/lib/watchable';

/** All that one child's night is chosen from. */
export interface Situation {
  /** Without what is hidden from them. */
  library: Library;
  favourites: string[];
  circumstances: Circumstances;
  places: Places;
  learned: Learned;
  soundscapeId: string | null;
}

export interface SituationSources {
  libraryOf: (childId: string) => Watchable<Library>;
  favouritesOf: (childId: string) => Watchable<string[]>;
  circumstances: Watchable<Circumstances>;
  profiles: Profiles;
  progress: Progress;
  learning: Learning;
}

export type Situations = (childId: string) => Watchable<Situation>;

/** The one place where bedtime learns what a child may hear. */
export function watchSituations(sources: SituationSources): Situations {
  const { libraryOf, favouritesOf, circumstances, profiles, progress, learning } = sources;

  function watch(childId: string) {
    const library = libraryOf(childId);
    const favourites = favouritesOf(childId);
    const places = progress.places(childId);
    const learned = learning.learned(childId);
    const preferences = profiles.preferences(childId);
    return derive([library, favourites, circumstances, places, learned, preferences], () => ({
      library: library.getState(),
      favourites: favourites.getState(),
      // The limit decides whether bedtime plays, not what is in it.
      circumstances: { ...circumstances.getState(), isAtLimit: false },
      places: places.getState(),
      learned: learned.getState(),
      soundscapeId: preferences.getState().soundscapeId,
    }));
  }

  return remembered(watch);
}

/** A parent may be offline while looking at what an ordinary night holds. */
export const asIfOnline = (situation: Situation): Situation => ({
  ...situation,
  circumstances: { ...situation.circumstances, isOnline: true },
});

export const refusalIn = ({ circumstances }: Situation, track: Track) =>
  refusalOf(circumstances, track, track.source);

export const playableDuas = (situation: Situation, occasion: DuaOccasion) =>
  situation.library.duas.filter(
    (dua) => dua.occasion === occasion && !refusalIn(situation, duaTrack(dua)),
  );

/** The soundscape that the child last chose, or failing that the first that can play. */
export function ownSoundscape(situation: Situation) {
  const playable = situation.library.soundscapes.filter(
    (soundscape) => !refusalIn(situation, soundscapeTrack(soundscape)),
  );
  return playable.find(({ id }) => id === situation.soundscapeId) ?? playable[0];
}
