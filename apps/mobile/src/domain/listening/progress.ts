import * as z from 'zod/mini';
import { type Day, dayOf, weekOf } from '@/lib/calendar';
import { mapValues } from '@/lib/map-values';
import type { Services } from '@/services/services';
import { defineRecord, migration } from '@/storage/record-kind';
import type { Records } from '@/storage/records';
import { placeSchema } from './place';

/** By chapter id. */
export const progressRecord = defineRecord({
  key: 'progress',
  owner: 'child',
  // It grows to a place for every chapter, and is read before Home can show.
  schema: z.compile(z.record(z.string(), placeSchema)),
  migrations: [
    migration(z.record(z.string(), z.looseObject({ completedAt: z.nullable(z.number()) })), (old) =>
      mapValues(old, ({ completedAt, ...place }) => ({
        ...place,
        finishedOn: completedAt === null ? [] : [dayOf(completedAt)],
      })),
    ),
  ],
});

const markSchema = z.object({ chapterId: z.string(), positionMs: z.int(), at: z.number() });

/** The regular save goes here, so that its size doesn't grow with the child's history. */
const checkpointRecord = defineRecord({
  key: 'open-chapter',
  owner: 'child',
  // `follows` is the `updatedAt` of the place that it is ahead of. Any later save outdates it.
  schema: z.nullable(z.extend(markSchema, { follows: z.nullable(z.number()) })),
});

function withFinish(finishedOn: Day[], day: Day): Day[] {
  const monday = weekOf(day);
  const isListed = finishedOn.some((earlier) => earlier >= monday && earlier <= day);
  return isListed ? finishedOn : [...finishedOn, day].sort();
}

export type Progress = ReturnType<typeof createProgress>;

/** Each child's place in every chapter. */
export function createProgress({ clock }: Pick<Services, 'clock'>, records: Records) {
  const places = (id: string) => records.childCell(id, progressRecord, {});
  const checkpoint = (id: string) => records.childCell(id, checkpointRecord, null);

  const updatedAt = (profileId: string, chapterId: string) =>
    places(profileId).getState()[chapterId]?.updatedAt ?? null;

  async function settle(profileId: string, mark: z.infer<typeof markSchema>, isFinish: boolean) {
    const open = checkpoint(profileId);
    const outdated = open.getState();
    const before = places(profileId).getState();
    const earlier = before[mark.chapterId]?.finishedOn ?? [];
    const finishedOn = isFinish ? withFinish(earlier, dayOf(mark.at)) : earlier;
    const landed = await places(profileId).save({
      ...before,
      [mark.chapterId]: { positionMs: mark.positionMs, finishedOn, updatedAt: mark.at },
    });
    if (landed && open.getState() === outdated) await open.clear();
  }

  return {
    places,

    /** `isFinish` is for the moment of completion alone: it puts the chapter in this week's report. */
    save(profileId: string, chapterId: string, positionMs: number, isFinish: boolean) {
      void settle(profileId, { chapterId, positionMs, at: clock.now() }, isFinish);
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
  };
}
