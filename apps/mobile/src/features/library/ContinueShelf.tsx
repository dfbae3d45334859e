import { Image } from 'expo-image';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ProgressLine } from '@/components/ProgressLine';
import { LongRow, Shelf, useGrid } from '@/components/Shelf';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import type { UnderWay } from '@/domain/listening/under-way';
import { storyPlaylist } from '@/domain/playlist/playlist';
import { refusalMarks, useRefusal } from '@/features/access/useAccess';
import { Picture } from '@/features/media/Picture';
import { useControls } from '@/features/player/usePlayback';
import { useLayer } from '@/features/profiles/useChild';
import { dotted, percentText } from '@/lib/wording';
import { scenes } from '@/theme/art';
import { layout, radius, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { useShelves } from './useStories';

function ContinueCard({ story, chapter, fraction, width }: UnderWay & { width: number }) {
  const styles = useStyles();
  const { playAndOpen } = useControls();
  const refusal = useRefusal()(story, chapter);
  const isLittle = useLayer() === 'little';
  const siblings = story.chapters[chapter.kind];
  const index = siblings.indexOf(chapter);
  const where = chapter.kind === 'micro' ? 'Micro' : `Chapter ${index + 1} of ${siblings.length}`;
  return (
    <Touch
      onPress={() => playAndOpen(storyPlaylist(story, chapter.kind), index)}
      style={[layout.row, styles.card, { width }]}
    >
      <Picture path={story.coverPath} size={isLittle ? 76 : 64} />
      <View style={layout.fill}>
        <Type variant="strong" numberOfLines={3} maxFontSizeMultiplier={1.5}>
          {isLittle ? story.title : chapter.title}
        </Type>
        <Type variant="caption" tone="quiet" maxFontSizeMultiplier={1.5}>
          {dotted(
            refusal ? refusalMarks[refusal].label : !isLittle && where,
            percentText(fraction),
          )}
        </Type>
        <ProgressLine fraction={fraction} style={styles.line} />
      </View>
      {isLittle && width > 300 && (
        <View style={[layout.centre, styles.play]}>
          <Icon name={refusal ? refusalMarks[refusal].icon : 'play'} size={26} tone="action" />
        </View>
      )}
    </Touch>
  );
}

export function ContinueShelf({ hidesWhenEmpty }: { hidesWhenEmpty?: boolean }) {
  const styles = useStyles();
  const { width } = useGrid();
  const { underWay } = useShelves();
  if (hidesWhenEmpty && underWay.length === 0) return null;
  const cardWidth = Math.min(380, underWay.length > 1 ? width - space.xxl : width);

  return (
    <Shelf title="Continue" shape="own">
      {underWay.length > 0 ? (
        <LongRow
          data={underWay}
          keyExtractor={({ chapter }) => chapter.id}
          initialNumToRender={Math.ceil(width / cardWidth)}
          renderItem={({ item }) => <ContinueCard {...item} width={cardWidth} />}
        />
      ) : (
        <View style={[layout.row, styles.empty]}>
          <Image accessibilityLabel="" source={scenes.empty} style={styles.nest} />
          <Type variant="caption" tone="quiet" style={layout.fill}>
            Stories you begin will wait for you here.
          </Type>
        </View>
      )}
    </Shelf>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexGrow: 1,
    backgroundColor: palette.card,
    borderRadius: radius.card,
    padding: space.md,
  },
  line: { marginTop: space.xs },
  play: { width: 60, height: 60, borderRadius: radius.pill, backgroundColor: palette.line },
  empty: {
    marginHorizontal: space.lg,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.card,
    padding: space.sm,
  },
  nest: { width: 44, height: 44, borderRadius: radius.small },
}));
