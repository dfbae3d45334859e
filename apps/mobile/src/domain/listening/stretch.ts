import { startOfDay } from 'date-fns/startOfDay';
import { type Day, dayOf } from '@/lib/calendar';
import { SECOND, sum } from '@/lib/numbers';
import type { HeardItem, Session } from './session';

const SHORTEST_SESSION_SEC = 5;

/** Unbroken listening to one item, with a part for each local day that it touches. */
export interface Stretch extends HeardItem {
  id: string;
  parts: { day: Day; startedAt: number; heardMs: number }[];
}

function addToDay(stretch: Stretch, startedAt: number, heardMs: number): Stretch {
  if (heardMs <= 0) return stretch;
  const day = dayOf(startedAt);
  const part = stretch.parts.find((known) => known.day === day) ?? { day, startedAt, heardMs: 0 };
  const others = stretch.parts.filter((known) => known !== part);
  return { ...stretch, parts: [...others, { ...part, heardMs: part.heardMs + heardMs }] };
}

/** Adds the time that was heard up to `now`, split at local midnight. */
export function extend(stretch: Stretch, heardMs: number, now: number): Stretch {
  const todayMs = Math.min(heardMs, now - startOfDay(now).getTime());
  return addToDay(addToDay(stretch, now - heardMs, heardMs - todayMs), now - todayMs, todayMs);
}

export function sessionsOf({ id, itemId, itemType, parts }: Stretch): Session[] {
  if (sum(parts.map(({ heardMs }) => heardMs)) < SHORTEST_SESSION_SEC * SECOND) return [];
  return parts.map(({ day, startedAt, heardMs }) => ({
    id: `${id}/${day}`,
    itemId,
    itemType,
    startedAt: Math.round(startedAt),
    day,
    seconds: Math.floor(heardMs / SECOND),
  }));
}
