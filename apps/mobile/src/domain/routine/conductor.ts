import type { Refusal } from '@/domain/access/refusal';
import { nightOf } from '@/domain/family/bedtime';
import type { Profile } from '@/domain/family/profile';
import type { Profiles } from '@/domain/family/profiles';
import type { DailyLimit } from '@/domain/listening/limit';
import { isRunning } from '@/domain/playback/playback';
import type { Player } from '@/domain/playback/player';
import { tracksOf } from '@/domain/playlist/playlist';
import { MINUTE } from '@/lib/numbers';
import type { Clock } from '@/services/clock';
import { lengthFrom, startOf } from './bookmark';
import type { NightLogs } from './night-log';
import { nightPlaylist, picksOf, planOf, stepsOf, whyEmpty } from './plan';
import { refusalIn } from './situation';
import type { Tonight } from './tonight';

interface Parts {
  tonight: Tonight;
  logs: NightLogs;
  player: Player;
  limit: DailyLimit;
  profiles: Profiles;
}

/** Sets tonight's routine going. */
export function createConductor(clock: Clock, { tonight, logs, player, limit, profiles }: Parts) {
  const playback = player.state.getState;

  function prepare(child: Profile) {
    const now = clock.now();
    const plan = planOf(tonight.evening(child));
    const id = `${nightOf(now)}/${tonight.choices(child).edition}`;
    const playlist = { ...nightPlaylist('routine', stepsOf(plan), now), id };
    return { plan, ...startOf(playlist, logs(child.id).getState().bookmark, now) };
  }

  function play(child: Profile): Refusal | null {
    const { plan, playlist, index, positionMs } = prepare(child);
    if (isRunning(playback()) && playback().playlist?.id === playlist.id) return null;
    if (playlist.steps.length === 0) return whyEmpty(plan);
    const refusal = player.play(playlist, index);
    if (refusal) return refusal;
    if (positionMs > 0 && playback().index === index) player.seek(positionMs);
    tonight.note(child, { picks: picksOf(plan) });
    return null;
  }

  /** What a parent would add to today by granting the routine. Null when it isn't on offer. */
  function minutesToGrant(child: Profile): number | null {
    const { plan, ...start } = prepare(child);
    const { situation } = tonight.evening(child);
    const ahead = start.playlist.steps.slice(start.index);
    const canPlay = ahead.some(({ track }) => !refusalIn(situation, track));
    if (!canPlay || tonight.choices(child).wasGranted) return null;
    return Math.ceil(lengthFrom(start, plan) / MINUTE);
  }

  /** The minutes were for the routine, so those that it leaves over go when it ends. */
  function takeBackAtItsEnd(child: Profile) {
    const id = playback().playlist?.id;
    const stop = player.state.subscribe(({ playlist, phase }) => {
      const isOff = playlist?.id !== id || limit.reached.getState().includes(child.id);
      if (isOff || phase === 'ended') stop();
      if (!isOff && phase === 'ended') limit.giveMoreToday(child, 0);
    });
  }

  return {
    play,
    minutesToGrant,

    /** What Play bedtime would play now. */
    tracksAhead(child: Profile) {
      const { playlist, index } = prepare(child);
      return tracksOf(playlist).slice(index);
    },

    /** Plays it once for a child who is at their limit. */
    grant(child: Profile) {
      const minutes = minutesToGrant(child);
      if (minutes === null) return;
      tonight.note(child, { wasGranted: true });
      limit.giveMoreToday(child, minutes * MINUTE);
      profiles.choose(child.id);
      if (!play(child)) takeBackAtItsEnd(child);
    },
  };
}
