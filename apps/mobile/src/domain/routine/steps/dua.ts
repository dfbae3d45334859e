import type { Dua } from '@fanoos/catalog';
import * as z from 'zod/mini';
import { isLearned } from '@/domain/listening/learning';
import { duaTrack } from '@/domain/playlist/track';
import { refusalIn } from '../situation';
import { type Part, type Setting, soloPart } from './part';

export const duaStepSchema = z.object({
  type: z.literal('dua'),
  /** Null is the one being learned. */
  id: z.nullable(z.string()),
  mode: z.enum(['listen', 'practice']),
});

export type DuaStep = z.infer<typeof duaStepSchema>;

export const duaStep = (mode: DuaStep['mode'] = 'listen', id: string | null = null): DuaStep => ({
  type: 'dua',
  id,
  mode,
});

export function duaPart({ id, mode }: DuaStep, setting: Setting): Part {
  const { library, learned, held, taken } = setting;
  /** Offline, a du'a that is only heard is better than none. */
  const playableTrack = (dua: Dua) =>
    [duaTrack(dua, mode), duaTrack(dua)].find((track) => !refusalIn(setting, track));

  /** The same du'a comes back every night until it is learned. */
  function beingLearned() {
    const forSleep = library.duas.filter((dua) => dua.occasion === 'sleep' && playableTrack(dua));
    const spare = forSleep.filter((dua) => !taken.includes(dua.id));
    return (
      forSleep.find((dua) => dua.id === held) ??
      spare.find((dua) => !isLearned(learned, dua.id)) ??
      spare[0] ??
      forSleep[0]
    );
  }

  const dua = id === null ? beingLearned() : library.duas.find((known) => known.id === id);
  const track = dua && (playableTrack(dua) ?? duaTrack(dua, mode));
  return { ...soloPart(setting, track, 'a du’a'), pick: dua?.id };
}
