import type { Refusal } from '@/domain/access/refusal';
import type { Track } from '@/domain/playlist/track';

export type Problem = Exclude<Refusal, 'limit'> | 'unplayable';

export interface Playback {
  queue: Track[];
  index: number;
  isWindDown: boolean;
  phase: 'loading' | 'playing' | 'paused' | 'ended';
  positionMs: number;
  problem: Problem | null;
  /** Null while the child is within their daily limit. */
  limitFadeLeftMs: number | null;
  /** Holds the volume at 0 from the end of a sleep fade until the pause is confirmed. */
  isHushed: boolean;
}

export const silence: Playback = {
  queue: [],
  index: 0,
  isWindDown: false,
  phase: 'paused',
  positionMs: 0,
  problem: null,
  limitFadeLeftMs: null,
  isHushed: false,
};

export const currentTrack = ({ queue, index }: Playback): Track | undefined => queue[index];

export const nextTrack = ({ queue, index }: Playback): Track | undefined => queue[index + 1];

/** Sounding, or about to. */
export const isRunning = ({ phase }: Playback) => phase === 'playing' || phase === 'loading';

/** A wind-down passes over a part that can't play, where a story stops. */
export const canPassOver = ({ isWindDown, queue }: Playback, index: number) =>
  isWindDown && index + 1 < queue.length;

/** After a wind-down's story, the soundscape stays as quiet as it is under one. */
export const loopVolumeOf = ({ isWindDown }: Playback) =>
  isWindDown ? 'layerVolume' : 'soundscapeVolume';
