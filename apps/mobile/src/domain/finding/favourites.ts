import * as z from 'zod/mini';
import { defineRecord } from '@/storage/record-kind';
import type { Records } from '@/storage/records';

/** Story ids, the latest first. One that is hidden, locked or gone for a while keeps its place. */
export const favouritesRecord = defineRecord({
  key: 'favourites',
  owner: 'child',
  schema: z.array(z.string()),
});

export function createFavourites(records: Records) {
  const of = (childId: string) => records.childCell(childId, favouritesRecord, []);
  return {
    of,

    mark(childId: string, storyId: string, isFavourite: boolean) {
      const favourites = of(childId);
      const others = favourites.getState().filter((id) => id !== storyId);
      void favourites.save(isFavourite ? [storyId, ...others] : others);
    },
  };
}
