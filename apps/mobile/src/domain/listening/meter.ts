import { createStore } from 'zustand/vanilla';
import { type Day, weekOf } from '@/lib/calendar';
import { SECOND } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { Services } from '@/services/services';
import type { History } from './history';
import { type HeardItem, secondsOn } from './session';
import { extend, type Stretch, sessionsOf } from './stretch';

type Running = { profileId: string; stretch: Stretch } | null;

export type Meter = ReturnType<typeof createMeter>;

/** Counts listening as it happens. */
export function createMeter({ clock, cryptography }: Services, history: History) {
  const store = createStore<Running>(() => null);
  const running: Watchable<Running> = store;

  return {
    running,

    /** Includes what is still playing. */
    usedMs(profileId: string, day: Day): number {
      const now = running.getState();
      const parts = now?.profileId === profileId ? now.stretch.parts : [];
      const booked = secondsOn(day, history.week(profileId, weekOf(day)).getState());
      return booked * SECOND + (parts.find((part) => part.day === day)?.heardMs ?? 0);
    },

    /** Call `book` before the child or the item changes. */
    count(profileId: string, item: HeardItem, heardMs: number) {
      const stretch = running.getState()?.stretch ?? {
        ...item,
        id: cryptography.uuid(),
        parts: [],
      };
      store.setState({ profileId, stretch: extend(stretch, heardMs, clock.now()) }, true);
    },

    checkpoint() {
      const now = running.getState();
      if (now) void history.open(now.profileId).save(sessionsOf(now.stretch));
    },

    book() {
      const now = running.getState();
      if (now) void history.book(now.profileId, sessionsOf(now.stretch));
      store.setState(null, true);
    },
  };
}
