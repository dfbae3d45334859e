import { LIMIT_FADE_MS } from '@/features/listening/limit';
import type { Preferences } from '@/features/profiles/preferences';
import { currentTrack, nextTrack, type Playback } from './playback';
import { fadeLevel, type SleepTimer } from './sleep-timer';

/** Each volume is one product: the layer's own × the timer's fade × the limit's fade. */
export function mix(playback: Playback, timer: SleepTimer, preferences: Preferences) {
  const track = currentTrack(playback);
  if (!track || playback.isHushed) return { main: 0, layer: 0 };
  const fades = fadeLevel(timer.leftMs) * fadeLevel(playback.limitFadeLeftMs, LIMIT_FADE_MS);
  // The closing words stay audible, and the soundscape slips away under them.
  const isLastWord = timer.choice === 'chapter' || !nextTrack(playback);
  const closing = isLastWord ? fadeLevel((track.durationMs ?? 0) - playback.positionMs) : 1;
  return {
    main: fades * (track.type === 'soundscape' ? preferences.soundscapeVolume : 1),
    layer: fades * closing * preferences.layerVolume,
  };
}
