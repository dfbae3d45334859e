import type { Segment } from '@fanoos/catalog';
import { memo } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { arabicType } from '@/theme/fonts';
import { layout, motion, radius, space, target } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { piecesOf } from './pieces';
import { useSpokenWord } from './useSpokenWord';

interface SentenceProps {
  segment: Segment;
  fontSize: number;
  isCurrent: boolean;
  onPlayFrom: (positionMs: number) => void;
  /** Told where each word stands as it is lit. */
  onSpoken?: (place: LayoutRectangle) => void;
}

export const Sentence = memo(function Sentence(props: SentenceProps) {
  const styles = useStyles();
  const { segment, fontSize, isCurrent, onPlayFrom, onSpoken } = props;
  const spoken = useSpokenWord(isCurrent ? segment.words : undefined);
  const arabic = arabicType(Math.round(fontSize * 0.92));
  const { fontScale } = useWindowDimensions();
  const word = [
    styles.word,
    { paddingHorizontal: Math.round(fontSize * Math.min(2, fontScale) * 0.14) },
  ];
  const latin = { fontSize, lineHeight: Math.round(fontSize * 1.45) };
  const tone = isCurrent ? 'text' : 'quiet';
  return (
    <Touch
      aria-label={segment.text}
      aria-current={isCurrent}
      onPress={() => onPlayFrom(segment.startMs)}
      style={styles.sentence}
    >
      {isCurrent && (
        <Animated.View
          entering={FadeIn.duration(motion.highlight)}
          exiting={FadeOut.duration(motion.highlight)}
          style={[StyleSheet.absoluteFill, styles.glow]}
        />
      )}
      {piecesOf(segment).map((piece) =>
        piece.arabic ? (
          <View key={piece.key} style={[word, styles.term]}>
            <Type tone="done" style={[arabic, layout.shrink]}>
              {piece.arabic}
            </Type>
            <Type tone={tone} style={latin}>
              {piece.closing}
            </Type>
          </View>
        ) : piece.wordIndex === spoken ? (
          <Type
            key={`spoken ${piece.key}`}
            tone="onAction"
            aria-current="location"
            onLayout={(event) => onSpoken?.(event.nativeEvent.layout)}
            style={[latin, word, styles.spoken]}
          >
            {piece.latin}
          </Type>
        ) : (
          <Type key={piece.key} tone={tone} style={[latin, word]}>
            {piece.latin}
          </Type>
        ),
      )}
    </Touch>
  );
});

const useStyles = themedStyles((palette) => ({
  sentence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: target.normal,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
  },
  glow: { zIndex: -1, backgroundColor: palette.raised, borderRadius: radius.card },
  word: { maxWidth: '100%' },
  term: { flexDirection: 'row', alignItems: 'center' },
  spoken: { backgroundColor: palette.action, borderRadius: 6, overflow: 'hidden' },
}));
