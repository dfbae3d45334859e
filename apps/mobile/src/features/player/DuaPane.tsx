import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { Type } from '@/components/Type';
import { useFollowScroll } from '@/components/useFollowScroll';
import type { Track } from '@/domain/playlist/track';
import { Picture } from '@/features/media/Picture';
import { DuaPhrase } from '@/features/read-along/DuaPhrase';
import { recitalOf } from '@/features/read-along/recital';
import { layout, maxWidth, radius, SHORT_HEIGHT, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { usePlayback } from './usePlayback';

/** A du'a's picture and its words, with the phrase that is being said lit. */
export function DuaPane({ track }: { track: Extract<Track, { type: 'dua' }> }) {
  const styles = useStyles();
  const { dua } = track;
  const { phrase: lit, isChildsTurn } = usePlayback(useShallow((now) => recitalOf(dua, now)));
  const { scrollProps, placeRow } = useFollowScroll(lit);
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_HEIGHT;
  const isWide = width > height && !isShort;
  const size = isShort ? 56 : Math.round(height * (isWide ? 0.42 : 0.225));
  return (
    <View style={[layout.fill, layout.centre, styles.pane, isWide && styles.sideBySide]}>
      <View style={isShort ? layout.row : [layout.centre, layout.stack]}>
        <Picture path={track.picturePath} size={size} />
        <View style={layout.shrink}>
          <Type role="heading" variant="heading" centred={!isShort} maxFontSizeMultiplier={1.4}>
            {track.title}
          </Type>
          <Type
            variant="caption"
            tone={isChildsTurn ? 'action' : 'quiet'}
            centred={!isShort}
            maxFontSizeMultiplier={1.4}
          >
            {isChildsTurn ? 'Your turn' : track.subtitle}
          </Type>
        </View>
      </View>
      <ScrollView
        {...scrollProps}
        tabIndex={0}
        role="region"
        aria-label="Du’a text"
        style={styles.card}
        contentContainerStyle={styles.words}
      >
        {dua.phrases.map((phrase, index) => (
          <DuaPhrase
            key={phrase.startMs}
            phrase={phrase}
            isLit={index === lit}
            onLayout={(event) => placeRow(index, event.nativeEvent.layout)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pane: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  sideBySide: { flexDirection: 'row', gap: space.huge },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: maxWidth.form - 2 * space.lg,
    maxHeight: '100%',
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  words: { padding: space.lg, paddingBottom: space.xs },
}));
