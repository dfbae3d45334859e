import type { ChapterKind } from '@fanoos/catalog';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useApp, useStore } from '@/core/app-context';
import { storyRefusal } from '@/domain/access/refusal';
import { wayInto } from '@/domain/access/way-in';
import { type LibraryStory, secondsOf } from '@/domain/catalog/library';
import { isPastBedtime } from '@/domain/family/bedtime';
import { playAll } from '@/domain/finding/play-all';
import { chapterToContinue, isFinished } from '@/domain/listening/place';
import { type Playlist, type StoryOfKind, storyPlaylist } from '@/domain/playlist/playlist';
import { chapterTrack } from '@/domain/playlist/track';
import { useAnswerRefusal, useCircumstances } from '@/features/access/useAccess';
import { useControls } from '@/features/player/usePlayback';
import { useChild } from '@/features/profiles/useChild';
import { lengthText } from '@/lib/wording';

/** A child's screens take stories from here or from their shelves, never from the whole library. */
export const useChildLibrary = () => useStore(useApp().finding.hiding.libraryOf(useChild().id));

export const useShelves = () => useStore(useApp().finding.shelves(useChild().id));

export const lengthOf = (story: LibraryStory, kind: ChapterKind) =>
  lengthText(secondsOf(story.chapters[kind]));

/** What a story's tile or row shows, and the way to its page. */
export function useStoryLink(wanted: StoryOfKind) {
  const { story } = wanted;
  const { circumstances, finding, progress } = useApp();
  const { id } = useChild();
  const answerRefusal = useAnswerRefusal();
  const refusal = useStore(circumstances, (now) => storyRefusal(now, story));
  const kind = useStore(circumstances, (now) => wayInto(now, wanted).kind);
  const hasArrived = useStore(finding.arrivals.ids, (ids) => ids.includes(story.id));
  const wasOpened = useStore(finding.arrivals.opened(id), (ids) => ids.includes(story.id));
  return {
    kind,
    refusal,
    isNew: hasArrived && !wasOpened,
    isFinished: useStore(progress.places(id), (places) => isFinished(story.chapters[kind], places)),
    open() {
      finding.arrivals.open(id, story.id);
      if (refusal === 'premium') answerRefusal(refusal, { story: story.id });
      else router.navigate({ pathname: '/story/[id]', params: { id: story.id, kind } });
    },
  };
}

/** Plays a story from a chapter, or from the nearest that can play. */
export function usePlayStory() {
  const { circumstances } = useApp();
  const { playAndOpen } = useControls();
  return (wanted: StoryOfKind, from = 0, shape = (playlist: Playlist) => playlist) => {
    const { kind, index } = wayInto(circumstances.getState(), wanted, from);
    playAndOpen(shape(storyPlaylist(wanted.story, kind)), index);
  };
}

/** Plays a story from wherever the child had got to. */
export function usePlayOn() {
  const playStory = usePlayStory();
  const places = useApp().progress.places(useChild().id);
  return ({ story, kind }: StoryOfKind) => {
    const chapters = story.chapters[kind];
    const underWay = chapterToContinue(chapters, places.getState());
    playStory({ story, kind }, underWay ? chapters.indexOf(underWay) : 0);
  };
}

/** Has the chapter that `usePlayOn` would start fetched while the screen is in front. */
export function useReadied({ story, kind }: StoryOfKind) {
  const { progress, readying } = useApp();
  const chapters = story.chapters[kind];
  const chapter = useStore(
    progress.places(useChild().id),
    (places) => chapterToContinue(chapters, places) ?? chapters[0],
  );
  useFocusEffect(
    useCallback(
      () => chapter && readying.expect(chapterTrack(story, chapter)),
      [readying, story, chapter],
    ),
  );
}

export function usePlayAll() {
  const { now } = useApp();
  const { bedtime } = useChild();
  const { playAndOpen } = useControls();
  const circumstances = useCircumstances();
  return (stories: StoryOfKind[]) =>
    playAndOpen(playAll(stories, circumstances, isPastBedtime(bedtime, now.getState())));
}
