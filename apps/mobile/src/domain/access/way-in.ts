import { chaptersOf } from '@/domain/catalog/library';
import type { StoryOfKind } from '@/domain/playlist/playlist';
import { chapterTrack } from '@/domain/playlist/track';
import { type Circumstances, refusalOf } from './refusal';

/**
 * Where a story starts: at the chapter that is wanted, or offline at one that is on the device. A
 * later one is better than an earlier, and either is better than the other kind.
 */
export function wayInto(circumstances: Circumstances, { story, kind }: StoryOfKind, index = 0) {
  const own = story.chapters[kind];
  const chapter = [...own.slice(index), ...own, ...chaptersOf(story)].find(
    (each) => !refusalOf(circumstances, story, chapterTrack(story, each).source),
  );
  if (!chapter) return { kind, index };
  return { kind: chapter.kind, index: story.chapters[chapter.kind].indexOf(chapter) };
}
