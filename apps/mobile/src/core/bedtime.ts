import type { DailyLimit } from '@/domain/listening/limit';
import type { Player } from '@/domain/playback/player';
import { createConductor } from '@/domain/routine/conductor';
import { createLights } from '@/domain/routine/lights';
import { keepNightLogs } from '@/domain/routine/night-log';
import { createNightWaking } from '@/domain/routine/night-waking';
import { type SituationSources, watchSituations } from '@/domain/routine/situation';
import { createTonight } from '@/domain/routine/tonight';
import type { Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';
import type { Records } from '@/storage/records';

interface Sources extends SituationSources {
  gate: { state: Watchable<{ isOpen: boolean }> };
  limit: DailyLimit;
  now: Watchable<number>;
  player: Player;
}

export type Bedtime = ReturnType<typeof createBedtime>;

/** Puts together a child's night, from the routine to the morning. */
export function createBedtime(clock: Clock, records: Records, sources: Sources) {
  const { gate, limit, now, player, profiles } = sources;
  const { active } = profiles;
  const situations = watchSituations(sources);
  const tonight = createTonight(clock, records, situations);
  const logs = keepNightLogs(clock, records, active, player.state);
  const lights = createLights(clock, {
    now,
    playback: player.state,
    isAllowed() {
      const child = active.getState();
      return child !== null && tonight.routine(child.id).getState().hasLightsOut;
    },
  });
  const waking = createNightWaking(clock, { active, now, logs, situations, player, lights });

  function startAfresh() {
    lights.wake();
    waking.reset();
  }

  gate.state.subscribe(({ isOpen }) => isOpen && lights.wake());
  active.subscribe((child, before) => child?.id !== before?.id && startAfresh());

  return {
    ...createConductor(clock, { tonight, logs, player, limit, profiles }),
    situations,
    tonight,
    logs,
    lights,
    waking,
    onForeground: startAfresh,
  };
}
