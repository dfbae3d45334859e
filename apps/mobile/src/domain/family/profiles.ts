import * as z from 'zod/mini';
import { derive } from '@/lib/watchable';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import { defaultPreferences, type Preferences, preferencesSchema } from './preferences';
import { childKey, MAX_PROFILES, type ProfileFields, profileSchema } from './profile';

const PREFIX = 'profile/';

const familySchema = z.object({
  activeProfileId: z.nullable(z.string()),
  pinToSwitch: z.boolean(),
});

export type Profiles = ReturnType<typeof createProfiles>;

export function createProfiles(
  { clock, cryptography }: Pick<Services, 'clock' | 'cryptography'>,
  records: Records,
) {
  const stored = records.collection(PREFIX, profileSchema);
  const family = records.cell('family', familySchema, {
    activeProfileId: null,
    pinToSwitch: false,
  });
  const all = derive([stored], () =>
    Object.values(stored.getState()).sort((a, b) => a.createdAt - b.createdAt),
  );
  const active = derive(
    [all, family],
    () => all.getState().find(({ id }) => id === family.getState().activeProfileId) ?? null,
  );
  const preferences = (id: string) =>
    records.cell(childKey(id, 'preferences'), preferencesSchema, defaultPreferences);
  const choose = (activeProfileId: string | null) =>
    void family.save({ ...family.getState(), activeProfileId });

  return {
    all,
    active,
    family,
    preferences,
    choose,

    prefer(id: string, changes: Partial<Preferences>) {
      void preferences(id).save({ ...preferences(id).getState(), ...changes });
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
      await records.removeAll(childKey(id));
      await Promise.all([stored.remove(id), records.removeAll(PREFIX + id)]);
    },
  };
}
