import type { ChapterKind } from '@fanoos/catalog';
import { useRefusal } from '@/features/access/useAccess';
import type { LibraryStory } from '@/features/catalog/library';
import { useLibrary } from '@/features/catalog/useLibrary';
import { useLayer } from '@/features/profiles/useChild';
import { sum } from '@/lib/numbers';
import { lengthText } from '@/lib/wording';
import { orderStories } from './ordering';

/** The most stories on one of Home's shelves. The Story List has them all. */
export const SHELF_LENGTH = 12;

export const lengthOf = (story: LibraryStory, kind: ChapterKind) =>
  lengthText(sum(story.chapters[kind].map(({ durationSec }) => durationSec)));

export function useStoryRefusal(kind: ChapterKind) {
  const refusalOf = useRefusal();
  return (story: LibraryStory) =>
    refusalOf(story, ...story.chapters[kind].map(({ audioPath }) => audioPath));
}

/** The stories that come in this kind, in the active child's order. */
export function useStories(kind: ChapterKind): LibraryStory[] {
  const stories = useLibrary().stories.filter(({ chapters }) => chapters[kind].length > 0);
  return orderStories(stories, useLayer(), useStoryRefusal(kind));
}
