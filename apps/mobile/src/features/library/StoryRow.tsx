import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import type { LibraryStory } from '@/domain/catalog/library';
import { fullestKind } from '@/domain/finding/viewpoint';
import { refusalMarks, useDimming } from '@/features/access/useAccess';
import { layerBadges } from '@/features/catalog/labels';
import { Picture } from '@/features/media/Picture';
import { useLayer } from '@/features/profiles/useChild';
import { dotted } from '@/lib/wording';
import { lengthOf, useStoryLink } from './useStories';

const NEXT = { icon: 'moon', label: 'Next', tone: 'action' } as const;
const FINISHED = { icon: 'checkmark-circle', label: 'Finished', tone: 'done' } as const;

interface StoryRowProps {
  story: LibraryStory;
  /** Stands where the story's layer would. */
  place?: string;
  isNext?: boolean;
}

export function StoryRow({ story, place, isNext }: StoryRowProps) {
  const { kind, refusal, isNew, isFinished, open } = useStoryLink({
    story,
    kind: fullestKind(story),
  });
  const dimming = useDimming(refusal);
  const isLittle = useLayer() === 'little';
  const mark =
    (refusal && ({ ...refusalMarks[refusal], tone: 'quiet' } as const)) ||
    (isNext && NEXT) ||
    (isFinished && FINISHED) ||
    null;
  return (
    <Row
      title={story.title}
      detail={dotted(
        isNew && 'New',
        place ?? layerBadges[story.ageLayer].label,
        lengthOf(story, kind),
        mark?.label,
      )}
      leading={<Picture path={story.coverPath} size={isLittle ? 96 : 60} style={dimming} />}
      mark={mark && <Icon name={mark.icon} size={24} tone={mark.tone} />}
      onPress={open}
    />
  );
}
