import { parseISO } from 'date-fns/parseISO';
import { type Day, dayOf, shiftDay } from '@/lib/calendar';
import { twoDigits } from '@/lib/wording';

const MINUTES_A_DAY = 24 * 60;
/** A night ends at 05:00. */
export const MORNING_MINUTE = 5 * 60;
const NOON_MINUTE = 12 * 60;
const SOON_MINUTES = 60;

const minuteOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** "HH:MM", going round past midnight. */
export const timeAt = (minute: number) =>
  `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`;

const sinceMorning = (minute: number) => (minute - MORNING_MINUTE + MINUTES_A_DAY) % MINUTES_A_DAY;

function minuteAt(now: number): number {
  const local = new Date(now);
  return local.getHours() * 60 + local.getMinutes();
}

const minutesUntil = (bedtime: string, now: number) =>
  sinceMorning(minuteOf(bedtime)) - sinceMorning(minuteAt(now));

export const isPastBedtime = (bedtime: string, now: number) => minutesUntil(bedtime, now) <= 0;

/** `soon` is the hour before bedtime. */
export function partOfDay(bedtime: string, now: number): 'morning' | 'day' | 'soon' | 'bedtime' {
  if (isPastBedtime(bedtime, now)) return 'bedtime';
  if (minutesUntil(bedtime, now) <= SOON_MINUTES) return 'soon';
  return minuteAt(now) >= MORNING_MINUTE && minuteAt(now) < NOON_MINUTE ? 'morning' : 'day';
}

/** A night is named by the day of its evening. */
export const nightOf = (now: number): Day =>
  minuteAt(now) < MORNING_MINUTE ? shiftDay(dayOf(now), -1) : dayOf(now);

/** The next 05:00. */
export const endOfNight = (now: number) =>
  parseISO(`${shiftDay(nightOf(now), 1)}T${timeAt(MORNING_MINUTE)}`).getTime();

/** "19:30" or "7:30 pm" */
export function bedtimeText(bedtime: string, uses24Hours: boolean): string {
  if (uses24Hours) return bedtime;
  const hour = Math.floor(minuteOf(bedtime) / 60);
  return `${hour % 12 || 12}${bedtime.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}
