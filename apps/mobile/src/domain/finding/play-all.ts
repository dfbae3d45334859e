import { type Circumstances, storyRefusal } from '@/domain/access/refusal';
import { wayInto } from '@/domain/access/way-in';
import { BEDTIME_MINUTES } from '@/domain/playback/sleep-timer';
import { type Playlist, type StoryOfKind, stepOf } from '@/domain/playlist/playlist';
import { chapterTrack } from '@/domain/playlist/track';

/** Story after story, each told whole. Past bedtime it gets the timer that a soundscape would. */
export function playAll(
  wanted: StoryOfKind[],
  circumstances: Circumstances,
  isPastBedtime: boolean,
): Playlist {
  const playable = wanted.filter(({ story }) => !storyRefusal(circumstances, story));
  // With none in reach the first is kept, so that the player gives its reason.
  const stories = playable.length > 0 ? playable : wanted.slice(0, 1);
  return {
    origin: 'play-all',
    timer: isPastBedtime ? BEDTIME_MINUTES : null,
    steps: stories.flatMap(({ story, kind }, part) => {
      const start = wayInto(circumstances, { story, kind });
      return story.chapters[start.kind]
        .slice(start.index)
        .map((chapter) =>
          stepOf(chapterTrack(story, chapter), { from: 'start', ifRefused: 'skip', part }),
        );
    }),
  };
}
