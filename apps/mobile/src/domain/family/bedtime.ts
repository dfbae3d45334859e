import { twoDigits } from '@/lib/wording';

const MINUTES_A_DAY = 24 * 60;
/** A night ends at 05:00. */
export const MORNING_MINUTE = 5 * 60;

const minuteOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** "HH:MM", going round past midnight. */
export const timeAt = (minute: number) =>
  `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`;

const sinceMorning = (minute: number) => (minute - MORNING_MINUTE + MINUTES_A_DAY) % MINUTES_A_DAY;

export function isPastBedtime(bedtime: string, now: number): boolean {
  const local = new Date(now);
  return (
    sinceMorning(local.getHours() * 60 + local.getMinutes()) >= sinceMorning(minuteOf(bedtime))
  );
}

/** "7:30 pm" */
export function bedtimeText(bedtime: string): string {
  const hour = Math.floor(minuteOf(bedtime) / 60);
  return `${hour % 12 || 12}${bedtime.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}
