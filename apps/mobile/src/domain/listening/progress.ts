import * as z from 'zod/mini';
import { childKey } from '@/domain/family/profile';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import { placeSchema } from './place';

const placesSchema = z.record(z.string(), placeSchema);
const learnedSchema = z.record(z.string(), z.number());
const markSchema = z.object({ chapterId: z.string(), positionMs: z.int(), at: z.number() });
/** `follows` is the `updatedAt` of the place that it is ahead of. Any later save outdates it. */
const checkpointSchema = z.nullable(z.extend(markSchema, { follows: z.nullable(z.number()) }));

export type Progress = ReturnType<typeof createProgress>;

/** Each child's place in every chapter, and the du'as they have learned. */
export function createProgress({ clock }: Pick<Services, 'clock'>, records: Records) {
  const places = (id: string) => records.cell(childKey(id, 'progress'), placesSchema, {});
  const learned = (id: string) => records.cell(childKey(id, 'learned'), learnedSchema, {});
  /** The regular save goes here, so that its size doesn't grow with the child's history. */
  const checkpoint = (id: string) =>
    records.cell(childKey(id, 'open-chapter'), checkpointSchema, null);

  const updatedAt = (profileId: string, chapterId: string) =>
    places(profileId).getState()[chapterId]?.updatedAt ?? null;

  async function settle(profileId: string, mark: z.infer<typeof markSchema>, completed: boolean) {
    const open = checkpoint(profileId);
    const outdated = open.getState();
    const before = places(profileId).getState();
    const completedAt = before[mark.chapterId]?.completedAt ?? (completed ? mark.at : null);
    const landed = await places(profileId).save({
      ...before,
      [mark.chapterId]: { positionMs: mark.positionMs, completedAt, updatedAt: mark.at },
    });
    if (landed && open.getState() === outdated) await open.clear();
  }

  return {
    places,
    learned,

    save(profileId: string, chapterId: string, positionMs: number, completed: boolean) {
      void settle(profileId, { chapterId, positionMs, at: clock.now() }, completed);
    },

    checkpoint(profileId: string, chapterId: string, positionMs: number) {
      const follows = updatedAt(profileId, chapterId);
      void checkpoint(profileId).save({ chapterId, positionMs, at: clock.now(), follows });
    },

    /** Takes in the checkpoint of a run that was killed. */
    recover(profileId: string) {
      const mark = checkpoint(profileId).getState();
      if (mark && mark.follows === updatedAt(profileId, mark.chapterId))
        void settle(profileId, mark, false);
    },

    setLearned(profileId: string, duaId: string, isLearned: boolean) {
      const { [duaId]: learnedAt = clock.now(), ...others } = learned(profileId).getState();
      void learned(profileId).save(isLearned ? { ...others, [duaId]: learnedAt } : others);
    },
  };
}
