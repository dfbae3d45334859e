import type { ChapterKind } from '@fanoos/catalog';
import { router } from 'expo-router';
import type { LibraryStory } from '@/domain/catalog/library';
import { isFinished } from '@/domain/listening/place';
import { storyPlaylist } from '@/domain/playlist/playlist';
import { Tile } from '@/features/access/Tile';
import { useAnswerRefusal } from '@/features/access/useAccess';
import { layerBadges } from '@/features/catalog/labels';
import { usePlaces } from '@/features/listening/useListening';
import { useControls } from '@/features/player/usePlayback';
import { useChild, useLayer } from '@/features/profiles/useChild';
import { counted, dotted } from '@/lib/wording';
import { lengthOf, useStoryRefusal } from './useStories';

const FINISHED = { icon: 'checkmark', label: 'Finished', tone: 'done' } as const;

interface StoryTileProps {
  story: LibraryStory;
  kind: ChapterKind;
  width: number;
  hasBadge?: boolean;
  /** A sleepy child skips the story's page. */
  playsAtOnce?: boolean;
}

export function StoryTile({ story, kind, width, hasBadge, playsAtOnce }: StoryTileProps) {
  const refusal = useStoryRefusal(kind)(story);
  const answerRefusal = useAnswerRefusal();
  const { playAndOpen } = useControls();
  const places = usePlaces(useChild().id);
  const countsChapters = useLayer() === 'reader' && kind === 'full';
  const chapters = story.chapters[kind];

  const open = () => {
    if (playsAtOnce) playAndOpen(storyPlaylist(story, kind));
    else if (refusal === 'premium') answerRefusal(refusal, { story: story.id });
    else router.navigate({ pathname: '/story/[id]', params: { id: story.id, kind } });
  };

  return (
    <Tile
      title={story.title}
      detail={dotted(countsChapters && counted(chapters.length, 'chapter'), lengthOf(story, kind))}
      picturePath={story.coverPath}
      width={width}
      refusal={refusal}
      badge={hasBadge ? layerBadges[story.ageLayer] : undefined}
      mark={isFinished(chapters, places) && FINISHED}
      onPress={open}
    />
  );
}
