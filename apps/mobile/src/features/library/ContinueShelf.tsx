import type { Chapter, ChapterKind } from '@fanoos/catalog';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ProgressLine } from '@/components/ProgressLine';
import { Shelf, useGrid } from '@/components/Shelf';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import type { LibraryStory } from '@/domain/catalog/library';
import {
  chapterToContinue,
  fractionOf,
  lastHeardAt,
  resumePosition,
} from '@/domain/listening/place';
import { queueOf } from '@/domain/playlist/track';
import { refusalMarks, useRefusal } from '@/features/access/useAccess';
import { useLibrary } from '@/features/catalog/useLibrary';
import { usePlaces } from '@/features/listening/useListening';
import { Picture } from '@/features/media/Picture';
import { useControls } from '@/features/player/usePlayback';
import { useChild, useLayer } from '@/features/profiles/useChild';
import { dotted, percentText } from '@/lib/wording';
import { scenes } from '@/theme/art';
import { night } from '@/theme/palettes';
import { layout, radius, space } from '@/theme/scale';

const MOST_SHOWN = 6;

interface ContinueCardProps {
  story: LibraryStory;
  chapter: Chapter;
  fraction: number;
  width: number;
}

function ContinueCard({ story, chapter, fraction, width }: ContinueCardProps) {
  const { playAndOpen } = useControls();
  const refusal = useRefusal()(story, chapter.audioPath);
  const isLittle = useLayer() === 'little';
  const siblings = story.chapters[chapter.kind];
  const index = siblings.indexOf(chapter);
  const where = chapter.kind === 'micro' ? 'Micro' : `Chapter ${index + 1} of ${siblings.length}`;
  return (
    <Touch
      onPress={() => playAndOpen(queueOf(story, chapter.kind), index)}
      style={[layout.row, styles.card, { width }]}
    >
      <Picture path={story.coverPath} size={isLittle ? 76 : 64} />
      <View style={layout.fill}>
        <Type variant="strong" numberOfLines={2}>
          {isLittle ? story.title : chapter.title}
        </Type>
        <Type variant="caption" tone="quiet">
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

export function ContinueShelf({ kinds }: { kinds: readonly ChapterKind[] }) {
  const places = usePlaces(useChild().id);
  const refusalOf = useRefusal();
  const { width } = useGrid();
  const underWay = useLibrary()
    .stories.flatMap((story) =>
      kinds.flatMap((kind) => {
        const chapter = chapterToContinue(story.chapters[kind], places);
        if (!chapter || refusalOf(story) === 'premium') return [];
        return [{ story, chapter, heardAt: lastHeardAt(story.chapters[kind], places) }];
      }),
    )
    .sort((a, b) => b.heardAt - a.heardAt)
    .slice(0, MOST_SHOWN);

  return (
    <Shelf title="Continue">
      {underWay.map(({ story, chapter }) => (
        <ContinueCard
          key={chapter.id}
          story={story}
          chapter={chapter}
          fraction={fractionOf(chapter, resumePosition(chapter, places[chapter.id]))}
          width={Math.min(380, underWay.length > 1 ? width - space.xxl : width)}
        />
      ))}
      {underWay.length === 0 && (
        <View style={[layout.row, styles.empty, { width }]}>
          <Image accessibilityLabel="" source={scenes.empty} style={styles.nest} />
          <Type variant="caption" tone="quiet" style={layout.fill}>
            Stories you begin will wait for you here.
          </Type>
        </View>
      )}
    </Shelf>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: night.card, borderRadius: radius.card, padding: space.md },
  line: { marginTop: space.xs },
  play: { width: 60, height: 60, borderRadius: radius.pill, backgroundColor: night.line },
  empty: { borderWidth: 1, borderColor: night.line, borderRadius: radius.card, padding: space.sm },
  nest: { width: 44, height: 44, borderRadius: radius.small },
});
