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
      const setRate = player.setPlaybackRate.bind(player);
      let ownRate = 1;
      const pace = () => ownRate * switches.getState().speed;
      const keepPace = () => {
        if (player.playing && player.playbackRate !== pace()) setRate(pace());
      };
      player.setPlaybackRate = (rate, quality) => {
        ownRate = rate;
        setRate(pace(), quality);
      };
      player.addListener('playbackStatusUpdate', keepPace);
      switches.subscribe(keepPace);
      return player;
    },
  };
}
