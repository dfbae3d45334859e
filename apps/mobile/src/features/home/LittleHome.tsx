import { categories } from '@fanoos/catalog';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Shelf, Shelves, TILE_GAP, useGrid } from '@/components/Shelf';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { DaytimeCard } from '@/features/bedtime/DaytimeCard';
import { categoryNames } from '@/features/catalog/labels';
import { CollectionsShelf } from '@/features/collections/CollectionsShelf';
import { AgainShelf } from '@/features/library/AgainShelf';
import { ContinueShelf } from '@/features/library/ContinueShelf';
import { StoryTile } from '@/features/library/StoryTile';
import { useShelves } from '@/features/library/useStories';
import { categoryPictures } from '@/theme/art';
import { layout, radius, space } from '@/theme/scale';
import { browse, StoryShelf } from './StoryShelf';

function Categories() {
  return (
    <View style={[layout.gutter, styles.categories]}>
      {categories.map((category) => (
        <Touch key={category} onPress={() => browse(category)} style={styles.category}>
          <Image accessibilityLabel="" source={categoryPictures[category]} style={styles.picture} />
          <Type variant="caption" centred>
            {categoryNames[category]}
          </Type>
        </Touch>
      ))}
    </View>
  );
}

/** For a child who reads nothing: every way on is a picture. */
export function LittleHome() {
  const { tileWidth } = useGrid();
  const { little } = useShelves();
  return (
    <Shelves>
      <DaytimeCard />
      <AgainShelf />
      <ContinueShelf />
      <CollectionsShelf />
      <Shelf
        title="Stories for you"
        shape="grid"
        link={{ label: 'All stories', onPress: () => browse('all') }}
      >
        {little.map((story) => (
          <StoryTile key={story.id} story={story} kind="full" width={tileWidth} />
        ))}
      </Shelf>
      <Categories />
      <StoryShelf name="reader" />
      <StoryShelf name="locked" />
    </Shelves>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', gap: TILE_GAP, marginTop: space.md },
  category: { flex: 1, gap: space.xs },
  picture: { aspectRatio: 1.25, borderRadius: radius.card },
});
