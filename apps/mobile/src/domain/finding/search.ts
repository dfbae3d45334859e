import type { AgeLayer, Dua } from '@fanoos/catalog';
import MiniSearch from 'minisearch';
import { ownLayerFirst } from '@/domain/access/ordering';
import {
  type Circumstances,
  playableFirst,
  refusalOf,
  storyRefusal,
} from '@/domain/access/refusal';
import type { Library, LibraryStory } from '@/domain/catalog/library';
import { sourceOf } from '@/domain/catalog/voice';
import { plainWords, soundOf } from './spelling';

export const MAX_QUERY_LENGTH = 80;
const FILLERS = new Set(['a', 'about', 'and', 'for', 'of', 'stories', 'story', 'the']);
const MOST_SUGGESTED = 8;
const LONGEST_SUGGESTION = 18;

export type Item = LibraryStory | Dua;

export const isStory = (item: Item): item is LibraryStory => 'chapters' in item;

export const keyOf = (item: Item) => `${isStory(item) ? 'story' : 'dua'}/${item.id}`;

interface Findings {
  stories: LibraryStory[];
  duas: Dua[];
}

const storyEntry = (story: LibraryStory) => ({
  title: story.title,
  names: [story.figure, story.figureArabic, ...(story.otherNames ?? [])].join(' '),
  words: story.value,
});

const duaEntry = (dua: Dua) => ({
  title: dua.title,
  names: 'du’as',
  words: [dua.when, dua.transliteration, dua.arabic, dua.meaning].join(' '),
});

/** A short word is too like too many others to be forgiven a wrong letter. */
const slipsAllowedIn = ({ length }: string) => Number(length >= 4) + Number(length >= 8);

function buildIndex({ stories, duas }: Library) {
  const entries = [...stories.map(storyEntry), ...duas.map(duaEntry)];
  function indexBy(processTerm: (word: string) => string) {
    const index = new MiniSearch({
      fields: ['title', 'names', 'words'],
      tokenize: plainWords,
      processTerm,
      searchOptions: { combineWith: 'AND', prefix: true, boost: { title: 3, names: 2 } },
    });
    index.addAll(entries.map((entry, id) => ({ ...entry, id })));
    return index;
  }
  return { spelt: indexBy((word) => word), sounded: indexBy(soundOf) };
}

const indexes = new WeakMap<Library, ReturnType<typeof buildIndex>>();

/** A screen calls it once it is drawn, so that the first letter doesn't wait for it. */
export function indexOf(library: Library) {
  const index = indexes.get(library) ?? buildIndex(library);
  indexes.set(library, index);
  return index;
}

/** The best match first. It tries the words as spelt, then as they sound, then with slips. */
export function search(library: Library, typed: string): Findings {
  const { stories, duas } = library;
  const words = plainWords(typed.slice(0, MAX_QUERY_LENGTH));
  const query = words.filter((word) => !FILLERS.has(word)).join(' ') || words.join(' ');
  if (query === '') return { stories: [], duas: [] };
  const index = indexOf(library);
  let hits = index.spelt.search(query);
  if (hits.length === 0) hits = index.sounded.search(query);
  if (hits.length === 0) hits = index.sounded.search(query, { fuzzy: slipsAllowedIn });
  return {
    stories: hits.flatMap(({ id }) => stories[id] ?? []),
    duas: hits.flatMap(({ id }) => duas[id - stories.length] ?? []),
  };
}

/** What plays comes first, and a tale in the child's own layer before its other tellings. */
export function inChildsOrder(found: Findings, layer: AgeLayer, circumstances: Circumstances) {
  const refusalFor = (item: Item) =>
    isStory(item)
      ? storyRefusal(circumstances, item)
      : refusalOf(circumstances, item, sourceOf(item));
  const stories = ownLayerFirst(found.stories, layer, refusalFor);
  return playableFirst([...stories, ...found.duas], refusalFor);
}

export function suggestionsFrom(stories: LibraryStory[]) {
  const isShort = ({ length }: string) => length > 0 && length <= LONGEST_SUGGESTION;
  const some = (words: string[]) => [...new Set(words.filter(isShort))].slice(0, MOST_SUGGESTED);
  return {
    figures: some(stories.map(({ figure }) => figure)),
    values: some(stories.map(({ value }) => value)),
  };
}
