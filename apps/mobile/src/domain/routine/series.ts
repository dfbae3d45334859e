import type { ChapterKind, Collection } from '@fanoos/catalog';
import { type Library, type LibraryStory, storiesIn } from '@/domain/catalog/library';
import { chapterToContinue, isFinished, lastHeardAt } from '@/domain/listening/place';
import type { Situation } from './situation';

export const seriesIn = ({ collections }: Library) =>
  collections.filter(({ isSeries }) => isSeries);

/** The first night that isn't finished. A series that has been heard through goes round again. */
export function nextNight(
  series: Collection,
  kind: ChapterKind,
  { library, places }: Pick<Situation, 'library' | 'places'>,
) {
  const nights = storiesIn(library, series.storyIds).filter(
    ({ chapters }) => chapters[kind].length > 0,
  );
  const unfinished = nights.find(({ chapters }) => !isFinished(chapters[kind], places));
  if (unfinished) return unfinished;
  const heardAt = nights.map(({ chapters }) => lastHeardAt(chapters[kind], places));
  const latest = heardAt.lastIndexOf(Math.max(...heardAt));
  const isUnderWay = chapterToContinue(nights[latest]?.chapters[kind] ?? [], places) !== null;
  return nights[isUnderWay ? latest : (latest + 1) % nights.length];
}

/** The nights that would come out of turn, in every series. */
export const laterNights = (kind: ChapterKind, situation: Situation) =>
  seriesIn(situation.library).flatMap((series) => {
    const next = nextNight(series, kind, situation);
    return storiesIn(situation.library, series.storyIds).filter((night) => night !== next);
  });

export function nightAfter({ id }: LibraryStory, library: Library): LibraryStory | undefined {
  const series = seriesIn(library).find(({ storyIds }) => storyIds.includes(id));
  const later = series?.storyIds.slice(series.storyIds.indexOf(id) + 1) ?? [];
  return storiesIn(library, later)[0];
}
