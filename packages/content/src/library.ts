import { existsSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { type CollectionSource, readCollection } from './collection';
import { failOn, type Problem, readEach } from './content-error';
import { type DuaSource, readDua } from './dua';
import { type Glossary, readGlossary } from './glossary';
import { readSoundscape, type SoundscapeSource } from './soundscape';
import { readStory, type StorySource } from './story';
import { joinTellings } from './tales';

/** Everything an editor writes, each list in its `order`. */
export interface Library {
  glossary: Glossary;
  stories: StorySource[];
  duas: DuaSource[];
  soundscapes: SoundscapeSource[];
  collections: CollectionSource[];
}

export type Shelf = Exclude<keyof Library, 'glossary'>;

/** Throws one `ContentError` that names the mistakes of every item. */
export function readLibrary(contentDir: string): Library {
  const problems: Problem[] = [];
  const readShelf = <Item extends { order: number }>(
    shelf: Shelf,
    read: (folder: string) => Item,
  ) => readEach(listFolders(contentDir, shelf), problems, read).sort((a, b) => a.order - b.order);

  const glossary = readGlossary(contentDir);
  const idsOn = (shelf: Shelf) => listFolders(contentDir, shelf).map((folder) => basename(folder));
  const known = { stories: idsOn('stories'), duas: idsOn('duas') };
  const stories = readShelf('stories', (folder) => readStory(folder, glossary, known));
  const library = {
    glossary,
    stories: joinTellings(stories, problems),
    duas: readShelf('duas', readDua),
    soundscapes: readShelf('soundscapes', readSoundscape),
    collections: readShelf('collections', (folder) => readCollection(folder, known.stories)),
  };
  failOn(problems);
  return library;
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
