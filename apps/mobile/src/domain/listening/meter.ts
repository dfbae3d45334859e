import { createStore } from 'zustand/vanilla';
import { childKey, type Profile } from '@/domain/family/profile';
import { type Day, dayOf, weekOf } from '@/lib/calendar';
import { SECOND } from '@/lib/numbers';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import type { History } from './history';
import { allowedMs, extensionFrom, extensionSchema } from './limit';
import { type HeardItem, secondsOn } from './session';
import { extend, type Stretch, sessionsOf } from './stretch';

export type Meter = ReturnType<typeof createMeter>;

/** Counts listening as it happens, and knows how much of today's limit is left. */
export function createMeter({ clock, cryptography }: Services, records: Records, history: History) {
  const extension = (id: string) => records.cell(childKey(id, 'extension'), extensionSchema, null);
  const extensionsGiven = createStore(() => 0);
  let running: { profileId: string; stretch: Stretch } | null = null;

  function usedMs(profileId: string, day: Day): number {
    const parts = running?.profileId === profileId ? running.stretch.parts : [];
    const booked = secondsOn(day, history.week(profileId, weekOf(day)).getState());
    return booked * SECOND + (parts.find((part) => part.day === day)?.heardMs ?? 0);
  }

  return {
    /** Changes whenever a parent gives more time. */
    extensionsGiven,

    /** Call `book` before the child or the item changes. */
    count(profileId: string, item: HeardItem, heardMs: number) {
      const stretch = running?.stretch ?? { ...item, id: cryptography.uuid(), parts: [] };
      running = { profileId, stretch: extend(stretch, heardMs, clock.now()) };
    },

    checkpoint() {
      if (running) void history.open(running.profileId).save(sessionsOf(running.stretch));
    },

    book() {
      if (!running) return;
      const { profileId, stretch } = running;
      running = null;
      void history.book(profileId, sessionsOf(stretch));
    },

    /** Includes what is still playing. */
    isAtLimit(profile: Profile): boolean {
      const today = dayOf(clock.now());
      return (
        usedMs(profile.id, today) >= allowedMs(profile, extension(profile.id).getState(), today)
      );
    },

    giveMoreToday(profile: Profile) {
      const today = dayOf(clock.now());
      void extension(profile.id).save(extensionFrom(profile, usedMs(profile.id, today), today));
      extensionsGiven.setState((count) => count + 1, true);
    },
  };
}
