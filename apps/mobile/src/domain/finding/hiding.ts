import type { Story } from '@fanoos/catalog';
import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import { type Library, withoutStories } from '@/domain/catalog/library';
import { layerOf, type Profile } from '@/domain/family/profile';
import type { Profiles } from '@/domain/family/profiles';
import { remembered } from '@/lib/remembered';
import { derive, type Watchable } from '@/lib/watchable';
import { defineRecord } from '@/storage/record-kind';
import type { Records } from '@/storage/records';

export const hiddenRecord = defineRecord({
  key: 'hidden',
  owner: 'child',
  schema: z.object({ storyIds: z.array(z.string()), hidesOtherLayer: z.boolean() }),
  ifLost: () => ({ storyIds: [], hidesOtherLayer: true }),
});

type Hidden = z.infer<typeof hiddenRecord.schema>;

const nothingHidden: Hidden = { storyIds: [], hidesOtherLayer: false };

export function whyHidden(story: Story, child: Profile, { storyIds, hidesOtherLayer }: Hidden) {
  if (hidesOtherLayer && story.ageLayer !== layerOf(child)) return 'layer';
  return storyIds.includes(story.id) ? 'story' : null;
}

/** What a parent keeps from each child. Changes resolve to whether they were saved. */
export function createHiding(records: Records, library: Watchable<Library>, profiles: Profiles) {
  const hidden = (childId: string) => records.childCell(childId, hiddenRecord, nothingHidden);
  const timesChanged = createStore(() => 0);

  function change(childId: string, changes: Partial<Hidden>) {
    const saved = hidden(childId).save({ ...hidden(childId).getState(), ...changes });
    timesChanged.setState((times) => times + 1, true);
    return saved;
  }

  function childrenByStory(): ReadonlyMap<string, Profile[]> {
    const byStory = new Map<string, Profile[]>();
    for (const child of profiles.all.getState()) {
      const own = hidden(child.id).getState();
      if (own === nothingHidden) continue;
      for (const { id } of library.getState().stories.filter((it) => whyHidden(it, child, own))) {
        byStory.set(id, [...(byStory.get(id) ?? []), child]);
      }
    }
    return byStory;
  }

  return {
    hidden,
    /** The children that each hidden story is kept from, by its id. */
    hiddenFrom: derive([library, profiles.all, timesChanged], childrenByStory),

    /** All that a child is shown or played comes from here, so a hidden story is nowhere. */
    libraryOf: remembered((childId: string) =>
      derive([library, hidden(childId), profiles.all], () => {
        const child = profiles.all.getState().find(({ id }) => id === childId);
        const isHidden = (story: Story) =>
          child !== undefined && whyHidden(story, child, hidden(childId).getState()) !== null;
        return withoutStories(library.getState(), isHidden);
      }),
    ),

    hideStory(childId: string, storyId: string, isHidden: boolean) {
      const { storyIds } = hidden(childId).getState();
      const others = storyIds.filter((id) => id !== storyId);
      return change(childId, { storyIds: isHidden ? [...others, storyId] : others });
    },

    hideOtherLayer: (childId: string, hidesOtherLayer: boolean) =>
      change(childId, { hidesOtherLayer }),
  };
}
