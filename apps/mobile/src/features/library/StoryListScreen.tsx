import { ageLayers, type ChapterKind, categories } from '@fanoos/catalog';
import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pills, Segmented } from '@/components/Choices';
import { Screen } from '@/components/Screen';
import { TILE_GAP, useGrid } from '@/components/Shelf';
import { StateView } from '@/components/StateView';
import { TopBar } from '@/components/TopBar';
import { categoryNames, kindOptions, layerBadges } from '@/features/catalog/labels';
import { WhenLibraryLoaded } from '@/features/catalog/WhenLibraryLoaded';
import { NowPlayingBar } from '@/features/player/NowPlayingBar';
import { useLayer } from '@/features/profiles/useChild';
import { layout, space } from '@/theme/scale';
import { SearchButton } from './SearchButton';
import { StoryTile } from './StoryTile';
import { useShelves } from './useStories';

const filters = [
  { value: 'all', label: 'All' },
  ...categories.map((value) => ({ value, label: categoryNames[value] })),
];

export function StoryListScreen() {
  const params = useLocalSearchParams<{ show?: string }>();
  // A shelf's "See all" opens on its layer, which then stands among the categories.
  const layer = ageLayers.find((value) => value === params.show);
  const options = layer ? [{ value: layer, ...layerBadges[layer] }, ...filters] : filters;
  const [filter, setFilter] = useState(
    options.find(({ value }) => value === params.show)?.value ?? 'all',
  );
  const [kind, setKind] = useState<ChapterKind>('full');
  const { columns, tileWidth } = useGrid();
  const isReader = useLayer() === 'reader';
  const stories = useShelves().lists[kind].filter(({ category, ageLayer }) =>
    ['all', category, ageLayer].includes(filter),
  );

  return (
    <Screen bleeds={['bottom']}>
      <View style={[layout.fill, layout.browseColumn]}>
        <TopBar
          title="Stories"
          trailing={
            <View style={styles.kind}>
              <Segmented label="Length" options={kindOptions} value={kind} onChange={setKind} />
            </View>
          }
        />
        <WhenLibraryLoaded>
          <Pills
            scrolls
            leading={isReader && <SearchButton />}
            label="Category"
            options={options}
            value={filter}
            onChange={setFilter}
          />
          <FlashList
            key={`${filter} ${columns}`}
            data={stories}
            numColumns={columns}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            style={styles.list}
            contentContainerStyle={styles.content}
            renderItem={({ item }) => (
              <View style={styles.cell}>
                <StoryTile story={item} kind={kind} width={tileWidth} hasBadge />
              </View>
            )}
            ListEmptyComponent={
              <StateView
                scene="empty"
                title="No stories here yet"
                action={{ label: 'Show all stories', onPress: () => setFilter('all') }}
              />
            }
          />
        </WhenLibraryLoaded>
      </View>
      <NowPlayingBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  kind: { width: 136 },
  list: { marginTop: space.md },
  content: { paddingHorizontal: space.lg - TILE_GAP / 2, paddingTop: space.xs },
  cell: { alignItems: 'center', paddingBottom: space.lg },
});
