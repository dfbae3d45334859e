import type { Chapter, Story } from '@fanoos/catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divided } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Type } from '@/components/Type';
import { fractionOf, isComplete, resumePosition } from '@/domain/listening/place';
import { refusalMarks, useRefusal } from '@/features/access/useAccess';
import { usePlaces } from '@/features/listening/useListening';
import { useChild } from '@/features/profiles/useChild';
import { dotted, lengthText, percentText } from '@/lib/wording';
import { layout, radius, target } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { useIsPlaying } from './usePlayback';

interface ChapterRowProps {
  story: Story;
  chapter: Chapter;
  actions: ReactNode;
  onPress: () => void;
}

function ChapterRow({ story, chapter, ...row }: ChapterRowProps) {
  const styles = useStyles();
  const place = usePlaces(useChild().id)[chapter.id];
  const refusal = useRefusal()(story, chapter.audioPath);
  const isPlaying = useIsPlaying('chapter', chapter.id);
  const resumeMs = resumePosition(chapter, place);
  const isFinished = isComplete(place);

  const state =
    (isPlaying && ({ icon: 'volume-medium', label: 'Playing', tone: 'action' } as const)) ||
    (refusal && ({ ...refusalMarks[refusal], tone: 'quiet' } as const)) ||
    (isFinished && ({ icon: 'checkmark', label: 'Finished', tone: 'done' } as const));
  const percent =
    !isPlaying && !isFinished && resumeMs > 0 && percentText(fractionOf(chapter, resumeMs));

  return (
    <Row
      {...row}
      title={chapter.title}
      detail={dotted(lengthText(chapter.durationSec), percent, state ? state.label : null)}
      mark={null}
      leading={
        <View aria-hidden style={[layout.centre, styles.disc]}>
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

const useStyles = themedStyles((palette) => ({
  disc: {
    width: target.normal,
    height: target.normal,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
}));
