import { type Day, shiftDay } from '@/lib/calendar';
import { sum } from '@/lib/numbers';
import type { Learned } from './learning';
import type { Places } from './place';

export interface WeekReport {
  /** Monday to Sunday. */
  minutes: number[];
  /** The sum of the days as shown. */
  totalMinutes: number;
  finishedChapterIds: string[];
  learnedDuaIds: string[];
}

/** A day with any listening never shows as 0. */
export const wholeMinutes = (seconds: number) =>
  seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;

/** The ids that have a day in the week, in the order of those days. */
function idsInWeek<T>(week: Day, byId: Readonly<Record<string, T>>, daysOf: (entry: T) => Day[]) {
  const nextWeek = shiftDay(week, 7);
  return Object.entries(byId)
    .flatMap(([id, entry]) => {
      const day = daysOf(entry).find((each) => each >= week && each < nextWeek);
      return day ? [{ id, day }] : [];
    })
    .sort((a, b) => Date.parse(a.day) - Date.parse(b.day))
    .map(({ id }) => id);
}

export function buildReport(
  week: Day,
  dailySeconds: number[],
  places: Places,
  learned: Learned,
): WeekReport {
  const minutes = dailySeconds.map(wholeMinutes);
  const totalMinutes = sum(minutes);
  return {
    minutes,
    totalMinutes,
    // A scrub to the end earns a tick in too few seconds to count as listening.
    finishedChapterIds: totalMinutes > 0 ? idsInWeek(week, places, (at) => at.finishedOn) : [],
    learnedDuaIds: idsInWeek(week, learned, ({ day }) => [day]),
  };
}
