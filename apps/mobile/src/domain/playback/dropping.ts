import { type Step, withStep } from '@/domain/playlist/playlist';
import { MINUTE } from '@/lib/numbers';
import { currentStep, type Playback } from './playback';

/** Where playback stands once these steps are gone. Null if the current step is one of them. */
export function withoutSteps(playback: Playback, isGone: (step: Step) => boolean) {
  const { playlist, stepLeftMs } = playback;
  const current = currentStep(playback);
  if (!playlist || !current || isGone(current) || playback.phase === 'ended') return null;
  const steps = playlist.steps.filter((step) => !isGone(step));
  const index = steps.indexOf(current);
  const replayed = playlist.steps[playlist.replayFrom ?? -1];
  const replayFrom = replayed && !isGone(replayed) ? steps.indexOf(replayed) : undefined;
  const until = stepLeftMs === null ? current.until : { minutes: stepLeftMs / MINUTE };
  return { playlist: withStep({ ...playlist, steps, replayFrom }, index, { until }), index };
}
