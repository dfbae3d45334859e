import type { Track } from '@/domain/playlist/track';
import type { AudioOutput } from '@/services/audio';
import type { Ports } from './ports';

export function createLockScreen(audio: AudioOutput, supply: Ports['supply']) {
  let shown: { track: Track; artworkUrl: string | undefined } | null = null;

  /** Only ever a file: iOS asks five times a second for a cover that it can't load. */
  function coverOf({ picturePath }: Track) {
    const source = { host: picturePath };
    return supply.isAtHand(source) ? supply.locate(source) : undefined;
  }

  function show(track: Track | null) {
    shown = track && { track, artworkUrl: coverOf(track) };
    audio.showOnLockScreen(
      track && { title: track.title, artist: track.subtitle, artworkUrl: shown?.artworkUrl },
    );
  }

  return {
    show,

    /** For once the sound has begun, which on a slow line the cover would hold up. */
    addCover() {
      if (shown) supply.keepPicture(shown.track.picturePath);
    },

    /** For when files have come or gone. */
    refresh() {
      if (shown && coverOf(shown.track) !== shown.artworkUrl) show(shown.track);
    },
  };
}
