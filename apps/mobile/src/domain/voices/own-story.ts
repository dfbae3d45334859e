import * as z from 'zod/mini';
import { avatars, nameSchema } from '@/domain/family/profile';
import { defineRecord } from '@/storage/record-kind';
import type { Address } from './recording';

/** What a parent fills in. The form and the stored record share these rules. */
export const ownStoryFieldsSchema = z.object({
  title: nameSchema('Enter a title', 40),
  picture: z.enum(avatars),
});

export type OwnStoryFields = z.infer<typeof ownStoryFieldsSchema>;

const untitledStory: OwnStoryFields = { title: 'Our story', picture: 'moon' };

export const ownStoryRecord = defineRecord({
  key: 'own-story/',
  owner: 'family',
  schema: ownStoryFieldsSchema,
  // Its chapters would be out of reach without it.
  ifLost: () => untitledStory,
});

export const ownChapter = (storyId: string, order: number): Address => ({
  kind: 'own-chapter',
  id: `${storyId}.${order}`,
});

export function placeOf({ id }: Address) {
  const [storyId = '', order] = id.split('.');
  return { storyId, order: Number(order) };
}

/** Those of these that are the story's chapters, in order. */
export const chaptersOf = <T extends Address>(storyId: string, all: T[]) =>
  all
    .filter((each) => each.kind === 'own-chapter' && placeOf(each).storyId === storyId)
    .sort((a, b) => placeOf(a).order - placeOf(b).order);
