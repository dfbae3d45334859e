import type { Problem } from '../content-error';
import type { StorySource } from '../story';
import { groupsOf } from './lists';

const MOST_STORIES_A_DUA = 5;

export function checkSources({ sources, file, lineOf }: StorySource): Problem[] {
  return sources.flatMap((source, index) => {
    if (/\d/.test(source)) return [];
    const message = `give the verse or hadith number of "${source}"`;
    return { file, line: lineOf('sources', index), message };
  });
}

export function checkDuaLinks(stories: StorySource[]): Problem[] {
  const linked = stories.filter(({ dua }) => dua);
  return groupsOf(linked, ({ dua }) => dua).flatMap((group) => {
    const served = group.slice(0, MOST_STORIES_A_DUA).map(({ id }) => id);
    return group.slice(MOST_STORIES_A_DUA).map(({ dua, file, lineOf }) => ({
      file,
      line: lineOf('dua'),
      message: `"${dua}" already serves ${served.length} stories (${served.join(', ')}); link another du’a, or none`,
    }));
  });
}

export function checkFreeStories(stories: StorySource[]): Problem[] {
  return groupsOf(stories, ({ category, layer }) => `${category} ${layer}`)
    .filter((shelf) => !shelf.some(({ free }) => free))
    .map(([{ category, layer, file, lineOf }]) => ({
      file,
      line: lineOf('free'),
      message: `no ${layer} story in ${category} is free; make this one free, or another`,
    }));
}
