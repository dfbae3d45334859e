import { createStore } from 'zustand/vanilla';
import type { Refusal } from '@/domain/access/refusal';
import { isPastBedtime, nightOf } from '@/domain/family/bedtime';
import type { Profile } from '@/domain/family/profile';
import { isRunning } from '@/domain/playback/playback';
import type { Player } from '@/domain/playback/player';
import { type Step, stepOf } from '@/domain/playlist/playlist';
import { duaTrack, soundscapeTrack } from '@/domain/playlist/track';
import { HOUR } from '@/lib/numbers';
import { derive, follow, type Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';
import type { Lights } from './lights';
import type { NightLog, NightLogs } from './night-log';
import { nightPlaylist } from './plan';
import { ownSoundscape, playableDuas, type Situation, type Situations } from './situation';

const SOUNDSCAPE_MINUTES = 15;
const SHARE_OF_LIMIT = 1 / 6;
const LONGEST_DUA_SEC = 30;

/** A short du'a and the child's soundscape. They come out of a day that has barely begun. */
export function backToSleepSteps({ dailyLimitMin }: Profile, situation: Situation): Step[] {
  const dua = [...playableDuas(situation, 'night'), ...playableDuas(situation, 'evening')].find(
    ({ durationSec }) => durationSec <= LONGEST_DUA_SEC,
  );
  const soundscape = ownSoundscape(situation);
  const share = (dailyLimitMin ?? Number.POSITIVE_INFINITY) * SHARE_OF_LIMIT;
  const minutes = Math.min(SOUNDSCAPE_MINUTES, share - (dua?.durationSec ?? 0) / 60);
  const policy = { from: 'start', ifRefused: 'skip', level: 'faint' } as const;
  return [
    dua && stepOf(duaTrack(dua), policy),
    soundscape && stepOf(soundscapeTrack(soundscape), { ...policy, until: { minutes } }),
  ].filter((step) => step !== undefined);
}

interface Parts {
  active: Watchable<Profile | null>;
  now: Watchable<number>;
  logs: NightLogs;
  situations: Situations;
  player: Player;
  lights: Lights;
}

/** For a child who wakes in the night. */
export function createNightWaking(clock: Clock, parts: Parts) {
  const { active, now, logs, situations, player, lights } = parts;
  const log = follow<Profile | null, NightLog | null>(
    active,
    (child) => child && logs(child.id),
    null,
  );
  /** When someone asked for the rest of Home. */
  const dismissedAt = createStore<number | null>(() => null);
  const isBackToSleep = () => player.state.getState().playlist?.origin === 'back-to-sleep';

  const isStillNight = derive([active, log, now, player.state, lights.areOut, dismissedAt], () => {
    const [child, latest, time] = [active.getState(), log.getState(), clock.now()];
    if (!child || !latest?.heardAt || !isPastBedtime(child.bedtime, time)) return false;
    const isQuiet = !isRunning(player.state.getState()) && time - latest.heardAt >= HOUR;
    const isDismissed = time - (dismissedAt.getState() ?? 0) < HOUR;
    const isAsleep = lights.areOut.getState() || (!isDismissed && (isQuiet || isBackToSleep()));
    return isAsleep && latest.night === nightOf(time);
  });

  return {
    /** Whether Home is dim, with one button. */
    isStillNight,
    reset: () => dismissedAt.setState(null, true),

    dismiss() {
      dismissedAt.setState(clock.now(), true);
      lights.wake();
    },

    backToSleep(child: Profile): Refusal | null {
      const steps = backToSleepSteps(child, situations(child.id).getState());
      if (steps.length === 0) return 'offline';
      const isPlaying = isBackToSleep() && isRunning(player.state.getState());
      const playlist = nightPlaylist('back-to-sleep', steps, clock.now());
      const refusal = isPlaying ? null : player.play(playlist);
      if (!refusal) lights.putOut();
      return refusal;
    },
  };
}
