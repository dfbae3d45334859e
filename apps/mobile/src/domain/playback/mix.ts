import { SECOND } from '@/lib/numbers';
import { currentStep, type Playback } from './playback';
import type { Listener } from './ports';
import { fadeLevel, type SleepTimer } from './sleep-timer';

export const LIMIT_FADE_MS = 5 * SECOND;

const FULL = { main: 1, ambience: 1 };
const VOICE_VOLUMES = { full: 1, quiet: 0.5, faint: 0.4 };

interface Scene {
  playback: Playback;
  timer: SleepTimer;
  listener: Listener | null;
  /** Whether all sound stops when this track ends. */
  isLastWord: boolean;
}

/** Each volume is one product: the step's level × the fades of the step, the timer and the limit. */
export function createMixer() {
  /** Whatever else changes during a fade, nothing gets louder. */
  let ceiling = FULL;

  return function mix({ playback, timer, listener, isLastWord }: Scene) {
    const fades =
      fadeLevel(playback.stepLeftMs) *
      fadeLevel(timer.leftMs) *
      fadeLevel(playback.limitFadeLeftMs, LIMIT_FADE_MS);
    if (fades === 1) ceiling = FULL;
    const step = currentStep(playback);
    if (!step || !listener || playback.isHushed) return { main: 0, ambience: 0 };

    const { durationMs } = step.track;
    // The closing words stay audible, and the ambience slips away under them.
    const closing = isLastWord ? fadeLevel((durationMs ?? 0) - playback.positionMs) : 1;
    const own = (durationMs === null ? listener.loopVolumes : VOICE_VOLUMES)[step.level];
    const volume = {
      main: Math.min(ceiling.main, fades * own),
      ambience: Math.min(ceiling.ambience, fades * closing * listener.loopVolumes.quiet),
    };
    if (fades < 1) ceiling = volume;
    return volume;
  };
}
