import { basename } from 'node:path';
import {
  type ChapterSource,
  ContentError,
  type DuaSource,
  readBuiltDua,
  readBuiltStory,
  type StorySource,
} from '@fanoos/content';

// A track is up to date when publishing would accept it, so a damaged one is built again too.

const ART_FILE = /^(?:art\.json|(?:cover|picture)\.\w+)$/i;

export function isChapterUpToDate(story: StorySource, chapter: ChapterSource): boolean {
  return acceptsSpeech(() => readBuiltStory({ ...story, chapters: [chapter] }));
}

export function isDuaUpToDate(dua: DuaSource): boolean {
  return acceptsSpeech(() => readBuiltDua(dua));
}

function acceptsSpeech(readBuilt: () => unknown): boolean {
  try {
    readBuilt();
    return true;
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    // The picture is read after the speech has passed, and is another tool's to mend.
    return error.problems.every(({ file }) => ART_FILE.test(basename(file)));
  }
}
