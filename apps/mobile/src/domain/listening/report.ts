import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from '@/lib/calendar';
import { sum } from '@/lib/numbers';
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

export function buildReport(
  week: Day,
  dailySeconds: number[],
  places: Places,
  learned: Readonly<Record<string, number>>,
): WeekReport {
  const from = parseISO(week).getTime();
  const until = addWeeks(from, 1).getTime();
  const idsInWeek = (events: [id: string, at: number][]) =>
    events
      .filter(([, at]) => at >= from && at < until)
      .sort(([, a], [, b]) => a - b)
      .map(([id]) => id);
  const minutes = dailySeconds.map(wholeMinutes);
  return {
    minutes,
    totalMinutes: sum(minutes),
    finishedChapterIds: idsInWeek(
      Object.entries(places).map(([id, place]) => [id, place.completedAt ?? 0]),
    ),
    learnedDuaIds: idsInWeek(Object.entries(learned)),
  };
}
