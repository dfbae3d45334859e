import * as z from 'zod/mini';
import { isLearned } from '@/domain/listening/learning';
import { duaModes } from '@/domain/playlist/recital';
import { duaTrack } from '@/domain/playlist/track';
import { playableDuas } from '../situation';
import { type Part, type Setting, soloPart } from './part';

export const duaStepSchema = z.object({
  type: z.literal('dua'),
  /** Null is the one being learned. */
  id: z.nullable(z.string()),
  mode: z.enum(duaModes),
});

export type DuaStep = z.infer<typeof duaStepSchema>;

export const duaStep = (mode: DuaStep['mode'] = 'listen', id: string | null = null): DuaStep => ({
  type: 'dua',
  id,
  mode,
});

export function duaPart({ id, mode }: DuaStep, setting: Setting): Part {
  const { library, learned, held, taken } = setting;

  /** The same du'a comes back every night until it is learned. */
  function beingLearned() {
    const forSleep = playableDuas(setting, 'sleep');
    const spare = forSleep.filter((dua) => !taken.includes(dua.id));
    return (
      forSleep.find((dua) => dua.id === held) ??
      spare.find((dua) => !isLearned(learned, dua.id)) ??
      spare[0] ??
      forSleep[0]
    );
  }

  const dua = id === null ? beingLearned() : library.duas.find((known) => known.id === id);
  return { ...soloPart(setting, dua && duaTrack(dua, mode), 'a du’a'), pick: dua?.id };
}
