import { existsSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { type CollectionSource, readCollection } from './collection';
import { failOn, type Problem, readEach } from './content-error';
import { DUA_FILE_NAME, type DuaSource, readDua } from './dua';
import { type Glossary, readGlossary } from './glossary';
import { type RecitationSource, readRecitation } from './recitation';
import { readSoundscape, type SoundscapeSource } from './soundscape';
import { type Standing, standingOf } from './standing';
import { readStory, STORY_FILE_NAME, type StorySource } from './story';
import { joinTellings } from './tales';

/** Everything an editor writes, each list in its `order`. */
export interface Library {
  glossary: Glossary;
  stories: StorySource[];
  duas: DuaSource[];
  recitations: RecitationSource[];
  soundscapes: SoundscapeSource[];
  collections: CollectionSource[];
  /** Every story and du'a that has a folder, read or not. */
  listings: Listing[];
}

export type Shelf = 'stories' | 'duas' | 'recitations' | 'soundscapes' | 'collections';

export interface Listing {
  id: string;
  folder: string;
  standing: Standing;
}

/** All but drafts and withdrawn items. Throws one `ContentError` that names every mistake. */
export function readLibrary(contentDir: string): Library {
  const problems: Problem[] = [];
  const library = readSources(contentDir, ['released'], problems);
  failOn(problems);
  return library;
}

/** Keeps the items of these standings that read well, and notes why the others don't. */
export function readSources(contentDir: string, wanted: Standing[], problems: Problem[]): Library {
  const readAll = <Item extends { order: number }>(
    folders: string[],
    read: (folder: string) => Item,
  ) => readEach(folders, problems, read).sort((a, b) => a.order - b.order);
  const chosen = (listings: Listing[]) =>
    listings.filter(({ standing }) => wanted.includes(standing)).map(({ folder }) => folder);

  const glossary = readGlossary(contentDir);
  const { stories, duas } = listItems(contentDir);
  const known = { stories: stories.map(({ id }) => id), duas: duas.map(({ id }) => id) };
  const tellings = readAll(chosen(stories), (folder) => readStory(folder, glossary, known));
  return {
    glossary,
    stories: joinTellings(tellings, problems),
    duas: readAll(chosen(duas), readDua),
    recitations: readAll(listFolders(contentDir, 'recitations'), readRecitation),
    soundscapes: readAll(listFolders(contentDir, 'soundscapes'), readSoundscape),
    collections: readAll(listFolders(contentDir, 'collections'), (folder) =>
      readCollection(folder, known.stories),
    ),
    listings: [...stories, ...duas],
  };
}

export function listItems(contentDir: string): Record<'stories' | 'duas', Listing[]> {
  return {
    stories: listingsIn(listFolders(contentDir, 'stories'), STORY_FILE_NAME),
    duas: listingsIn(listFolders(contentDir, 'duas'), DUA_FILE_NAME),
  };
}

export function listFolders(contentDir: string, shelf: Shelf): string[] {
  const parent = join(contentDir, shelf);
  if (!existsSync(parent)) return [];
  return readdirSync(parent)
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => join(parent, name))
    .filter((path) => statSync(path).isDirectory());
}

function listingsIn(folders: string[], fileName: string): Listing[] {
  return folders.map((folder) => ({
    id: basename(folder),
    folder,
    standing: standingOf(join(folder, fileName)),
  }));
}
