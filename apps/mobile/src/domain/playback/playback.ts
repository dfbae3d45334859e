import type { Refusal } from '@/domain/access/refusal';
import type { Playlist, Step } from '@/domain/playlist/playlist';

/** `interrupted` is `offline` once the host is back: it can go on, and still says why it stopped. */
export type Problem = Exclude<Refusal, 'limit'> | 'unplayable' | 'interrupted';

export interface Playback {
  playlist: Playlist | null;
  index: number;
  phase: 'loading' | 'playing' | 'paused' | 'ended';
  positionMs: number;
  problem: Problem | null;
  /** Null unless the step lasts a number of minutes. */
  stepLeftMs: number | null;
  /** Null while the child is within their daily limit. */
  limitFadeLeftMs: number | null;
  /** Holds the volume at 0 from the end of a fade until the pause is confirmed. */
  isHushed: boolean;
}

export const silence: Playback = {
  playlist: null,
  index: 0,
  phase: 'paused',
  positionMs: 0,
  problem: null,
  stepLeftMs: null,
  limitFadeLeftMs: null,
  isHushed: false,
};

export const currentStep = ({ playlist, index }: Playback): Step | undefined =>
  playlist?.steps[index];

export const currentTrack = (playback: Playback) => currentStep(playback)?.track;

export const hasNextStep = ({ playlist, index }: Playback) =>
  playlist?.steps[index + 1] !== undefined;

/** Sounding, or about to. */
export const isRunning = ({ phase }: Playback) => phase === 'playing' || phase === 'loading';
