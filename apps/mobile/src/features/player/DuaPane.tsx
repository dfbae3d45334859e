import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Type } from '@/components/Type';
import { useFollowScroll } from '@/components/useFollowScroll';
import type { DuaTrack } from '@/domain/playlist/track';
import { Picture } from '@/features/media/Picture';
import { DuaPhrase } from '@/features/read-along/DuaPhrase';
import { isLitAt, useMoment } from '@/features/read-along/useMoment';
import { numbered } from '@/lib/numbered';
import { layout, maxWidth, radius, SHORT_HEIGHT, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { Speaker } from './Speaker';
import { usePlayback } from './usePlayback';

/** A du'a's picture and its words, with the phrase that is being said lit. */
export function DuaPane({ track }: { track: DuaTrack }) {
  const styles = useStyles();
  const hasEnded = usePlayback(({ phase }) => phase === 'ended');
  const moment = useMoment(hasEnded ? undefined : track);
  const isChildsTurn = moment?.isChildsTurn;
  const { scrollProps, placeRow } = useFollowScroll(moment?.first ?? -1);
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
          {track.speaker && !isChildsTurn ? (
            <Speaker name={track.speaker} centred={!isShort} />
          ) : (
            <Type
              variant="caption"
              tone={isChildsTurn ? 'action' : 'quiet'}
              centred={!isShort}
              maxFontSizeMultiplier={1.4}
            >
              {isChildsTurn ? 'Your turn' : track.subtitle}
            </Type>
          )}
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
        {numbered(track.lines).map(([index, line]) => (
          <DuaPhrase
            key={index}
            line={line}
            isLit={isLitAt(moment, index)}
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
