import { useState } from 'react';
import { useApp, useStore } from '@/core/app-context';
import type { Profile } from '@/domain/family/profile';
import { useToday } from '@/features/listening/useListening';
import { useChildren } from '@/features/profiles/useChild';
import { type Day, isDay, weekOf } from '@/lib/calendar';

export interface ReportView {
  child: Profile;
  week: Day;
  setChildId: (id: string) => void;
  setWeek: (week: Day) => void;
}

/** Whose week is shown, and which. It starts on the listening child's present one. */
export function useReportView(start: { child?: string; week?: string } = {}): ReportView | null {
  const active = useStore(useApp().profiles.active);
  const family = useChildren();
  const today = useToday();
  const [childId, setChildId] = useState(start.child);
  const [day, setWeek] = useState(start.week);
  const child = family.find(({ id }) => id === childId) ?? active ?? family[0];
  const week = weekOf(day && isDay(day) ? day : today);
  return child ? { child, week, setChildId, setWeek } : null;
}
