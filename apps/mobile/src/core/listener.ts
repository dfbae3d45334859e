import type { Library } from '@/domain/catalog/library';
import { isPastBedtime } from '@/domain/family/bedtime';
import type { Profiles } from '@/domain/family/profiles';
import type { Listener } from '@/domain/playback/ports';
import { soundscapeTrack } from '@/domain/playlist/track';
import { derive, type Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';

/** The active child, as playback sees them. */
export function watchListener(clock: Clock, profiles: Profiles, library: Watchable<Library>) {
  const { active, activePreferences } = profiles;
  return derive([active, activePreferences, library], (): Listener | null => {
    const child = active.getState();
    if (!child) return null;
    const { ambienceId, ambienceVolume, soundscapeVolume } = activePreferences.getState();
    const ambience = library.getState().soundscapes.find(({ id }) => id === ambienceId);
    return {
      id: child.id,
      ambience: ambience ? soundscapeTrack(ambience) : null,
      loopVolumes: { full: soundscapeVolume, quiet: ambienceVolume, faint: ambienceVolume / 2 },
      isPastBedtime: () => isPastBedtime(child.bedtime, clock.now()),
    };
  });
}
