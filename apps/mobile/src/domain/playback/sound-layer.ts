import { soundscapeTrack } from '@/domain/playlist/track';
import { SECOND } from '@/lib/numbers';
import { type Channel, STATUS_INTERVAL_MS } from '@/services/audio';
import type { Admission, Surroundings } from './admission';

/** Enough to bridge two chapters. Longer, and it would sound outside the timer and the limit. */
const MOST_ALONE_MS = 2 * SECOND;

/** The soundscape under a story. It has no will of its own: it follows the main channel. */
export function createSoundLayer(
  channel: Channel,
  { library, media }: Surroundings,
  admission: Admission,
) {
  let loadedUri: string | null = null;
  let isWanted = false;
  let hasFailed = false;
  /** Null while the story sounds too. */
  let aloneMs: number | null = null;

  const stop = channel.onStatus(({ activity }) => {
    if (activity === 'failed') hasFailed = true;
    if (activity === 'sounding' && aloneMs !== null) {
      aloneMs += STATUS_INTERVAL_MS;
      if (aloneMs >= MOST_ALONE_MS) isWanted = false;
    }
    // After a call the system resumes both players by itself.
    if (activity === 'sounding' && !isWanted) channel.pause();
  });

  return {
    stop,

    /** Null is silence. */
    follow(soundscapeId: string | null, volume: number, isStoryWaiting: boolean) {
      const soundscape = library.getState().soundscapes.find(({ id }) => id === soundscapeId);
      const wasWanted = isWanted;
      aloneMs = isStoryWaiting ? (aloneMs ?? 0) : null;
      isWanted =
        (wasWanted || !isStoryWaiting) &&
        soundscape !== undefined &&
        !admission.toLayer(soundscapeTrack(soundscape));
      channel.setVolume(isWanted ? volume : 0);
      if (!soundscape || !isWanted) {
        if (wasWanted) channel.pause();
        return;
      }
      // The address changes once, when the cached copy arrives: loops play best from a file.
      const uri = media.uri(soundscape.loopPath);
      if (wasWanted && uri === loadedUri) return;
      if (uri !== loadedUri || hasFailed) channel.load(uri, true);
      loadedUri = uri;
      hasFailed = false;
      channel.play();
      media.keep(soundscape.loopPath);
    },
  };
}
