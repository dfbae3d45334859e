import * as z from 'zod/mini';
import { type Day, daysOfWeek } from '@/lib/calendar';
import { range, sum } from '@/lib/numbers';

const itemTypes = ['chapter', 'dua', 'soundscape'] as const;

/** `unsplit` is for the weeks that release 1.0 folded, which kept only their totals. */
export const heardKinds = [...itemTypes, 'unsplit'] as const;

export type Heard = (typeof heardKinds)[number];

/** Seconds for Monday to Sunday, for each kind that was heard. */
export const weekSecondsSchema = z.partialRecord(
  z.enum(heardKinds),
  z.array(z.int()).check(z.length(7)),
);

export type WeekSeconds = z.infer<typeof weekSecondsSchema>;

export const sessionSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  itemType: z.enum(itemTypes),
  startedAt: z.number(),
  /** The local day on which it was heard, so that travel and clock changes move no history. */
  day: z.iso.date(),
  seconds: z.int().check(z.nonnegative()),
});

export type Session = z.infer<typeof sessionSchema>;
export type HeardItem = Pick<Session, 'itemId' | 'itemType'>;

/** A session can arrive twice, from its checkpoint and from its end. The longer reading stands. */
export function withSession(sessions: Session[], session: Session): Session[] {
  const known = sessions.find(({ id }) => id === session.id);
  if (known && known.seconds >= session.seconds) return sessions;
  return [...sessions.filter((other) => other !== known), session];
}

export const secondsOn = (day: Day, sessions: Session[]) =>
  sum(sessions.filter((session) => session.day === day).map(({ seconds }) => seconds));

export function weekSeconds(week: Day, sessions: Session[]): WeekSeconds {
  const days = daysOfWeek(week);
  return Object.fromEntries(
    itemTypes.flatMap((type) => {
      const ofType = sessions.filter(({ itemType }) => itemType === type);
      return ofType.length > 0 ? [[type, days.map((day) => secondsOn(day, ofType))]] : [];
    }),
  );
}

export const dailyTotals = (seconds: WeekSeconds) =>
  range(0, 6).map((day) => sum(Object.values(seconds).map((days) => days[day] ?? 0)));
