import type { Collection } from '@fanoos/catalog';
import { ownLayerFirst } from '@/domain/access/ordering';
import { isLocked, storyRefusal } from '@/domain/access/refusal';
import { type LibraryStory, storiesIn } from '@/domain/catalog/library';
import type { StoryOfKind } from '@/domain/playlist/playlist';
import { nextNight } from '@/domain/routine/series';
import { firstThose } from '@/lib/first-those';
import { fullestKind, type Viewpoint } from './viewpoint';

export interface CollectionPage {
  collection: Collection;
  /** A series keeps its nights' order. */
  stories: LibraryStory[];
  nextNight: LibraryStory | undefined;
}

export const collectionPages = (viewpoint: Viewpoint): CollectionPage[] =>
  viewpoint.library.collections.map((collection) => {
    const { library, layer, circumstances } = viewpoint;
    const stories = storiesIn(library, collection.storyIds);
    if (collection.isSeries) {
      return { collection, stories, nextNight: nextNight(collection, 'full', viewpoint) };
    }
    const refusalOf = (story: LibraryStory) => storyRefusal(circumstances, story);
    return { collection, stories: ownLayerFirst(stories, layer, refusalOf), nextNight: undefined };
  });

/** None that is all padlocks. Those with something to hear in the child's own layer lead. */
export function collectionsForHome(pages: CollectionPage[], { layer, circumstances }: Viewpoint) {
  const openIn = ({ stories }: CollectionPage) =>
    stories.filter((story) => !isLocked(circumstances, story));
  return firstThose(
    pages.filter((page) => openIn(page).length > 0),
    (page) => openIn(page).some(({ ageLayer }) => ageLayer === layer),
  );
}

/** What Play all runs through. A series goes on from its next night. */
export const storiesToPlay = ({ stories, nextNight: next }: CollectionPage): StoryOfKind[] =>
  stories
    .slice(next ? stories.indexOf(next) : 0)
    .map((story) => ({ story, kind: fullestKind(story) }));
