import { LinearGradient } from 'expo-linear-gradient';
import { useLocalSearchParams } from 'expo-router';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/Screen';
import { BackButton, TopBar } from '@/components/TopBar';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { useLibrary } from '@/features/catalog/useLibrary';
import { Picture } from '@/features/media/Picture';
import { NowPlayingBar } from '@/features/player/NowPlayingBar';
import { usePalette } from '@/theme/palettes';
import { layout, maxWidth, space, TABLET_WIDTH } from '@/theme/scale';
import { StoryDetails } from './StoryDetails';

export function StoryScreen() {
  const palette = usePalette();
  const { id, kind } = useLocalSearchParams<{ id: string; kind?: string }>();
  const story = useLibrary().storyById.get(id);
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  if (!story) return <NotFoundScreen />;

  const isMicro = story.chapters.full.length === 0 || kind === 'micro';
  const details = <StoryDetails key={id} story={story} firstKind={isMicro ? 'micro' : 'full'} />;

  if (width >= TABLET_WIDTH && width > height) {
    return (
      <Screen sky={story.tint} bleeds={['bottom']}>
        <View style={[layout.fill, layout.browseColumn]}>
          <TopBar />
          <View style={styles.sideBySide}>
            <Picture path={story.coverPath} size={0.42 * Math.min(width, maxWidth.browse)} />
            <ScrollView style={layout.fill}>{details}</ScrollView>
          </View>
        </View>
        <NowPlayingBar />
      </Screen>
    );
  }
  return (
    <Screen sky={palette.ground} bleeds={['top', 'bottom']}>
      <ScrollView showsVerticalScrollIndicator={false}>
        <View style={[styles.hero, { height: Math.min(width * 0.88, height * 0.44) + top / 2 }]}>
          <Picture path={story.coverPath} style={layout.fill} />
          <LinearGradient
            colors={[`${palette.ground}00`, palette.ground]}
            locations={[0.72, 0.98]}
            style={StyleSheet.absoluteFill}
          />
        </View>
        {details}
      </ScrollView>
      <BackButton ground="veil" size={56} style={[styles.back, { top: top + space.md }]} />
      <NowPlayingBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: -space.xs },
  back: { position: 'absolute', left: space.lg },
  sideBySide: { flex: 1, flexDirection: 'row', gap: space.lg, paddingLeft: space.lg },
});
