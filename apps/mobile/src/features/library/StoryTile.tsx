import type { StoryOfKind } from '@/domain/playlist/playlist';
import { Tile } from '@/features/access/Tile';
import { layerBadges } from '@/features/catalog/labels';
import { useIsFavourite } from '@/features/favourites/FavouriteButton';
import { useLayer } from '@/features/profiles/useChild';
import { counted, dotted } from '@/lib/wording';
import { lengthOf, useStoryLink } from './useStories';

const FINISHED = { icon: 'checkmark', label: 'Finished', tone: 'done' } as const;
const FAVOURITE = { icon: 'heart', label: 'Favourite', tone: 'danger' } as const;
const NEW = { icon: 'sparkles', label: 'New', tone: 'done' } as const;

interface StoryTileProps extends StoryOfKind {
  width: number;
  hasBadge?: boolean;
  /** In place of opening the story's page. */
  onPress?: () => void;
}

export function StoryTile({ story, kind: wanted, width, hasBadge, onPress }: StoryTileProps) {
  const { kind, refusal, isNew, isFinished, open } = useStoryLink({ story, kind: wanted });
  const isFavourite = useIsFavourite(story.id);
  const countsChapters = useLayer() === 'reader' && kind === 'full';
  const chapters = story.chapters[kind];
  return (
    <Tile
      title={story.title}
      detail={dotted(countsChapters && counted(chapters.length, 'chapter'), lengthOf(story, kind))}
      picturePath={story.coverPath}
      width={width}
      refusal={refusal}
      badge={hasBadge ? layerBadges[story.ageLayer] : undefined}
      flag={isNew ? NEW : undefined}
      mark={isFavourite ? FAVOURITE : isFinished && FINISHED}
      onPress={onPress ?? open}
    />
  );
}
