import { type Step, stepOf } from '@/domain/playlist/playlist';
import type { Services } from '@/services/services';
import { createAmbience } from './ambience';
import { createMixer } from './mix';
import { currentTrack, hasNextStep, isRunning, type Playback } from './playback';
import type { Ports } from './ports';
import type { SleepTimer } from './sleep-timer';

/** Makes the two channels' volumes, and the ambience, follow the state of playback. */
export function createSpeakers({ audio, clock }: Services, ports: Ports) {
  const ambience = createAmbience(audio.ambience, clock, ports.supply);
  const mix = createMixer();

  function ambienceTrack() {
    const track = ports.listener.getState()?.ambience;
    return track && !ports.admission.toAccompany(track) ? track : null;
  }

  /**
   * The ambience as a step of its own, for a story that ends with time left on the timer. It moves
   * to the main channel, which the lock screen controls and the meter counts.
   */
  function afterglow(playback: Playback, { leftMs }: SleepTimer): Step | null {
    const isLastChapter = currentTrack(playback)?.type === 'chapter' && !hasNextStep(playback);
    const track = isLastChapter && leftMs ? ambienceTrack() : null;
    return track && stepOf(track, { level: 'quiet' });
  }

  return {
    afterglow,
    stop: ambience.stop,

    follow(playback: Playback, timer: SleepTimer, isMuted: boolean) {
      const track = currentTrack(playback);
      const isChapter = track?.type === 'chapter';
      const goesOn = hasNextStep(playback) || afterglow(playback, timer) !== null;
      const isLastWord = isChapter && (timer.choice === 'chapter' || !goesOn);
      const volume = mix({ playback, timer, listener: ports.listener.getState(), isLastWord });
      audio.main.setVolume(isMuted ? 0 : volume.main);

      const under = isRunning(playback) ? ambienceTrack() : null;
      const isWaiting = playback.phase === 'loading';
      const isHandingOver = isWaiting && track?.id === under?.id;
      ambience.follow(isChapter || isHandingOver ? under : null, volume.ambience, isWaiting);
    },
  };
}
