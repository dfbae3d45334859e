import type { Collection } from '@fanoos/catalog';
import { chaptersOf, type Library } from '@/domain/catalog/library';
import { layerOf, type Profile } from '@/domain/family/profile';
import { lastHeardAt } from '@/domain/listening/place';
import type { RoutineStep } from '@/domain/routine/routine';
import type { Situation } from '@/domain/routine/situation';
import { sum } from '@/lib/numbers';
import { isDownloaded, weightOf, weightWithoutCover } from './files';
import { type Stock, statusOf } from './stock';

/** Stories that are downloaded together, with every picture, du'a and soundscape. */
export interface Pack {
  id: string;
  /** Whose or which stories they are. Null for all of them. */
  name: string | null;
  storyIds: string[];
}

export const wholePack = ({ stories }: Library): Pack => ({
  id: 'everything',
  name: null,
  storyIds: stories.map(({ id }) => id),
});

export const collectionPack = ({ id, title, storyIds }: Collection): Pack => ({
  id: `collection/${id}`,
  name: title,
  storyIds,
});

export const childPackId = ({ id }: Profile) => `child/${id}`;

/** Their own layer, and from the other what they love, have heard or get at bedtime. */
export function childPack(child: Profile, situation: Situation, steps: RoutineStep[]): Pack {
  const { library, favourites, places } = situation;
  const atBedtime = steps.flatMap((step) => {
    if (step.type !== 'story') return [];
    if (step.choice !== 'series') return step.id ?? [];
    return library.collections.find(({ id }) => id === step.id)?.storyIds ?? [];
  });
  const chosen = new Set([...favourites, ...atBedtime]);
  const stories = library.stories.filter(
    (story) =>
      story.ageLayer === layerOf(child) ||
      chosen.has(story.id) ||
      lastHeardAt(chaptersOf(story), places) > 0,
  );
  return { id: childPackId(child), name: child.name, storyIds: stories.map(({ id }) => id) };
}

/** What a pack of these stories, and these chapters besides, has to fetch. Null when nothing. */
export function lackOf(stock: Stock, storyIds: string[], chapterIds: string[] = []) {
  const { release, held } = stock;
  const [wholly, besides] = [new Set(storyIds), new Set(chapterIds)];
  const lacking = (release.manifest?.chapters ?? []).filter(
    (chapter) =>
      (wholly.has(chapter.storyId) || besides.has(chapter.id)) &&
      statusOf(stock, chapter) !== 'done',
  );
  const extras = release.extras.filter(({ path }) => !isDownloaded(held, path));
  const lack = {
    chapterIds: lacking.map(({ id }) => id),
    bytes: weightOf(extras) + sum(lacking.map(weightWithoutCover)),
  };
  return lack.chapterIds.length > 0 || lack.bytes > 0 ? lack : null;
}
