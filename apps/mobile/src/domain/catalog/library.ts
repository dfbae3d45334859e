import type {
  Chapter,
  ChapterKind,
  Collection,
  Dua,
  Manifest,
  Soundscape,
  Story,
} from '@fanoos/catalog';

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

/** A downloaded chapter keeps its own records, so it outlives any change to the catalog. */
export function buildLibrary(
  manifest: Manifest | undefined,
  downloaded: { story: Story; chapter: Chapter }[],
): Library {
  const storyById = new Map<string, LibraryStory>();
  const add = (story: Story) =>
    storyById.set(story.id, { ...story, chapters: { full: [], micro: [] } });
  const chapterById = new Map(manifest?.chapters.map((chapter) => [chapter.id, chapter]));

  manifest?.stories.forEach(add);
  for (const { story, chapter } of downloaded) {
    add({ ...(storyById.get(story.id) ?? story), coverPath: story.coverPath });
    chapterById.set(chapter.id, chapter);
  }
  for (const chapter of [...chapterById.values()].sort((a, b) => a.order - b.order)) {
    storyById.get(chapter.storyId)?.chapters[chapter.kind].push(chapter);
  }
  for (const { id, chapters } of storyById.values()) {
    if (chapters.full.length + chapters.micro.length === 0) storyById.delete(id);
  }
  return {
    stories: [...storyById.values()],
    soundscapes: manifest?.soundscapes ?? [],
    duas: manifest?.duas ?? [],
    collections: manifest?.collections ?? [],
    storyById,
    chapterById,
  };
}
