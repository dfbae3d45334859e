import { useApp, useNow, useStore } from '@/core/app-context';
import { buildReport } from '@/domain/listening/report';
import { dailyTotals, weekSeconds, withSession } from '@/domain/listening/session';
import { type Day, dayOf, daysOfWeek, weekOf } from '@/lib/calendar';

export const usePlaces = (profileId: string) => useStore(useApp().progress.places(profileId));

export const useLearned = (profileId: string) => useStore(useApp().learning.learned(profileId));

export const useToday = () => useNow(dayOf);

function useWeekSeconds(profileId: string, week: Day) {
  const { history } = useApp();
  const folded = useStore(history.folded(profileId), (weeks) => weeks[week]);
  const booked = useStore(history.week(profileId, week));
  const playing = useStore(history.open(profileId));
  return folded ?? weekSeconds(week, playing.reduce(withSession, booked));
}

export function useSecondsToday(profileId: string): number {
  const today = useToday();
  const week = weekOf(today);
  return dailyTotals(useWeekSeconds(profileId, week))[daysOfWeek(week).indexOf(today)] ?? 0;
}

export function useWeekReport(profileId: string, week: Day) {
  const seconds = useWeekSeconds(profileId, week);
  return buildReport(week, seconds, usePlaces(profileId), useLearned(profileId));
}
