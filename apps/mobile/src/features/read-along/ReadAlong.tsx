import type { Chapter, Segment } from '@fanoos/catalog';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { StateView } from '@/components/StateView';
import { useFollowScroll } from '@/components/useFollowScroll';
import { useApp, useStore } from '@/core/app-context';
import type { Voice, Voiced } from '@/domain/catalog/voice';
import type { TextSize } from '@/domain/family/preferences';
import { usePreferences } from '@/features/profiles/useChild';
import { usePalette } from '@/theme/palettes';
import { layout } from '@/theme/scale';
import { AwakeWhileSounding } from './AwakeWhileSounding';
import { Sentence } from './Sentence';
import { indexAt } from './timing';
import { useTranscript } from './useTranscript';

const fontSizes: Record<TextSize, number> = { small: 18, medium: 22, large: 28 };

interface SentencesProps {
  segments: Segment[];
  onPlayFrom: (positionMs: number) => void;
}

function Sentences({ segments, onPlayFrom }: SentencesProps) {
  const fontSize = fontSizes[usePreferences().textSize];
  const current = useStore(useApp().player.state, ({ positionMs }) =>
    Math.max(0, indexAt(segments, positionMs)),
  );
  const { scrollProps, placeRow, placeLine } = useFollowScroll(current);
  return (
    <ScrollView
      {...scrollProps}
      role="region"
      aria-label="Story text"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={layout.gutter}
    >
      <AwakeWhileSounding />
      {segments.map((segment, index) => (
        <View key={segment.startMs} onLayout={(event) => placeRow(index, event.nativeEvent.layout)}>
          <Sentence
            segment={segment}
            fontSize={fontSize}
            isCurrent={index === current}
            onPlayFrom={onPlayFrom}
            onSpoken={index === current ? placeLine : undefined}
          />
        </View>
      ))}
    </ScrollView>
  );
}

type OnPlayFrom = Pick<SentencesProps, 'onPlayFrom'>;

function Transcript({ path, onPlayFrom }: { path: string } & OnPlayFrom) {
  const palette = usePalette();
  const transcript = useTranscript(path);
  if (transcript === 'loading') {
    return (
      <ActivityIndicator aria-label="Loading the words" color={palette.quiet} style={layout.fill} />
    );
  }
  if (transcript === 'missing') {
    return (
      <StateView
        scene="offline"
        title="The words can’t load"
        message="The story can play without them."
      />
    );
  }
  return <Sentences key={path} segments={transcript} onPlayFrom={onPlayFrom} />;
}

/** Paragraphs that were never marked have no time, so they are shown with the last that has. */
function segmentsOf({ lines, spans, durationMs }: Voice): Segment[] {
  const timed = spans.length > 0 ? spans : [{ startMs: 0, endMs: durationMs }];
  return timed.map((span, at) => {
    const own = lines.slice(at, at === timed.length - 1 ? undefined : at + 1);
    return { ...span, text: own.map(({ text }) => text).join(' '), arabic: null };
  });
}

export function ReadAlong({ chapter, onPlayFrom }: { chapter: Voiced<Chapter> } & OnPlayFrom) {
  const { familyVoice: voice, transcriptPath } = chapter;
  if (!voice) return <Transcript path={transcriptPath} onPlayFrom={onPlayFrom} />;
  return <Sentences key={voice.file} segments={segmentsOf(voice)} onPlayFrom={onPlayFrom} />;
}
