import type { ChapterKind } from '@fanoos/catalog';
import { orderStories, ownLayerFirst } from '@/domain/access/ordering';
import { isLocked, storyRefusal } from '@/domain/access/refusal';
import { type LibraryStory, taleOf } from '@/domain/catalog/library';
import { isFinished } from '@/domain/listening/place';
import { storiesUnderWay } from '@/domain/listening/under-way';
import { firstThose } from '@/lib/first-those';
import { storiesToHearAgain } from './again';
import { collectionPages, collectionsForHome } from './collections';
import type { Viewpoint } from './viewpoint';

/** The most stories on one of Home's shelves. The Story List has them all. */
const SHELF_LENGTH = 12;

export type Shelves = ReturnType<typeof arrangeShelves>;

/** Every list of stories that a child browses. On Home, padlocks stand in `locked` alone. */
export function arrangeShelves(viewpoint: Viewpoint) {
  const { library, layer, circumstances, places } = viewpoint;
  const arrivals = new Set(viewpoint.arrivals);
  const isOpen = (story: LibraryStory) => !isLocked(circumstances, story);
  const refusalOf = (story: LibraryStory) => storyRefusal(circumstances, story);

  function listOf(kind: ChapterKind) {
    const stories = library.stories.filter(({ chapters }) => chapters[kind].length > 0);
    return orderStories(stories, layer, refusalOf);
  }

  const lists = { full: listOf('full'), micro: listOf('micro') };

  /** Finished stories make way, so that a child comes to see more than the first dozen. */
  function shelfOf(kind: ChapterKind, belongs: (story: LibraryStory) => boolean) {
    const stories = lists[kind].filter((story) => belongs(story) && isOpen(story));
    const newFirst = firstThose(stories, ({ id }) => arrivals.has(id));
    const unheardFirst = firstThose(
      newFirst,
      ({ chapters }) => !isFinished(chapters[kind], places),
    );
    return ownLayerFirst(unheardFirst, layer, refusalOf).slice(0, SHELF_LENGTH);
  }

  const open = firstThose(library.stories.filter(isOpen), ({ ageLayer }) => ageLayer === layer);
  const pages = collectionPages(viewpoint);
  return {
    lists,
    open,
    pages,
    collections: collectionsForHome(pages, viewpoint),
    again: storiesToHearAgain(viewpoint),
    underWay: storiesUnderWay(open, places),
    little: shelfOf('full', ({ ageLayer }) => ageLayer === 'little'),
    reader: shelfOf('full', ({ ageLayer }) => ageLayer === 'reader'),
    sleepy: shelfOf('micro', () => true),
    locked: lists.full.filter((story) => !isOpen(story)).slice(0, SHELF_LENGTH),
  };
}

/** None leads a child to a padlock. */
export const otherTellings = (story: LibraryStory, { open }: Pick<Shelves, 'open'>) =>
  open.filter((other) => other.id !== story.id && taleOf(other) === taleOf(story));
