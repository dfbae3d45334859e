import * as z from 'zod/mini';
import { dayOf, weekOf } from '@/lib/calendar';
import { mapValues } from '@/lib/map-values';
import type { Services } from '@/services/services';
import { defineRecord, migration } from '@/storage/record-kind';
import type { Records } from '@/storage/records';

const learnedSchema = z.record(
  z.string(),
  // `isMarked` is false once the star is taken off in a later week.
  z.object({ learnedAt: z.number(), day: z.iso.date(), isMarked: z.boolean() }),
);

/** By du'a id. */
export type Learned = Readonly<z.infer<typeof learnedSchema>>;

const markedAt = (learnedAt: number) => ({ learnedAt, day: dayOf(learnedAt), isMarked: true });

export const learnedRecord = defineRecord({
  key: 'learned',
  owner: 'child',
  schema: learnedSchema,
  migrations: [migration(z.record(z.string(), z.number()), (old) => mapValues(old, markedAt))],
});

export const isLearned = (learned: Learned, duaId: string) => learned[duaId]?.isMarked ?? false;

export type Learning = ReturnType<typeof createLearning>;

/** The du'as that each child has learned. A past week's report keeps what it listed. */
export function createLearning({ clock }: Pick<Services, 'clock'>, records: Records) {
  const learned = (id: string) => records.childCell(id, learnedRecord, {});
  return {
    learned,

    mark(profileId: string, duaId: string, isMarked: boolean) {
      const now = markedAt(clock.now());
      const { [duaId]: first = now, ...others } = learned(profileId).getState();
      const isUndone = !isMarked && weekOf(first.day) === weekOf(now.day);
      void learned(profileId).save(
        isUndone ? others : { ...others, [duaId]: { ...first, isMarked } },
      );
    },
  };
}
