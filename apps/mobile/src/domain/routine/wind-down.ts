import type { AgeLayer } from '@fanoos/catalog';
import { type Circumstances, refusalOf } from '@/domain/access/refusal';
import type { Library } from '@/domain/catalog/library';
import { isLearned, type Learned } from '@/domain/listening/learning';
import type { Places } from '@/domain/listening/place';
import { type Playlist, stepOf } from '@/domain/playlist/playlist';
import { chapterTrack, duaTrack, soundscapeTrack, type Track } from '@/domain/playlist/track';

interface Listener {
  layer: AgeLayer;
  places: Places;
  learned: Learned;
  soundscapeId: string | null;
}

/** A sleeping du'a, a micro chapter and a soundscape, each left out if none can play. */
export function planWindDown(
  library: Library,
  { layer, places, learned, soundscapeId }: Listener,
  circumstances: Circumstances,
): Playlist {
  /** Of those that can play, the first that is preferred, or failing that the first. */
  function pick(tracks: Track[], isPreferred: (track: Track) => boolean) {
    const playable = tracks.filter((track) => !refusalOf(circumstances, track, track.source));
    return playable.find(isPreferred) ?? playable[0];
  }
  const heardAt = ({ id }: Track) => places[id]?.updatedAt ?? 0;
  const duas = library.duas.filter((dua) => dua.occasion === 'sleep').map((dua) => duaTrack(dua));
  const micros = library.stories
    .flatMap((story) => story.chapters.micro.map((chapter) => chapterTrack(story, chapter)))
    .sort((a, b) => heardAt(a) - heardAt(b));
  const steps = [
    // The same du'a comes back every night until it is learned.
    pick(duas, ({ id }) => !isLearned(learned, id)),
    pick(micros, (track) => track.type === 'chapter' && track.story.ageLayer === layer),
    pick(library.soundscapes.map(soundscapeTrack), ({ id }) => id === soundscapeId),
  ]
    .filter((track) => track !== undefined)
    .map((track) => {
      // After the story, the soundscape stays as quiet as it is under one.
      const level = track.type === 'soundscape' ? 'quiet' : 'full';
      return stepOf(track, { from: 'start', ifRefused: 'skip', level });
    });
  return { origin: 'routine', steps, timer: 30 };
}

/** "A du’a, a short story, then rain" */
export function describeWindDown({ steps }: Playlist): string {
  const parts = steps.map(
    ({ track: { type, title } }) =>
      ({ dua: 'a du’a', chapter: 'a short story', soundscape: title.toLowerCase() })[type],
  );
  const text = parts.join(', ').replace(/, (?=[^,]*$)/, ', then ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
