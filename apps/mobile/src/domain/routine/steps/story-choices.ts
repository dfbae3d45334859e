import type { Chapter, ChapterKind } from '@fanoos/catalog';
import { type LibraryStory, secondsOf, storiesIn, taleOf } from '@/domain/catalog/library';
import { layerOf } from '@/domain/family/profile';
import { chapterToContinue, lastHeardAt } from '@/domain/listening/place';
import { firstThose } from '@/lib/first-those';
import { laterNights, nextNight, seriesIn } from '../series';
import type { Setting } from './part';

const LONG_TELLING_SEC = 12 * 60;

export const storyChoices = ['new', 'favourite', 'series', 'fixed'] as const;

export type StoryChoice = (typeof storyChoices)[number];

type Wish = { id: string | null; kind: ChapterKind };

export const isLongTelling = (chapters: Chapter[]) => secondsOf(chapters) >= LONG_TELLING_SEC;

const whenHeard =
  ({ places }: Setting) =>
  ({ chapters }: LibraryStory) =>
    Math.max(lastHeardAt(chapters.full, places), lastHeardAt(chapters.micro, places));

const isLongUnderWay = (chapters: Chapter[], { places }: Setting) =>
  isLongTelling(chapters) && chapterToContinue(chapters, places) !== null;

/**
 * The child's own layer first. In it, a long telling that is under way, then what was never heard,
 * then what was heard longest ago.
 */
function freshestFirst({ kind }: Wish, setting: Setting): LibraryStory[] {
  const { library, child, taken } = setting;
  const outOfTurn = new Set(laterNights(kind, setting));
  const heardAt = whenHeard(setting);
  const knownTales = new Set(library.stories.filter(heardAt).map(taleOf));

  function ranksOf(story: LibraryStory): number[] {
    return [
      story.ageLayer !== layerOf(child),
      outOfTurn.has(story),
      !isLongUnderWay(story.chapters[kind], setting),
      heardAt(story),
      knownTales.has(taleOf(story)),
      isLongTelling(story.chapters[kind]),
    ].map(Number);
  }

  return library.stories
    .filter(({ id }) => !taken.includes(id))
    .map((story) => ({ story, ranks: ranksOf(story) }))
    .sort((a, b) => a.ranks.reduce((order, rank, at) => order || rank - (b.ranks[at] ?? 0), 0))
    .map(({ story }) => story);
}

/** They take turns, though a long one is first heard out. With none yet, it is something new. */
function favouritesInTurn(wish: Wish, setting: Setting): LibraryStory[] {
  const heardAt = whenHeard(setting);
  const inTurn = storiesIn(setting.library, setting.favourites)
    .filter(({ id }) => !setting.taken.includes(id))
    .sort((a, b) => heardAt(a) - heardAt(b));
  if (inTurn.length === 0) return freshestFirst(wish, setting);
  return firstThose(inTurn, ({ chapters }) => isLongUnderWay(chapters[wish.kind], setting));
}

/** The stories that each choice asks for, the best first. */
export const storiesWanted: Record<StoryChoice, (wish: Wish, setting: Setting) => LibraryStory[]> =
  {
    new: freshestFirst,
    favourite: favouritesInTurn,
    fixed: (wish, { library }) => library.stories.filter(({ id }) => id === wish.id),
    series: (wish, setting) =>
      seriesIn(setting.library)
        .filter(({ id }) => id === wish.id)
        .flatMap((series) => nextNight(series, wish.kind, setting) ?? []),
  };
