import type { AudioLibrary } from '@/services/audio';
import { type Clock, deviceClock } from '@/services/clock';
import type { Switchboard } from '../switches';

export function adjustableClock(switches: Switchboard): Clock {
  let anchor = { real: deviceClock.monotonic(), shown: 0 };
  const at = (speed: number) => anchor.shown + (deviceClock.monotonic() - anchor.real) * speed;
  switches.subscribe((_, before) => {
    anchor = { shown: at(before.speed), real: deviceClock.monotonic() };
  });
  return {
    ...deviceClock,
    now: () => deviceClock.now() + switches.getState().clockOffsetMs,
    monotonic: () => at(switches.getState().speed),
  };
}

/** Real players that keep pace with the faster clock, since only sound that played is counted. */
export function adjustableAudio(library: AudioLibrary, switches: Switchboard): AudioLibrary {
  return {
    ...library,
    createAudioPlayer(...settings) {
      const player = library.createAudioPlayer(...settings);
      const keepPace = () => {
        const { speed } = switches.getState();
        if (player.playing && player.playbackRate !== speed) player.setPlaybackRate(speed);
      };
      player.addListener('playbackStatusUpdate', keepPace);
      switches.subscribe(keepPace);
      return player;
    },
  };
}
