import { type Day, shiftDay } from '@/lib/calendar';
import { sum } from '@/lib/numbers';
import type { Learned } from './learning';
import type { Places } from './place';
import { dailyTotals, type Heard, heardKinds, type WeekSeconds } from './session';

/** One kind's part of a day. */
export interface Share {
  kind: Heard;
  seconds: number;
  minutes: number;
}

export interface WeekReport {
  /** Monday to Sunday. */
  minutes: number[];
  shares: Share[][];
  /** The sum of the days as shown. */
  totalMinutes: number;
  finishedChapterIds: string[];
  learnedDuaIds: string[];
}

/** A day with any listening never shows as 0. */
export const wholeMinutes = (seconds: number) =>
  seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;

/** The largest share takes up the rounding, so that the minutes add up to the day's. */
function sharesOn(day: number, week: WeekSeconds, dayMinutes: number): Share[] {
  const shares = heardKinds
    .map((kind) => ({ kind, seconds: week[kind]?.[day] ?? 0 }))
    .filter(({ seconds }) => seconds > 0)
    .map((share) => ({ ...share, minutes: Math.round(share.seconds / 60) }));
  const [largest] = [...shares].sort((a, b) => b.seconds - a.seconds);
  if (largest) largest.minutes += dayMinutes - sum(shares.map(({ minutes }) => minutes));
  return shares;
}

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
  seconds: WeekSeconds,
  places: Places,
  learned: Learned,
): WeekReport {
  const minutes = dailyTotals(seconds).map(wholeMinutes);
  const totalMinutes = sum(minutes);
  return {
    minutes,
    shares: minutes.map((dayMinutes, day) => sharesOn(day, seconds, dayMinutes)),
    totalMinutes,
    // A scrub to the end earns a tick in too few seconds to count as listening.
    finishedChapterIds: totalMinutes > 0 ? idsInWeek(week, places, (at) => at.finishedOn) : [],
    learnedDuaIds: idsInWeek(week, learned, ({ day }) => [day]),
  };
}
