import { ScrollView, View } from 'react-native';
import { Divider } from '@/components/Card';
import { Type } from '@/components/Type';
import { useFollowScroll } from '@/components/useFollowScroll';
import { Picture } from '@/features/media/Picture';
import { Speaker } from '@/features/player/Speaker';
import { DuaPhrase } from '@/features/read-along/DuaPhrase';
import { isLitAt } from '@/features/read-along/useMoment';
import { numbered } from '@/lib/numbered';
import { layout, radius, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import type { Lesson } from './useLesson';

/** Each phrase has its transliteration beneath it, so both are in sight however long the du'a. */
export function DuaText({ lesson, hasPicture }: { lesson: Lesson; hasPicture: boolean }) {
  const styles = useStyles();
  const { saying, moment } = lesson;
  const { scrollProps, placeRow } = useFollowScroll(moment?.first ?? -1);
  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      role="region"
      aria-label="Du’a text"
      contentContainerStyle={[layout.formColumn, layout.gutter, !hasPicture && styles.alone]}
    >
      {hasPicture && <Picture path={saying.picturePath} style={styles.picture} />}
      <View style={[styles.paper, styles.head]}>
        {saying.sound?.speaker && <Speaker name={saying.sound.speaker} />}
      </View>
      {numbered(saying.lines).map(([index, line]) => (
        <DuaPhrase
          key={index}
          line={line}
          isLit={isLitAt(moment, index)}
          onPress={saying.sound?.spans[index] && (() => lesson.play(index))}
          onLayout={(event) => placeRow(index, event.nativeEvent.layout)}
          style={styles.paper}
        />
      ))}
      <View style={[styles.paper, styles.foot]}>
        {saying.count && (
          <Type variant="label" tone="done" centred>
            Say it {saying.count} times
          </Type>
        )}
        <Divider />
        <Type centred>{saying.meaning}</Type>
        <Type variant="caption" tone="quiet" centred>
          {saying.origin}
          {saying.kind === 'Qur’an' && '\nArabic from the Tanzil Project, tanzil.net'}
        </Type>
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  picture: { aspectRatio: 2.1, borderRadius: radius.card, marginBottom: space.md },
  alone: { flexGrow: 1, justifyContent: 'center' },
  paper: { backgroundColor: palette.card, paddingHorizontal: space.lg },
  head: {
    paddingTop: radius.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  foot: {
    gap: space.md,
    paddingBottom: space.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
