import { categories } from '@fanoos/catalog';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Shelf, Shelves, TILE_GAP, useGrid } from '@/components/Shelf';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { DaytimeCard } from '@/features/bedtime/DaytimeCard';
import { categoryNames } from '@/features/catalog/labels';
import { ContinueShelf } from '@/features/library/ContinueShelf';
import { StoryTile } from '@/features/library/StoryTile';
import { SHELF_LENGTH, useStories } from '@/features/library/useStories';
import { categoryPictures } from '@/theme/art';
import { layout, radius, space } from '@/theme/scale';
import { browse, LayerShelf } from './LayerShelf';

/** For a child who reads nothing: every way on is a picture. */
export function LittleHome() {
  const { tileWidth } = useGrid();
  const stories = useStories('full').filter(({ ageLayer }) => ageLayer === 'little');
  return (
    <Shelves>
      <DaytimeCard />
      <View style={[layout.gutter, styles.categories]}>
        {categories.map((category) => (
          <Touch key={category} onPress={() => browse(category)} style={styles.category}>
            <Image
              accessibilityLabel=""
              source={categoryPictures[category]}
              style={styles.picture}
            />
            <Type variant="caption" centred>
              {categoryNames[category]}
            </Type>
          </Touch>
        ))}
      </View>
      <ContinueShelf />
      <Shelf
        title="Stories for you"
        shape="grid"
        link={{ label: 'All stories', onPress: () => browse('all') }}
      >
        {stories.slice(0, SHELF_LENGTH).map((story) => (
          <StoryTile key={story.id} story={story} kind="full" width={tileWidth} />
        ))}
      </Shelf>
      <LayerShelf layer="reader" />
    </Shelves>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', gap: TILE_GAP },
  category: { flex: 1, gap: space.xs },
  picture: { aspectRatio: 1.25, borderRadius: radius.card },
});
