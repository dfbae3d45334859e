import type { Chapter, Story } from '@fanoos/catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divided } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Type } from '@/components/Type';
import { fractionOf, resumePosition } from '@/domain/listening/place';
import { refusalMarks, useRefusal } from '@/features/access/useAccess';
import { usePlaces } from '@/features/listening/useListening';
import { useChild } from '@/features/profiles/useChild';
import { dotted, lengthText, percentText } from '@/lib/wording';
import { night } from '@/theme/palettes';
import { layout, radius, target } from '@/theme/scale';
import { useIsPlaying } from './usePlayback';

const disc = {
  width: target.normal,
  height: target.normal,
  borderRadius: radius.pill,
  backgroundColor: night.card,
};

interface ChapterRowProps {
  story: Story;
  chapter: Chapter;
  actions: ReactNode;
  onPress: () => void;
}

function ChapterRow({ story, chapter, ...row }: ChapterRowProps) {
  const place = usePlaces(useChild().id)[chapter.id];
  const refusal = useRefusal()(story, chapter.audioPath);
  const isPlaying = useIsPlaying(chapter.audioPath);
  const resumeMs = resumePosition(chapter, place);
  const isFinished = place?.completedAt != null && resumeMs === 0;

  const state =
    (isPlaying && ({ icon: 'volume-medium', label: 'Playing', tone: 'action' } as const)) ||
    (refusal && ({ ...refusalMarks[refusal], tone: 'quiet' } as const)) ||
    (isFinished && ({ icon: 'checkmark', label: 'Finished', tone: 'done' } as const));
  const percent = !isPlaying && resumeMs > 0 && percentText(fractionOf(chapter, resumeMs));

  return (
    <Row
      {...row}
      title={chapter.title}
      detail={dotted(lengthText(chapter.durationSec), percent, state ? state.label : null)}
      mark={null}
      leading={
        <View aria-hidden style={[layout.centre, disc]}>
          {state ? (
            <Icon name={state.icon} tone={state.tone} />
          ) : (
            <Type variant="strong">{chapter.order}</Type>
          )}
        </View>
      }
    />
  );
}

interface ChapterListProps {
  story: Story;
  chapters: Chapter[];
  onPick: (index: number) => void;
  actionsFor?: (chapter: Chapter) => ReactNode;
}

export function ChapterList({ story, chapters, onPick, actionsFor }: ChapterListProps) {
  return (
    <View>
      <Divided>
        {chapters.map((chapter, index) => (
          <ChapterRow
            key={chapter.id}
            story={story}
            chapter={chapter}
            actions={actionsFor?.(chapter)}
            onPress={() => onPick(index)}
          />
        ))}
      </Divided>
    </View>
  );
}
