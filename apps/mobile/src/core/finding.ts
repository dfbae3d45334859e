import type { Circumstances } from '@/domain/access/refusal';
import { buildLibrary, type Library } from '@/domain/catalog/library';
import { layerOf } from '@/domain/family/profile';
import type { Profiles } from '@/domain/family/profiles';
import { createArrivals } from '@/domain/finding/arrivals';
import { createFavourites } from '@/domain/finding/favourites';
import { createHiding } from '@/domain/finding/hiding';
import { arrangeShelves } from '@/domain/finding/shelves';
import type { Progress } from '@/domain/listening/progress';
import { currentTrack } from '@/domain/playback/playback';
import type { Player } from '@/domain/playback/player';
import { dayOf } from '@/lib/calendar';
import { remembered } from '@/lib/remembered';
import { derive, follow, type Watchable } from '@/lib/watchable';
import type { Records } from '@/storage/records';

interface Sources {
  circumstances: Watchable<Circumstances>;
  library: Watchable<Library>;
  now: Watchable<number>;
  player: Player;
  profiles: Profiles;
  progress: Progress;
}

export type Finding = ReturnType<typeof createFinding>;

/** Puts together what each child is shown of the library, and in what order. */
export function createFinding(records: Records, sources: Sources) {
  const { circumstances, library, now, player, profiles, progress } = sources;
  const today = derive([now], () => dayOf(now.getState()));
  const hiding = createHiding(records, library, profiles);
  const favourites = createFavourites(records);
  const arrivals = createArrivals(records, { library, children: profiles.all, today });

  const shelves = remembered((childId: string) => {
    const own = hiding.libraryOf(childId);
    const places = progress.places(childId);
    const loved = favourites.of(childId);
    return derive([own, circumstances, places, loved, arrivals.ids, today, profiles.all], () => {
      const child = profiles.all.getState().find(({ id }) => id === childId);
      return arrangeShelves({
        library: own.getState(),
        layer: child ? layerOf(child) : 'little',
        circumstances: circumstances.getState(),
        places: places.getState(),
        favourites: loved.getState(),
        arrivals: arrivals.ids.getState(),
        today: today.getState(),
      });
    });
  });

  // A story may be hidden while it is in the player, or queued there.
  const noLibrary = buildLibrary();
  const shown = follow(profiles.active, (child) => child && hiding.libraryOf(child.id), noLibrary);
  shown.subscribe(({ storyById }) => {
    const isHidden = (id: string) => library.getState().storyById.has(id) && !storyById.has(id);
    player.dropSteps(({ track }) => track.type === 'chapter' && isHidden(track.story.id));
  });

  player.state.subscribe((playback, before) => {
    const [child, track] = [profiles.active.getState(), currentTrack(playback)];
    const hasBegun = playback.phase === 'playing' && before.phase !== 'playing';
    if (hasBegun && child && track?.type === 'chapter') arrivals.open(child.id, track.story.id);
  });

  return { arrivals, favourites, hiding, shelves };
}
