import * as z from 'zod/mini';
import { shallow } from 'zustand/vanilla/shallow';
import { nightOf } from '@/domain/family/bedtime';
import type { Profile } from '@/domain/family/profile';
import type { Day } from '@/lib/calendar';
import type { Clock } from '@/services/clock';
import { defineRecord } from '@/storage/record-kind';
import type { Records } from '@/storage/records';
import { type Evening, type Plan, picksOf } from './plan';
import { areSameSteps, defaultRoutine, type Routine, routineRecord } from './routine';
import type { Situations } from './situation';

const choicesRecord = defineRecord({
  key: 'tonight',
  owner: 'child',
  schema: z.object({
    night: z.string(),
    picks: z.record(z.string(), z.string()),
    /** Rises whenever someone changes what tonight holds, so that it begins anew. */
    edition: z.int(),
    /** Whether a parent has let it play beyond the daily limit. */
    wasGranted: z.boolean(),
  }),
});

type Choices = z.infer<typeof choicesRecord.schema>;

const blank: Choices = { night: '', picks: {}, edition: 0, wasGranted: false };

export const choicesOn = (night: Day, stored: Choices): Choices =>
  stored.night === night ? stored : blank;

export type Tonight = ReturnType<typeof createTonight>;

/** Each child's routine, and what has been picked for it tonight. */
export function createTonight(clock: Clock, records: Records, situations: Situations) {
  const routine = (childId: string) => records.childCell(childId, routineRecord, defaultRoutine);
  const stored = (childId: string) => records.childCell(childId, choicesRecord, blank);
  const choices = ({ id }: Profile) => choicesOn(nightOf(clock.now()), stored(id).getState());

  const note = (child: Profile, changes: Partial<Choices>) =>
    void stored(child.id).save({ ...choices(child), ...changes, night: nightOf(clock.now()) });

  const evening = (child: Profile): Evening => ({
    child,
    steps: routine(child.id).getState().steps,
    situation: situations(child.id).getState(),
    picks: choices(child).picks,
  });

  return {
    routine,
    stored,
    choices,
    evening,
    note,

    /** Resolves to whether it was saved. */
    save(child: Profile, wanted: Routine): Promise<boolean> {
      const checked = routineRecord.schema.parse(wanted);
      if (!areSameSteps(checked.steps, routine(child.id).getState().steps)) {
        note(child, { picks: {}, edition: choices(child).edition + 1 });
      }
      return routine(child.id).save(checked);
    },

    /** Keeps what the child has been shown, but no stand-in: what it stands in for may come back. */
    hold(child: Profile, shown: Plan, night: Day) {
      // A screen's clock may lag behind, and last night's story mustn't become tonight's.
      if (night !== nightOf(clock.now())) return;
      const held = choices(child).picks;
      const asked = shown.map((part) => (part.obstacle ? { ...part, pick: undefined } : part));
      const picks = { ...picksOf(asked), ...held };
      if (!shallow(picks, held)) note(child, { picks });
    },

    swap(child: Profile, slot: number, storyId: string) {
      const { picks, edition } = choices(child);
      note(child, { picks: { ...picks, [slot]: storyId }, edition: edition + 1 });
    },
  };
}
