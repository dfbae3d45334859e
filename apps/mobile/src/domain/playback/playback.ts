import type { Refusal } from '@/domain/access/refusal';
import { allottedMs, lengthMs, type Playlist, type Step } from '@/domain/playlist/playlist';
import { sum } from '@/lib/numbers';

/** `interrupted` is `offline` once the host is back: it can go on, and still says why it stopped. */
export type Problem = Exclude<Refusal, 'limit'> | 'unplayable' | 'interrupted';

export interface PassedOver {
  step: Step;
  reason: Problem;
  /** How far it had got. */
  positionMs: number;
}

export interface Playback {
  playlist: Playlist | null;
  index: number;
  phase: 'loading' | 'playing' | 'paused' | 'ended';
  positionMs: number;
  problem: Problem | null;
  /** The earlier steps that couldn't play. */
  passedOver: PassedOver[];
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
  passedOver: [],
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

/** What changes when a step becomes the current one. */
export const turnedTo = ({ passedOver }: Playback, playlist: Playlist, index: number) => ({
  playlist,
  index,
  stepLeftMs: allottedMs(playlist.steps[index]),
  passedOver: passedOver.filter(({ step }) => playlist.steps.slice(0, index).includes(step)),
});

/** The playing time until the playlist ends by itself. */
export function timeLeftMs({ playlist, index, phase, positionMs, stepLeftMs }: Playback): number {
  const [step, ...later] = playlist?.steps.slice(index) ?? [];
  if (!step || phase === 'ended') return 0;
  return (stepLeftMs ?? Math.max(0, lengthMs(step) - positionMs)) + sum(later.map(lengthMs));
}
