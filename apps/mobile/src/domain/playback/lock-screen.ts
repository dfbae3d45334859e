import type { Track } from '@/domain/playlist/track';
import type { AudioOutput } from '@/services/audio';
import type { Ports } from './ports';

const cardOf = ({ title, subtitle }: Track) => ({ title, artist: subtitle });

export function createLockScreen(audio: AudioOutput, supply: Ports['supply']) {
  let coverless: Track | null = null;
  return {
    show(track: Track) {
      coverless = track;
      audio.showOnLockScreen(cardOf(track));
    },

    /** The system fetches the cover anew, which on a slow line would hold up the first sound. */
    addCover() {
      if (!coverless) return;
      audio.showOnLockScreen({
        ...cardOf(coverless),
        artworkUrl: supply.locatePicture(coverless.picturePath),
      });
      coverless = null;
    },
  };
}
