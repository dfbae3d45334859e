import type { Chapter, ChapterKind } from '@fanoos/catalog';
import type { LibraryStory } from '@/domain/catalog/library';
import { layerOf } from '@/domain/family/profile';
import { chapterToContinue, lastHeardAt } from '@/domain/listening/place';
import { sum } from '@/lib/numbers';
import { laterNights, nextNight, seriesIn } from '../series';
import type { Setting } from './part';

const LONG_TELLING_SEC = 12 * 60;

export const storyChoices = ['new', 'series', 'fixed'] as const;

export type StoryChoice = (typeof storyChoices)[number];

type Wish = { id: string | null; kind: ChapterKind };

export const isLongTelling = (chapters: Chapter[]) =>
  sum(chapters.map(({ durationSec }) => durationSec)) >= LONG_TELLING_SEC;

/**
 * The child's own layer first. In it, a long telling that is under way, then what was never heard,
 * then what was heard longest ago.
 */
function freshestFirst({ kind }: Wish, setting: Setting): LibraryStory[] {
  const { library, places, child, taken } = setting;
  const outOfTurn = laterNights(kind, setting);
  const heardAt = ({ chapters }: LibraryStory) =>
    lastHeardAt([...chapters.full, ...chapters.micro], places);
  const taleOf = ({ id, taleId }: LibraryStory) => taleId ?? id;
  const knownTales = new Set(library.stories.filter(heardAt).map(taleOf));

  function ranksOf(story: LibraryStory): number[] {
    const isLong = isLongTelling(story.chapters[kind]);
    return [
      story.ageLayer !== layerOf(child),
      outOfTurn.includes(story),
      !(isLong && chapterToContinue(story.chapters[kind], places)),
      heardAt(story),
      knownTales.has(taleOf(story)),
      isLong,
    ].map(Number);
  }

  return library.stories
    .filter(({ id }) => !taken.includes(id))
    .map((story) => ({ story, ranks: ranksOf(story) }))
    .sort((a, b) => a.ranks.map((rank, at) => rank - (b.ranks[at] ?? 0)).find(Boolean) ?? 0)
    .map(({ story }) => story);
}

/** The stories that each choice asks for, the best first. */
export const storiesWanted: Record<StoryChoice, (wish: Wish, setting: Setting) => LibraryStory[]> =
  {
    new: freshestFirst,
    fixed: (wish, { library }) => library.stories.filter(({ id }) => id === wish.id),
    series: (wish, setting) =>
      seriesIn(setting.library)
        .filter(({ id }) => id === wish.id)
        .flatMap((series) => nextNight(series, wish.kind, setting) ?? []),
  };
