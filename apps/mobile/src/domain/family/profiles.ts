import * as z from 'zod/mini';
import { derive, follow } from '@/lib/watchable';
import type { Services } from '@/services/services';
import { defineRecord } from '@/storage/record-kind';
import type { Records } from '@/storage/records';
import { defaultPreferences, type Preferences, preferencesRecord } from './preferences';
import { MAX_PROFILES, type ProfileFields, profileRecord, profileSchema } from './profile';

export const familyRecord = defineRecord({
  key: 'family',
  owner: 'family',
  schema: z.object({ activeProfileId: z.nullable(z.string()), pinToSwitch: z.boolean() }),
  ifLost: () => ({ activeProfileId: null, pinToSwitch: true }),
});

export type Profiles = ReturnType<typeof createProfiles>;

export function createProfiles(
  { clock, cryptography }: Pick<Services, 'clock' | 'cryptography'>,
  records: Records,
) {
  const stored = records.collection(profileRecord);
  const family = records.cell(familyRecord, { activeProfileId: null, pinToSwitch: false });
  const all = derive([stored], () =>
    Object.values(stored.getState()).sort((a, b) => a.createdAt - b.createdAt),
  );
  const active = derive(
    [all, family],
    () => all.getState().find(({ id }) => id === family.getState().activeProfileId) ?? null,
  );
  const preferences = (id: string) => records.childCell(id, preferencesRecord, defaultPreferences);
  const activePreferences = follow(
    active,
    (child) => child && preferences(child.id),
    defaultPreferences,
  );
  const choose = (activeProfileId: string | null) =>
    void family.save({ ...family.getState(), activeProfileId });

  return {
    all,
    active,
    family,
    preferences,
    activePreferences,
    choose,

    /** Remembers a choice of the active child's. */
    prefer(changes: Partial<Preferences>) {
      const child = active.getState();
      if (child) void preferences(child.id).save({ ...activePreferences.getState(), ...changes });
    },

    askPinToSwitch: (pinToSwitch: boolean) => family.save({ ...family.getState(), pinToSwitch }),

    /** Resolves to whether the child was saved. */
    async add(fields: ProfileFields): Promise<boolean> {
      if (all.getState().length >= MAX_PROFILES) return false;
      const id = cryptography.uuid();
      // Cards stand in this order, and a child finds theirs by its place.
      const createdAt = Math.max(clock.now(), (all.getState().at(-1)?.createdAt ?? 0) + 1);
      return stored.commit(id, profileSchema.parse({ ...fields, id, createdAt }));
    },

    edit: (id: string, fields: Partial<ProfileFields>) =>
      stored.commit(id, profileSchema.parse({ ...stored.getState()[id], ...fields })),

    async remove(id: string) {
      // First, so that the player has stopped and booked its time before the records go.
      if (active.getState()?.id === id) choose(null);
      // The profile goes last: cut short, the child is still there to be deleted again.
      await records.removeChild(id);
      await stored.remove(id);
    },
  };
}
