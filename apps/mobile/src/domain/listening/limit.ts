import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Profile } from '@/domain/family/profile';
import { type Day, dayOf, weekOf } from '@/lib/calendar';
import { MINUTE } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';
import { defineRecord } from '@/storage/record-kind';
import type { Records } from '@/storage/records';
import type { History } from './history';
import type { Meter } from './meter';

const EXTRA_MS = 10 * MINUTE;

/** A parent's gift of more time, good for one day unless the limit is lowered after it. */
const extensionRecord = defineRecord({
  key: 'extension',
  owner: 'child',
  schema: z.nullable(
    z.object({ day: z.string(), limitMin: z.nullable(z.int()), allowedMs: z.number() }),
  ),
});

/** The time that is taken as used on a day whose sessions were lost. */
const lostTimeRecord = defineRecord({
  key: 'lost-time',
  owner: 'child',
  schema: z.nullable(z.object({ day: z.string(), usedMs: z.number() })),
});

interface Sources {
  children: Watchable<Profile[]>;
  history: History;
  meter: Meter;
  now: Watchable<number>;
}

export type DailyLimit = ReturnType<typeof createDailyLimit>;

/** The one place that knows who has used up today's time. */
export function createDailyLimit(clock: Clock, records: Records, sources: Sources) {
  const { children, history, meter, now } = sources;
  const extension = (id: string) => records.childCell(id, extensionRecord, null);
  const lostTime = (id: string) => records.childCell(id, lostTimeRecord, null);

  function allowedMs({ id, dailyLimitMin }: Profile, day: Day): number {
    if (dailyLimitMin === null) return Number.POSITIVE_INFINITY;
    const gift = extension(id).getState();
    const stands = gift?.day === day && dailyLimitMin >= (gift.limitMin ?? 0);
    return Math.max(dailyLimitMin * MINUTE, stands ? gift.allowedMs : 0);
  }

  function usedMs({ id }: Profile, day: Day): number {
    const lost = lostTime(id).getState();
    return meter.usedMs(id, day) + (lost?.day === day ? lost.usedMs : 0);
  }

  const limited = () => children.getState().filter((child) => child.dailyLimitMin !== null);

  function findReached(): string[] {
    const day = dayOf(clock.now());
    return limited()
      .filter((child) => usedMs(child, day) >= allowedMs(child, day))
      .map(({ id }) => id);
  }

  // Losing today's sessions must win no time. With the PIN, a parent can give more.
  for (const child of limited()) {
    const day = dayOf(clock.now());
    const sessions = [history.week(child.id, weekOf(day)), history.open(child.id)];
    const lost = { day, usedMs: allowedMs(child, day) };
    if (sessions.some(({ loss }) => loss === 'damaged')) void lostTime(child.id).save(lost);
    else if (sessions.some(({ loss }) => loss)) lostTime(child.id).assume(lost);
  }

  const store = createStore(findReached);
  function recheck() {
    const ids = findReached();
    if (!shallow(ids, store.getState())) store.setState(ids, true);
  }
  for (const source of [children, meter.running, now]) source.subscribe(recheck);

  /** The ids of the children who are at their limit. */
  const reached: Watchable<string[]> = store;
  return {
    reached,
    /** For when the day may have changed unseen: `now` stands still on a locked Android phone. */
    recheck,

    giveMoreToday(child: Profile, extraMs = EXTRA_MS) {
      const day = dayOf(clock.now());
      const allowed = usedMs(child, day) + extraMs;
      void extension(child.id).save({ day, limitMin: child.dailyLimitMin, allowedMs: allowed });
      recheck();
    },
  };
}
