import type { Track } from '@/domain/playlist/track';
import { retryDelayMs } from '@/lib/backoff';
import { SECOND } from '@/lib/numbers';
import { type Channel, STATUS_INTERVAL_MS } from '@/services/audio';
import type { Clock } from '@/services/clock';
import type { Ports } from './ports';

/** Enough to bridge two chapters. Longer, and it would sound outside the timer and the limit. */
const MOST_ALONE_MS = 2 * SECOND;

/** The soundscape under a story. It has no will of its own: it follows the main channel. */
export function createAmbience(channel: Channel, clock: Clock, supply: Ports['supply']) {
  let loadedUri: string | null = null;
  let isWanted = false;
  let failures = 0;
  /** On the monotonic clock. Null unless the source has failed. */
  let retryAt: number | null = null;
  /** Null while the story sounds too. */
  let aloneMs: number | null = null;

  const stop = channel.onStatus(({ activity }) => {
    if (activity === 'failed') retryAt ??= clock.monotonic() + retryDelayMs(++failures);
    if (activity !== 'sounding') return;
    failures = 0;
    if (aloneMs !== null) {
      aloneMs += STATUS_INTERVAL_MS;
      if (aloneMs >= MOST_ALONE_MS) isWanted = false;
    }
    // After a call the system resumes both players by itself.
    if (!isWanted) channel.pause();
  });

  return {
    stop,

    /** Null is silence. */
    follow(track: Track | null, volume: number, isStoryWaiting: boolean) {
      const wasWanted = isWanted;
      aloneMs = isStoryWaiting ? (aloneMs ?? 0) : null;
      isWanted = track !== null && (wasWanted || !isStoryWaiting);
      channel.setVolume(isWanted ? volume : 0);
      if (!track || !isWanted) {
        if (wasWanted) channel.pause();
        return;
      }
      // The address changes once, when the cached copy arrives: loops play best from a file.
      const uri = supply.locate(track.source);
      const isRetry = retryAt !== null && (!wasWanted || clock.monotonic() >= retryAt);
      if (uri !== loadedUri || isRetry) channel.load(uri, true);
      else if (wasWanted) return;
      loadedUri = uri;
      retryAt = null;
      channel.play();
    },
  };
}
