import { sep } from 'node:path';
import { type BuiltLibrary, readMedia } from '../built';
import { ContentError, failOn, type Problem } from '../content-error';
import { type Library, readSources } from '../library';
import { withoutDeadLinks } from '../links';
import type { Standing } from '../standing';
import type { StorySource } from '../story';
import { checkDua, checkFreeDuas } from './duas';
import { checkDuaLinks, checkFreeStories, checkSources } from './front-matter';
import { checkHonorifics } from './honorifics';
import { checkIds, checkNarrator } from './items';
import { checkChapterCount, checkLengths, checkNarratorsPace } from './lengths';
import { checkMediaSize } from './media-size';
import { checkOpeningsAndEndings, checkTitles } from './repeats';
import { checkSharedRuns } from './shared-runs';

export interface CheckedContent {
  library: BuiltLibrary;
  drafts: string[];
  withdrawn: string[];
  /** What should be mended, but holds up no release. */
  warnings: Problem[];
  /** What an editor should know, and may leave as it is. */
  advice: Problem[];
}

/**
 * What a release would hold, or one `ContentError` with all that stands in its way. The rules are
 * applied once every file can be read. In a preview `withDrafts` they only warn, as does a draft
 * that can't be played yet.
 */
export function checkContent(contentDir: string, { withDrafts = false } = {}): CheckedContent {
  const unfit: Problem[] = [];
  const sources = readSources(contentDir, withDrafts ? ['released', 'draft'] : ['released'], unfit);
  const listed = (wanted: Standing) => sources.listings.filter((each) => each.standing === wanted);
  const blocks = ({ file }: Problem) =>
    !listed('draft').some(({ folder }) => (file + sep).startsWith(folder + sep));
  failOn(unfit.filter(blocks));

  const library = withoutDeadLinks(readMedia(sources, unfit));
  const broken = checkRules(sources, library);
  failOn([...(withDrafts ? [] : broken), ...unfit.filter(blocks)]);
  if (library.stories.length === 0) {
    const message = 'there is no story to publish, and the app needs at least one';
    throw new ContentError(...unfit, { file: contentDir, message });
  }
  return {
    library,
    drafts: listed('draft').map(({ id }) => id),
    withdrawn: listed('withdrawn').map(({ id }) => id),
    warnings: [...unfit, ...broken, ...checkBalance(library, contentDir)],
    advice: library.stories.flatMap(checkNarratorsPace),
  };
}

function checkRules({ stories, duas, listings }: Library, built: BuiltLibrary): Problem[] {
  return [
    ...checkScripts(stories),
    ...duas.flatMap(checkDua),
    ...[...stories, ...duas].flatMap(checkNarrator),
    ...checkIds(listings),
    ...built.stories.flatMap(checkLengths),
  ];
}

/** These concern the library as a whole. They only warn, or they could hold up a withdrawal. */
function checkBalance(library: BuiltLibrary, contentDir: string): Problem[] {
  return [
    ...checkFreeStories(library.stories),
    ...checkFreeDuas(library.duas, contentDir),
    ...checkMediaSize(library, contentDir),
  ];
}

/** The rules that need no audio, so that a script can be mended before it is narrated. */
function checkScripts(stories: StorySource[]): Problem[] {
  return [
    ...stories.flatMap(checkSources),
    ...stories.flatMap(checkChapterCount),
    ...stories.flatMap(checkHonorifics),
    ...checkTitles(stories),
    ...checkOpeningsAndEndings(stories),
    ...checkSharedRuns(stories),
    ...checkDuaLinks(stories),
  ];
}
