import type { Dua } from '@fanoos/catalog';
import { ScrollView, View } from 'react-native';
import { Divider } from '@/components/Card';
import { Type } from '@/components/Type';
import { useFollowScroll } from '@/components/useFollowScroll';
import { Picture } from '@/features/media/Picture';
import { DuaPhrase } from '@/features/read-along/DuaPhrase';
import { dotted } from '@/lib/wording';
import { layout, radius, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';

interface DuaTextProps {
  dua: Dua;
  litPhrase: number;
  hasPicture: boolean;
}

/** Each phrase has its transliteration beneath it, so both are in sight however long the du'a. */
export function DuaText({ dua, litPhrase, hasPicture }: DuaTextProps) {
  const styles = useStyles();
  const { scrollProps, placeRow } = useFollowScroll(litPhrase);
  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      role="region"
      aria-label="Du’a text"
      contentContainerStyle={[layout.formColumn, layout.gutter]}
    >
      {hasPicture && <Picture path={dua.picturePath} style={styles.picture} />}
      <View style={[styles.paper, styles.head]} />
      {dua.phrases.map((phrase, index) => (
        <DuaPhrase
          key={phrase.startMs}
          phrase={phrase}
          isLit={index === litPhrase}
          onLayout={(event) => placeRow(index, event.nativeEvent.layout)}
          style={styles.paper}
        />
      ))}
      <View style={[styles.paper, styles.foot]}>
        {dua.count && (
          <Type variant="label" tone="done" centred>
            Say it {dua.count} times
          </Type>
        )}
        <Divider />
        <Type centred>{dua.meaning}</Type>
        <Type variant="caption" tone="quiet" centred>
          {dotted(dua.when, dua.source)}
        </Type>
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  picture: { aspectRatio: 2.1, borderRadius: radius.card, marginBottom: space.md },
  paper: { backgroundColor: palette.card, paddingHorizontal: space.lg },
  head: {
    height: radius.card,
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
