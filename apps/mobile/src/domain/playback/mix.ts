import type { Preferences } from '@/domain/family/preferences';
import { LIMIT_FADE_MS } from '@/domain/listening/limit';
import { currentTrack, loopVolumeOf, nextTrack, type Playback } from './playback';
import { fadeLevel, type SleepTimer } from './sleep-timer';

const FULL = { main: 1, layer: 1 };

/** Each volume is one product: the layer's own × the timer's fade × the limit's fade. */
export function createMixer() {
  /** Whatever else changes during a fade, nothing gets louder. */
  let ceiling = FULL;

  return function mix(playback: Playback, timer: SleepTimer, preferences: Preferences) {
    const fades = fadeLevel(timer.leftMs) * fadeLevel(playback.limitFadeLeftMs, LIMIT_FADE_MS);
    if (fades === 1) ceiling = FULL;
    const track = currentTrack(playback);
    if (!track || playback.isHushed) return { main: 0, layer: 0 };

    // The closing words stay audible, and the soundscape slips away under them.
    const isLastWord = timer.choice === 'chapter' || !nextTrack(playback);
    const closing = isLastWord ? fadeLevel((track.durationMs ?? 0) - playback.positionMs) : 1;
    const own = track.type === 'soundscape' ? preferences[loopVolumeOf(playback)] : 1;
    const volume = {
      main: Math.min(ceiling.main, fades * own),
      layer: Math.min(ceiling.layer, fades * closing * preferences.layerVolume),
    };
    if (fades < 1) ceiling = volume;
    return volume;
  };
}
