import type {
  Chapter,
  ChapterKind,
  Collection,
  Dua,
  Manifest,
  Soundscape,
  Story,
} from '@fanoos/catalog';
import { sum } from '@/lib/numbers';

export interface LibraryStory extends Story {
  chapters: Record<ChapterKind, Chapter[]>;
}

export interface Library {
  stories: LibraryStory[];
  soundscapes: Soundscape[];
  duas: Dua[];
  collections: Collection[];
  storyById: ReadonlyMap<string, LibraryStory>;
  chapterById: ReadonlyMap<string, Chapter>;
}

export const storiesIn = ({ storyById }: Library, ids: string[]) =>
  ids.flatMap((id) => storyById.get(id) ?? []);

export const chaptersOf = ({ chapters }: LibraryStory) => [...chapters.full, ...chapters.micro];

/** The same for every telling of one tale. */
export const taleOf = ({ id, taleId }: Story) => taleId ?? id;

export const secondsOf = (chapters: Chapter[]) =>
  sum(chapters.map(({ durationSec }) => durationSec));

/** As if these stories had never been published. A collection that is left empty goes too. */
export function withoutStories(library: Library, isLeftOut: (story: Story) => boolean): Library {
  const storyById = new Map(library.storyById);
  for (const { id } of library.stories.filter(isLeftOut)) storyById.delete(id);
  const isKept = (storyId: string) => storyById.has(storyId);
  return {
    ...library,
    stories: library.stories.filter(({ id }) => isKept(id)),
    storyById,
    chapterById: new Map([...library.chapterById].filter(([, { storyId }]) => isKept(storyId))),
    collections: library.collections
      .map((collection) => ({ ...collection, storyIds: collection.storyIds.filter(isKept) }))
      .filter(({ storyIds }) => storyIds.length > 0),
  };
}

/** A story's record, with those of some or all of its chapters. */
export interface StoryCopy {
  story: Story;
  chapters: Chapter[];
}

/** Records that match the files on the device. */
export interface Copies {
  stories: StoryCopy[];
  soundscapes: Soundscape[];
  duas: Dua[];
}

const withCopies = <Item extends { id: string }>(items: Item[] = [], copies: Item[] = []) => [
  ...new Map([...items, ...copies].map((item) => [item.id, item])).values(),
];

/** An older copy takes the catalog's place until its correction is whole, or if it has none. */
export function buildLibrary(manifest?: Manifest, older?: Copies): Library {
  const storyById = new Map<string, LibraryStory>();
  const add = (story: Story) =>
    storyById.set(story.id, { ...story, chapters: { full: [], micro: [] } });
  const chapterById = new Map(manifest?.chapters.map((chapter) => [chapter.id, chapter]));

  manifest?.stories.forEach(add);
  for (const { story, chapters } of older?.stories ?? []) {
    add({ ...(storyById.get(story.id) ?? story), coverPath: story.coverPath });
    for (const chapter of chapters) chapterById.set(chapter.id, chapter);
  }
  for (const chapter of [...chapterById.values()].sort((a, b) => a.order - b.order)) {
    storyById.get(chapter.storyId)?.chapters[chapter.kind].push(chapter);
  }
  for (const { id, chapters } of storyById.values()) {
    if (chapters.full.length + chapters.micro.length === 0) storyById.delete(id);
  }
  return {
    stories: [...storyById.values()],
    soundscapes: withCopies(manifest?.soundscapes, older?.soundscapes),
    duas: withCopies(manifest?.duas, older?.duas),
    collections: manifest?.collections ?? [],
    storyById,
    chapterById,
  };
}
