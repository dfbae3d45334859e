import { type Circumstances, refusalOf } from '@/domain/access/refusal';
import { isOnDevice } from '@/domain/media/media';
import type { Playback } from '@/domain/playback/playback';
import { tracksOf } from '@/domain/playlist/playlist';
import type { Track } from '@/domain/playlist/track';
import { isForSleep } from '@/domain/routine/plan';
import { distinctBy } from '@/lib/distinct-by';

/** One audio file that is worth fetching before it is played. */
export interface Wish {
  path: string;
  bytes?: number;
}

export const pathsOf = (tracks: Track[]) =>
  tracks.flatMap(({ source }) => ('host' in source ? source.host : []));

/** The files of these tracks, less those that the device holds or that may not play. */
export function wishesFor(tracks: Track[], circumstances: Circumstances): Wish[] {
  const wishes = tracks
    .filter((track) => !refusalOf(circumstances, track, track.source))
    .filter(({ source }) => !isOnDevice(circumstances.held, source))
    .flatMap((track) => {
      const bytes = track.type === 'chapter' ? track.chapter.bytes : undefined;
      return pathsOf([track]).map((path) => ({ path, bytes }));
    });
  return distinctBy(wishes, ({ path }) => path);
}

/**
 * What is left of a playlist, with the next step first, since a stream has a buffer. Mobile data
 * pays for all of a bedtime, and otherwise for one step ahead.
 */
export function tracksAhead({ playlist, index, phase }: Playback, isMetered: boolean): Track[] {
  const left = phase === 'ended' ? [] : tracksOf(playlist).slice(index);
  const later = isMetered && !isForSleep(playlist) ? [] : left.slice(2);
  return [...left.slice(0, 2).reverse(), ...later];
}

/** Du'as and soundscapes stay on the device from their first play. */
export function soundsToKeep(
  { playlist, index, phase }: Playback,
  ambience: Track | null,
): Track[] {
  const tracks = phase === 'playing' ? tracksOf(playlist) : [];
  const under = ambience && tracks[index]?.type === 'chapter' ? [ambience] : [];
  return [...under, ...tracks.filter(({ type }) => type !== 'chapter')];
}
