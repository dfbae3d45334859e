import { shallow } from 'zustand/vanilla/shallow';
import { type Playlist, type Step, withStep } from '@/domain/playlist/playlist';
import { currentStep, isRunning, type Playback } from './playback';

const isSameItem = (a: Step, b: Step) => a.track.type === b.track.type && a.track.id === b.track.id;

const isLoop = (step: Step | undefined) => step?.track.durationMs === null;

/**
 * The playlist that is under way, with the wanted track in its current step. Null unless that step
 * is the same item, and there is more to the playlist than was asked for.
 */
export function joined(playback: Playback, wanted: Playlist, index: number): Playlist | null {
  const { playlist, phase } = playback;
  const [current, step] = [currentStep(playback), wanted.steps[index]];
  if (!playlist || !current || !step || phase === 'ended' || !isSameItem(current, step))
    return null;
  // A story that is picked after a pause is meant by itself.
  if (step.track.type === 'chapter' && !isRunning(playback)) return null;
  const isAskedFor = (own: Step) => wanted.steps.some((other) => isSameItem(own, other));
  if (playlist.steps.every(isAskedFor)) return null;
  return shallow(current.track.source, step.track.source)
    ? playlist
    : withStep(playlist, playback.index, { track: step.track });
}

/** A loop that takes another's place comes no louder. */
export function atSameLevel(playback: Playback, wanted: Playlist, index: number): Playlist {
  const current = currentStep(playback);
  return current && isLoop(current) && isLoop(wanted.steps[index])
    ? withStep(wanted, index, { level: current.level })
    : wanted;
}
