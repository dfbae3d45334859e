import type { Playlist, Step } from '@/domain/playlist/playlist';
import type { PassedOver, Playback, Problem } from './playback';

/**
 * The step to go on with when this one can't play. Null when there is nothing to give way to, so
 * that it stops and says why.
 */
export function wayPast(
  { steps }: Playlist,
  index: number,
  willDo: (step: Step) => boolean = () => true,
): number | null {
  for (let next = index + 1; steps[next - 1]?.ifRefused === 'skip'; next++) {
    const step = steps[next];
    const isMidPart = step?.part !== undefined && step.part === steps[next - 1]?.part;
    if (step && !isMidPart && willDo(step)) return next;
  }
  return null;
}

/** Notes every step from the current one up to `next`. */
export function passingOver(playback: Playback, next: number, reason: Problem) {
  const { playlist, index, positionMs, passedOver } = playback;
  const passed = (playlist?.steps.slice(index, next) ?? []).map(
    (step, at): PassedOver => ({ step, reason, positionMs: at === 0 ? positionMs : 0 }),
  );
  return { passedOver: [...passedOver, ...passed] };
}

/** The story that had to be left out for want of the host. */
export const missedStory = ({ passedOver }: Playback) =>
  passedOver.find(({ step, reason }) => step.track.type === 'chapter' && reason === 'offline');
