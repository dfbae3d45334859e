import * as z from 'zod/mini';
import { type Day, dayOf, shiftDay, weekOf } from '@/lib/calendar';
import { mapValues } from '@/lib/map-values';
import type { Services } from '@/services/services';
import { defineRecord, migration } from '@/storage/record-kind';
import type { Records } from '@/storage/records';
import {
  type Session,
  sessionSchema,
  weekSeconds,
  weekSecondsSchema,
  withSession,
} from './session';

const WEEKS_KEPT_WHOLE = 8;

const sessionsSchema = z.array(sessionSchema);

/** Named by its Monday. */
export const weekRecord = defineRecord({
  key: 'sessions/',
  owner: 'child',
  schema: sessionsSchema,
});

/** The checkpoint of what is playing now. */
export const openSessionsRecord = defineRecord({
  key: 'open-sessions',
  owner: 'child',
  schema: sessionsSchema,
});

/** By Monday, for weeks too old to keep whole. */
export const foldedWeeksRecord = defineRecord({
  key: 'folded-weeks',
  owner: 'child',
  schema: z.compile(z.record(z.iso.date(), weekSecondsSchema)),
  migrations: [
    migration(z.record(z.string(), z.unknown()), (old) =>
      mapValues(old, (unsplit) => ({ unsplit })),
    ),
  ],
});

export type History = ReturnType<typeof createHistory>;

/** Every child's listening sessions, stored by week. */
export function createHistory({ clock }: Pick<Services, 'clock'>, records: Records) {
  const week = (id: string, monday: Day) => records.childCell(id, weekRecord, [], monday);
  const open = (id: string) => records.childCell(id, openSessionsRecord, []);
  const folded = (id: string) => records.childCell(id, foldedWeeksRecord, {});
  const wholeWeeks = (id: string): Day[] => records.childNames(id, weekRecord);

  async function book(profileId: string, sessions: Session[]) {
    const checkpoint = open(profileId);
    const outdated = checkpoint.getState();
    const landed = await Promise.all(
      sessions.map((session) => {
        const cell = week(profileId, weekOf(session.day));
        return cell.save(withSession(cell.getState(), session));
      }),
    );
    if (landed.every(Boolean) && checkpoint.getState() === outdated) await checkpoint.clear();
  }

  return {
    week,
    open,
    folded,
    book,

    /** Takes in the checkpoint of a run that was killed. */
    recover: (profileId: string) => book(profileId, open(profileId).getState()),

    firstWeek: (profileId: string): Day | undefined =>
      [...Object.keys(folded(profileId).getState()), ...wholeWeeks(profileId)].sort()[0],

    async foldOldWeeks(profileId: string) {
      const oldestKept = shiftDay(weekOf(dayOf(clock.now())), -7 * WEEKS_KEPT_WHOLE);
      // The newest stay whole whatever the date says, or setting it ahead would fold this week.
      const old = wholeWeeks(profileId)
        .sort()
        .slice(0, -WEEKS_KEPT_WHOLE)
        .filter((monday) => monday < oldestKept);
      if (old.length === 0) return;
      const totals = Object.fromEntries(
        old.map((monday) => [monday, weekSeconds(monday, week(profileId, monday).getState())]),
      );
      // A week that is already folded stands: this fold repeats one that was cut short.
      if (await folded(profileId).save({ ...totals, ...folded(profileId).getState() })) {
        await Promise.all(old.map((monday) => week(profileId, monday).clear()));
      }
    },
  };
}
