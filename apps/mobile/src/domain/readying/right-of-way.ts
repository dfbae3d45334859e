import type { Media } from '@/domain/media/media';
import { currentTrack, isRunning, type Playback } from '@/domain/playback/playback';
import type { Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';
import { createSetbacks } from './setbacks';

const LOOK_AGAIN_MS = 100;

/** Streams and screens have the line first. Gives a function that says how long to keep off it. */
export function watchRightOfWay(clock: Clock, media: Media, playback: Watchable<Playback>) {
  const stalls = createSetbacks(clock);
  let sounding: string | null = null;

  function streamOf(state: Playback): string | null {
    const source = isRunning(state) && currentTrack(state)?.source;
    return source && 'host' in source && !media.isAtHand(source) ? source.host : null;
  }

  // A line that only just carries the stream is left to it for longer each time.
  playback.subscribe((now, before) => {
    if (now.phase === before.phase) return;
    const stream = streamOf(now);
    if (stream && stream === sounding) stalls.note(stream);
    sounding = now.phase === 'playing' ? stream : null;
  });

  return (): number => {
    const stream = streamOf(playback.getState());
    const isStreamLoading = stream !== null && playback.getState().phase === 'loading';
    if (isStreamLoading || media.traffic.isBusy()) return LOOK_AGAIN_MS;
    return stream ? stalls.waitMs(stream) : 0;
  };
}
