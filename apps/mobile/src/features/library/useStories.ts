import type { ChapterKind } from '@fanoos/catalog';
import { orderStories } from '@/domain/access/ordering';
import type { LibraryStory } from '@/domain/catalog/library';
import { useRefusal } from '@/features/access/useAccess';
import { useLibrary } from '@/features/catalog/useLibrary';
import { useLayer } from '@/features/profiles/useChild';
import { sum } from '@/lib/numbers';
import { lengthText } from '@/lib/wording';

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
