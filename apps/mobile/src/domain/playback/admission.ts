import { type Item, type Refusal, refusalOf } from '@/domain/access/refusal';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Library } from '@/domain/catalog/library';
import type { Profiles } from '@/domain/family/profiles';
import type { Meter } from '@/domain/listening/meter';
import type { Progress } from '@/domain/listening/progress';
import { folderHolding, type Media } from '@/domain/media/media';
import type { Track } from '@/domain/playlist/track';
import type { Watchable } from '@/lib/watchable';

/** The rest of the app, as the engine sees it. */
export interface Surroundings {
  catalog: Catalog;
  hasPremium: Watchable<boolean>;
  library: Watchable<Library>;
  media: Media;
  meter: Meter;
  profiles: Profiles;
  progress: Progress;
}

export type Admission = ReturnType<typeof createAdmission>;

/** Asks the access rule about a track, for the child who is listening. */
export function createAdmission({ catalog, hasPremium, media, meter, profiles }: Surroundings) {
  const itemOf = ({ isFree, audioPath }: Track): Item => ({
    isFree,
    isOnDevice: folderHolding(media.held.getState(), audioPath) !== undefined,
  });
  const isAtLimit = () => {
    const child = profiles.active.getState();
    return child !== null && meter.isAtLimit(child);
  };
  const ask = (item: Item, atLimit: boolean): Refusal | null =>
    refusalOf(item, {
      hasPremium: hasPremium.getState(),
      isOnline: catalog.online.getState(),
      isAtLimit: atLimit,
    });

  return {
    isOnDevice: (track: Track) => itemOf(track).isOnDevice,
    toStart: (track: Track) => ask(itemOf(track), isAtLimit()),
    /** What is loaded may be buffered, and a lapse lets the current chapter finish. */
    toGoOn: ({ isFree, type }: Track) =>
      ask({ isFree: isFree || type === 'chapter', isOnDevice: true }, isAtLimit()),
    /** The limit reaches the layer through the story's own fade. */
    toLayer: (track: Track) => ask(itemOf(track), false),
  };
}
