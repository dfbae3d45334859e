import { readMedia } from '../built';
import { type Problem, readEach } from '../content-error';
import { readLibrary } from '../library';
import type { StorySource } from '../story';
import { checkDuaLinks, checkFreeStories, checkSources } from './front-matter';
import { checkHonorifics } from './honorifics';
import { checkChapterCount, checkLengths } from './lengths';
import { checkMediaSize } from './media-size';
import { checkOpeningsAndEndings, checkTitles } from './repeats';
import { checkSharedRuns } from './shared-runs';

/** All that is wrong in a content folder. The rules are applied once every file can be read. */
export function checkContent(contentDir: string): Problem[] {
  const problems: Problem[] = [];
  const [library] = readEach([contentDir], problems, readLibrary);
  if (!library) return problems;
  const built = readMedia(library, problems);
  return [
    ...checkScripts(library.stories),
    ...problems,
    ...built.stories.flatMap(checkLengths),
    ...checkMediaSize(built, contentDir),
  ];
}

/** The rules that need no audio, so that a script can be mended before it is narrated. */
export function checkScripts(stories: StorySource[]): Problem[] {
  return [
    ...stories.flatMap(checkSources),
    ...stories.flatMap(checkChapterCount),
    ...stories.flatMap(checkHonorifics),
    ...checkTitles(stories),
    ...checkOpeningsAndEndings(stories),
    ...checkSharedRuns(stories),
    ...checkDuaLinks(stories),
    ...checkFreeStories(stories),
  ];
}
