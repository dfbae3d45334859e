import { type ChapterKind, chapterKinds } from '@fanoos/catalog';
import * as z from 'zod/mini';
import type { LibraryStory } from '@/domain/catalog/library';
import { chapterToContinue, resumePosition } from '@/domain/listening/place';
import { stepOf } from '@/domain/playlist/playlist';
import { chapterTrack } from '@/domain/playlist/track';
import { firstFew } from '@/lib/first-few';
import { refusalIn } from '../situation';
import type { Part, Setting } from './part';
import { isLongTelling, type StoryChoice, storiesWanted, storyChoices } from './story-choices';

const MOST_TO_SWAP_FOR = 4;

export const storyStepSchema = z.object({
  type: z.literal('story'),
  choice: z.enum(storyChoices),
  /** Of the series or the fixed story. */
  id: z.nullable(z.string()),
  kind: z.enum(chapterKinds),
});

export type StoryStep = z.infer<typeof storyStepSchema>;

export const storyStep = (
  kind: ChapterKind,
  choice: StoryChoice = 'new',
  id: string | null = null,
): StoryStep => ({ type: 'story', choice, id, kind });

/** A long telling or a series goes on from its place. Any other story is told whole. */
export function tellingOf(story: LibraryStory, { kind, choice }: StoryStep, { places }: Setting) {
  const chapters = story.chapters[kind];
  const goesOn = isLongTelling(chapters) || (choice === 'series' && kind === 'full');
  const place = goesOn ? chapterToContinue(chapters, places) : null;
  return {
    heardMs: place ? resumePosition(place, places[place.id]) : 0,
    steps: chapters
      .slice(place ? chapters.indexOf(place) : 0)
      .map((chapter) =>
        stepOf(chapterTrack(story, chapter), { from: chapter === place ? 'saved' : 'start' }),
      ),
  };
}

const refusalOfStory = (story: LibraryStory, step: StoryStep, setting: Setting) =>
  tellingOf(story, step, setting)
    .steps.map(({ track }) => refusalIn(setting, track))
    .find(Boolean) ?? null;

/** Tonight's pick, then what the step asks for, then anything else. Most often the first will do. */
function* candidates(step: StoryStep, setting: Setting, wanted: LibraryStory[]) {
  const seen = new Set<LibraryStory>();
  const isNew = (story: LibraryStory) =>
    story.chapters[step.kind].length > 0 && !seen.has(story) && seen.add(story);
  yield* setting.library.stories.filter((story) => story.id === setting.held && isNew(story));
  yield* wanted.filter(isNew);
  yield* storiesWanted.new(step, setting).filter(isNew);
}

/** Null when any of the stories that the step asks for can play. */
function obstacleOf(step: StoryStep, setting: Setting, wanted: LibraryStory[]): Part['obstacle'] {
  if (wanted.some((story) => !refusalOfStory(story, step, setting))) return null;
  return wanted[0] ? refusalOfStory(wanted[0], step, setting) : 'gone';
}

export function storyPart(step: StoryStep, setting: Setting): Part {
  const wanted = storiesWanted[step.choice](step, setting);
  const firstWith = (refusal: 'offline' | null) =>
    firstFew(
      candidates(step, setting, wanted),
      1,
      (story) => refusalOfStory(story, step, setting) === refusal,
    )[0];
  // With none in reach one keeps its place, to be explained, and heard when the host is back.
  const story = firstWith(null) ?? firstWith('offline');
  return {
    ...(story ? tellingOf(story, step, setting) : { steps: [] }),
    phrase: 'a story',
    obstacle: obstacleOf(step, setting, wanted),
    pick: story?.id,
  };
}

/** A few stories that could play in place of the one that is held. */
export const storiesToSwapFor = (step: StoryStep, setting: Setting) =>
  firstFew(
    candidates(step, setting, storiesWanted[step.choice](step, setting)),
    MOST_TO_SWAP_FOR,
    (story) => story.id !== setting.held && !refusalOfStory(story, step, setting),
  );
