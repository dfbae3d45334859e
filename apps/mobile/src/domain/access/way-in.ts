import { type ChapterKind, chapterKinds } from '@fanoos/catalog';
import type { LibraryStory } from '@/domain/catalog/library';
import { type Circumstances, type Refusal, refusalOf } from './refusal';

interface WayIn {
  kind: ChapterKind;
  index: number;
  /** Null when any of the story plays. */
  refusal: Refusal | null;
}

/**
 * Where a story starts: at the chapter that is wanted, or else at one that is on the device. A
 * later one is better than an earlier, and either is better than the other kind.
 */
export function wayInto(
  circumstances: Circumstances,
  story: LibraryStory,
  kind: ChapterKind,
  index = 0,
): WayIn {
  const refusal = refusalOf(circumstances, story);
  if (refusal !== 'offline') return { kind, index, refusal };
  const chapter = [
    ...story.chapters[kind].slice(index),
    ...[kind, ...chapterKinds].flatMap((any) => story.chapters[any]),
  ].find(({ audioPath }) => !refusalOf(circumstances, story, { host: audioPath }));
  return chapter
    ? { kind: chapter.kind, index: story.chapters[chapter.kind].indexOf(chapter), refusal: null }
    : { kind, index, refusal };
}
