import type { AgeLayer, Story } from '@fanoos/catalog';
import type { Refusal } from './refusal';
import { playableFirst } from './refusal';

/** What plays comes before what doesn't, and within each the child's own layer leads. */
export function orderStories<T extends Pick<Story, 'ageLayer' | 'isFree'>>(
  stories: T[],
  layer: AgeLayer,
  refusalOf: (story: T) => Refusal | null,
): T[] {
  // The free stories are one of each category, so a shelf opens varied with Premium too.
  const rank = ({ ageLayer, isFree }: T) => (ageLayer === layer ? 0 : 2) + (isFree ? 0 : 1);
  return playableFirst(
    [...stories].sort((a, b) => rank(a) - rank(b)),
    refusalOf,
  );
}
