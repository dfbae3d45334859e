import { statSync } from 'node:fs';
import type { Chapter, Collection, Dua, Soundscape, Story } from '@fanoos/catalog';
import {
  type BuiltCollection,
  type BuiltDua,
  type BuiltLibrary,
  type BuiltSoundscape,
  type BuiltStory,
  creditsOf,
  typeset,
} from '@fanoos/content';
import type { Catalog } from '../db/schema';
import { toRecitations } from './recitations';

/** Gives a built file its path under `/media/`, inside the named folder. */
export type PathOf = (folder: string, file: string) => string;

/** An id among `withdrawn` that is back in the library is withdrawn no more. */
export function toCatalog(library: BuiltLibrary, withdrawn: string[], pathOf: PathOf): Catalog {
  const listed = new Set([...library.stories, ...library.duas].map(({ id }) => id));
  return {
    stories: library.stories.map((story) => toStory(story, pathOf)),
    chapters: library.stories.flatMap((story) => toChapters(story, pathOf)),
    soundscapes: library.soundscapes.map((soundscape) => toSoundscape(soundscape, pathOf)),
    recitations: toRecitations(library, pathOf),
    duas: library.duas.map((dua) => toDua(dua, pathOf)),
    collections: library.collections.map((collection) => toCollection(collection, pathOf)),
    withdrawn: [...new Set(withdrawn)].filter((id) => !listed.has(id)).sort(),
  };
}

/** Where any release may have put the media of what is withdrawn. */
export function withdrawnFolders({ withdrawn }: Catalog): string[] {
  return withdrawn.flatMap((id) => [`stories/${id}`, `duas/${id}`]);
}

function toStory(story: BuiltStory, pathOf: PathOf): Story {
  const { figure, honorific } = story;
  return {
    id: story.id,
    title: story.title,
    summary: story.summary,
    figure: typeset(figure.kind === 'prophet' ? `Prophet ${figure.english}` : figure.english),
    honorific: typeset(honorific?.english ?? ''),
    figureArabic: honorific ? `${figure.arabic} ${honorific.arabic}` : figure.arabic,
    category: story.category,
    ageLayer: story.layer,
    isFree: story.free,
    chapterIds: story.chapters.map(({ id }) => id),
    coverPath: pathOf(`stories/${story.id}`, story.imageFile),
    tint: story.tint,
    sources: story.sources,
    value: story.value,
    question: story.question,
    duaId: story.dua,
    taleId: story.tale ?? undefined,
    note: story.note ?? undefined,
    addedOn: story.added ?? undefined,
    otherNames: figure.aliases.length > 0 ? figure.aliases : undefined,
    ...creditsOf(story),
  };
}

function toChapters(story: BuiltStory, pathOf: PathOf): Chapter[] {
  const folder = `stories/${story.id}`;
  return story.chapters.map((chapter) => ({
    id: chapter.id,
    storyId: story.id,
    kind: chapter.kind,
    order: chapter.order,
    title: chapter.title,
    durationSec: toSeconds(chapter.durationMs),
    audioPath: pathOf(folder, chapter.audioFile),
    transcriptPath: pathOf(folder, chapter.transcriptFile),
    bytes: statSync(chapter.audioFile).size,
    paragraphs: chapter.paragraphs.map(({ sentences }) => sentences.length),
  }));
}

function toSoundscape(soundscape: BuiltSoundscape, pathOf: PathOf): Soundscape {
  const folder = `soundscapes/${soundscape.id}`;
  return {
    id: soundscape.id,
    name: soundscape.name,
    loopPath: pathOf(folder, soundscape.loopFile),
    picturePath: pathOf(folder, soundscape.imageFile),
    isFree: soundscape.free,
  };
}

function toDua(dua: BuiltDua, pathOf: PathOf): Dua {
  const folder = `duas/${dua.id}`;
  const { dua: spoken, practice } = dua.tracks;
  return {
    id: dua.id,
    title: dua.title,
    occasion: dua.occasion,
    when: dua.when,
    arabic: dua.arabic,
    transliteration: dua.phrases.map(({ transliteration }) => transliteration).join(' '),
    meaning: dua.meaning,
    source: dua.source,
    count: dua.count,
    audioPath: pathOf(folder, spoken.audioFile),
    durationSec: toSeconds(spoken.durationMs),
    picturePath: pathOf(folder, dua.imageFile),
    isFree: dua.free,
    phrases: spoken.phrases.map(({ phonemes: _, ...phrase }) => phrase),
    practice: {
      audioPath: pathOf(folder, practice.audioFile),
      durationSec: toSeconds(practice.durationMs),
      phrases: practice.phrases.map(({ startMs, endMs }) => ({ startMs, endMs })),
    },
    ...creditsOf(dua),
  };
}

function toCollection(collection: BuiltCollection, pathOf: PathOf): Collection {
  return {
    id: collection.id,
    title: collection.title,
    summary: collection.summary,
    picturePath: pathOf(`collections/${collection.id}`, collection.imageFile),
    storyIds: collection.stories,
    isSeries: collection.series ?? false,
  };
}

/** Rounded up, so that every timing lies inside the stated length. */
function toSeconds(durationMs: number): number {
  return Math.ceil(durationMs / 1000);
}
