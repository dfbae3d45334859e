import type { AgeLayer } from '@fanoos/catalog';
import type { Library } from '@/domain/catalog/library';
import type { Places } from '@/domain/listening/place';
import { duaTrack, queueOf, soundscapeTrack, type Track } from '@/domain/playlist/track';

interface Listener {
  layer: AgeLayer;
  places: Places;
  learned: Readonly<Record<string, number>>;
  soundscapeId: string | null;
}

/** The first that is preferred, or failing that the first. */
const pick = (tracks: Track[], isPreferred: (track: Track) => boolean) =>
  tracks.find(isPreferred) ?? tracks[0];

/** A sleeping du'a, a micro chapter and a soundscape, each left out if none can play. */
export function planWindDown(
  library: Library,
  { layer, places, learned, soundscapeId }: Listener,
  canPlay: (track: Track) => boolean,
): Track[] {
  const heardAt = ({ id }: Track) => places[id]?.updatedAt ?? 0;
  const duas = library.duas.filter((dua) => dua.occasion === 'sleep').map((dua) => duaTrack(dua));
  const micros = library.stories
    .flatMap((story) => queueOf(story, 'micro'))
    .sort((a, b) => heardAt(a) - heardAt(b));
  return [
    // The same du'a comes back every night until it is learned.
    pick(duas.filter(canPlay), ({ id }) => !(id in learned)),
    pick(
      micros.filter(canPlay),
      (track) => track.type === 'chapter' && track.story.ageLayer === layer,
    ),
    pick(library.soundscapes.map(soundscapeTrack).filter(canPlay), ({ id }) => id === soundscapeId),
  ].filter((track) => track !== undefined);
}

/** "A du’a, a short story, then rain" */
export function describeWindDown(plan: Track[]): string {
  const parts = plan.map(
    ({ type, title }) =>
      ({ dua: 'a du’a', chapter: 'a short story', soundscape: title.toLowerCase() })[type],
  );
  const text = parts.join(', ').replace(/, (?=[^,]*$)/, ', then ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
