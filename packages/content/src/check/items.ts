import type { Problem } from '../content-error';
import { creditsOf } from '../credits';
import type { DuaSource } from '../dua';
import type { Listing } from '../library';
import type { StorySource } from '../story';
import { groupsOf } from './lists';

/** Parents must never be told that a person reads what a machine does. */
export function checkNarrator(item: StorySource | DuaSource): Problem[] {
  const { narrator, voice } = creditsOf(item);
  if (voice || !narrator) return [];
  const message = `recordings/ holds no reading by ${narrator}; add one, or take out this line`;
  return [{ file: item.file, line: item.lineOf('narrator'), message }];
}

/** Phones are told of a withdrawal by id alone. */
export function checkIds(listings: Listing[]): Problem[] {
  const known = listings.filter(({ standing }) => standing !== 'draft');
  return groupsOf(known, ({ id }) => id).flatMap(([, ...others]) =>
    others.map(({ folder }) => ({
      file: folder,
      message: 'a story and a du’a have this name; rename the newer folder',
    })),
  );
}
