import type { AgeLayer, Story } from '@fanoos/catalog';
import { firstThose } from '@/lib/first-those';
import type { Refusal } from './refusal';
import { playableFirst } from './refusal';

type Ordering = <T extends Pick<Story, 'ageLayer' | 'isFree'>>(
  stories: T[],
  layer: AgeLayer,
  refusalOf: (story: T) => Refusal | null,
) => T[];

/** What plays comes before what doesn't, and within each the child's own layer leads. */
export const ownLayerFirst: Ordering = (stories, layer, refusalOf) =>
  playableFirst(
    firstThose(stories, ({ ageLayer }) => ageLayer === layer),
    refusalOf,
  );

/** The free stories are of every category, so with them ahead a shelf opens varied. */
export const orderStories: Ordering = (stories, layer, refusalOf) =>
  ownLayerFirst(
    firstThose(stories, ({ isFree }) => isFree),
    layer,
    refusalOf,
  );
