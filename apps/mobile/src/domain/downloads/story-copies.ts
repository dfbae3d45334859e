import type { Chapter } from '@fanoos/catalog';
import type { StoryCopy } from '@/domain/catalog/library';
import type { HeldFiles } from '@/domain/media/file-index';
import { filesOfChapter, isDownloaded } from './files';

const holds = ({ chapters }: StoryCopy, chapterId: string) =>
  chapters.some(({ id }) => id === chapterId);

/** A chapter whose audio has vanished counts as not downloaded. */
export function presentPart(copy: StoryCopy, held: HeldFiles): StoryCopy | undefined {
  const chapters = copy.chapters.filter(({ audioPath }) => isDownloaded(held, audioPath));
  if (chapters.length === copy.chapters.length) return copy;
  return chapters.length > 0 ? { ...copy, chapters } : undefined;
}

/** The chapters that take a copy's place. A whole story stays whole if it is cut anew. */
export function successorsOf(copy: StoryCopy, latest: StoryCopy): Chapter[] {
  const isWhole = copy.story.chapterIds.every((id) => holds(copy, id));
  return latest.chapters.filter(({ id }) => isWhole || holds(copy, id));
}

/**
 * A story's copy, with the chapters that have arrived. It turns to a new release all at once, when
 * every file of that is here. With nothing new it is the same object.
 */
export function nextCopy(
  copy: StoryCopy | undefined,
  latest: StoryCopy,
  isAsked: (chapter: Chapter) => boolean,
  held: HeldFiles,
): StoryCopy | undefined {
  const isHere = (chapter: Chapter) =>
    filesOfChapter(latest.story, chapter).every(({ path }) => isDownloaded(held, path));

  let next = copy;
  if (copy && copy.story !== latest.story && successorsOf(copy, latest).every(isHere)) {
    // Still the story's, in a record that only a later app can read.
    const unreadable = copy.chapters.filter(
      ({ id }) => latest.story.chapterIds.includes(id) && !holds(latest, id),
    );
    next = { story: latest.story, chapters: [...successorsOf(copy, latest), ...unreadable] };
  }
  const known = next ?? { story: latest.story, chapters: [] };
  const arrived = latest.chapters.filter(
    (chapter) => isAsked(chapter) && !holds(known, chapter.id) && isHere(chapter),
  );
  if (arrived.length > 0) return { ...known, chapters: [...known.chapters, ...arrived] };
  return known.chapters.length > 0 ? known : undefined;
}
