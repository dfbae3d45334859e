import * as z from 'zod/mini';
import { type Day, daysOfWeek } from '@/lib/calendar';
import { sum } from '@/lib/numbers';

export const sessionSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  itemType: z.enum(['chapter', 'soundscape', 'dua']),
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

export const dailySeconds = (week: Day, sessions: Session[]) =>
  daysOfWeek(week).map((day) => secondsOn(day, sessions));
