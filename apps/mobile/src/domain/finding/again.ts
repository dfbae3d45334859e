import { chapterKinds } from '@fanoos/catalog';
import { isLocked, playableFirst, storyRefusal } from '@/domain/access/refusal';
import { storiesIn } from '@/domain/catalog/library';
import { lastHeardAt } from '@/domain/listening/place';
import type { StoryOfKind } from '@/domain/playlist/playlist';
import { shiftDay } from '@/lib/calendar';
import { distinctBy } from '@/lib/distinct-by';
import { fullestKind, type Viewpoint } from './viewpoint';

const LATELY_DAYS = 30;
const MOST_FINISHED = 8;

/** Each story once, the latest first, at the length that was last heard to its end. */
function latelyFinished({ library, places, today }: Viewpoint): StoryOfKind[] {
  const since = shiftDay(today, -LATELY_DAYS);
  const finished = library.stories
    .flatMap((story) =>
      chapterKinds.flatMap((kind) => {
        const chapters = story.chapters[kind];
        const endedOn = places[chapters.at(-1)?.id ?? '']?.finishedOn.at(-1) ?? '';
        return endedOn >= since ? { story, kind, heardAt: lastHeardAt(chapters, places) } : [];
      }),
    )
    .sort((a, b) => b.heardAt - a.heardAt);
  return distinctBy(finished, ({ story }) => story);
}

/** What the Again shelf holds: favourites, then stories lately finished. None is padlocked. */
export function storiesToHearAgain(viewpoint: Viewpoint): StoryOfKind[] {
  const { library, circumstances, favourites } = viewpoint;
  const isOpen = ({ story }: StoryOfKind) => !isLocked(circumstances, story);
  const loved = storiesIn(library, favourites).map((story) => ({
    story,
    kind: fullestKind(story),
  }));
  const finished = latelyFinished(viewpoint).filter(({ story }) => !favourites.includes(story.id));
  return playableFirst(
    [...loved.filter(isOpen), ...finished.filter(isOpen).slice(0, MOST_FINISHED)],
    ({ story }) => storyRefusal(circumstances, story),
  );
}
