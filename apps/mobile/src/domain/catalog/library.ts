import type {
  Chapter,
  ChapterKind,
  Collection,
  Dua,
  Manifest,
  Recitation,
  Soundscape,
  Story,
} from '@fanoos/catalog';
import { chapterKinds } from '@fanoos/catalog';
import { SECOND, sum } from '@/lib/numbers';
import { type Audible, durationMsOf, type Voice, type Voiced } from './voice';

export interface LibraryStory extends Story {
  chapters: Record<ChapterKind, Voiced<Chapter>[]>;
  /** Who in the family has recorded any of it. */
  speakers?: string[];
}

export interface Library {
  stories: LibraryStory[];
  soundscapes: Soundscape[];
  duas: Voiced<Dua>[];
  recitations: Voiced<Recitation>[];
  collections: Collection[];
  /** The family's own. They aren't among `stories`, but are found by id. */
  ownStories: LibraryStory[];
  /** By child id. */
  goodnights: ReadonlyMap<string, Voice>;
  storyById: ReadonlyMap<string, LibraryStory>;
  chapterById: ReadonlyMap<string, Chapter>;
}

export const storiesIn = ({ storyById }: Library, ids: string[]) =>
  ids.map((id) => storyById.get(id)).filter((story) => story !== undefined);

export const chaptersOf = ({ chapters }: LibraryStory) => [...chapters.full, ...chapters.micro];

/** The same for every telling of one tale. */
export const taleOf = ({ id, taleId }: Story) => taleId ?? id;

export const secondsOf = (sounds: Audible[]) => sum(sounds.map(durationMsOf)) / SECOND;

/** With only these stories in them. One that is left empty goes. */
const collectionsOf = (collections: Collection[], stories: Library['storyById']) =>
  collections
    .map((each) => ({ ...each, storyIds: each.storyIds.filter((id) => stories.has(id)) }))
    .filter(({ storyIds }) => storyIds.length > 0);

/** As if these stories had never been published. */
export function withoutStories(library: Library, isLeftOut: (story: Story) => boolean): Library {
  const leftOut = library.stories.filter(isLeftOut);
  if (leftOut.length === 0) return library;
  const storyById = new Map(library.storyById);
  for (const { id } of leftOut) storyById.delete(id);
  const isKept = (storyId: string) => storyById.has(storyId);
  return {
    ...library,
    stories: library.stories.filter(({ id }) => isKept(id)),
    storyById,
    chapterById: new Map([...library.chapterById].filter(([, { storyId }]) => isKept(storyId))),
    collections: collectionsOf(library.collections, storyById),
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
  const chapterById = new Map<string, Chapter>();

  for (const chapter of manifest?.chapters ?? []) chapterById.set(chapter.id, chapter);
  manifest?.stories.forEach(add);
  for (const { story, chapters } of older?.stories ?? []) {
    add({ ...(storyById.get(story.id) ?? story), coverPath: story.coverPath });
    for (const chapter of chapters) chapterById.set(chapter.id, chapter);
  }
  for (const chapter of chapterById.values()) {
    storyById.get(chapter.storyId)?.chapters[chapter.kind].push(chapter);
  }
  for (const { id, chapters } of storyById.values()) {
    for (const kind of chapterKinds) chapters[kind].sort((a, b) => a.order - b.order);
    if (chapters.full.length + chapters.micro.length === 0) storyById.delete(id);
  }
  return {
    stories: [...storyById.values()],
    soundscapes: withCopies(manifest?.soundscapes, older?.soundscapes),
    duas: withCopies(manifest?.duas, older?.duas),
    recitations: manifest?.recitations ?? [],
    collections: collectionsOf(manifest?.collections ?? [], storyById),
    ownStories: [],
    goodnights: new Map(),
    storyById,
    chapterById,
  };
}
