import { Children, type ReactNode } from 'react';
import {
  FlatList,
  type FlatListProps,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '@/lib/numbers';
import { layout, maxWidth, space, TABLET_WIDTH, target } from '@/theme/scale';
import { Button } from './Button';
import { Type } from './Type';

export const TILE_GAP = space.md;

/** How many tiles fit across the screen, and how wide each is. Tablets get larger ones. */
export function useGrid(leastTileWidth = 136, widest = maxWidth.browse) {
  const { width: windowWidth } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(windowWidth - left - right, widest) - 2 * space.lg;
  const least = leastTileWidth * clamp(windowWidth / TABLET_WIDTH, 1, 1.6);
  const columns = Math.max(1, Math.floor((width + TILE_GAP) / (least + TILE_GAP)));
  const tileWidth = Math.floor((width - TILE_GAP * (columns - 1)) / columns);
  /** A little narrower, so that the next tile peeps in and invites a swipe. */
  const shelfTileWidth = Math.floor(tileWidth - 44 / columns);
  return { width, columns, tileWidth, shelfTileWidth };
}

interface ShelfProps {
  title: string;
  link?: { label: string; onPress: () => void };
  /** A `row` scrolls sideways; a `grid` wraps; `own` leaves it to the children. */
  shape?: 'row' | 'grid' | 'own';
  children: ReactNode;
}

/** A shelf's row when it may be long: only the tiles near the screen are drawn. */
export function LongRow<Item>(list: FlatListProps<Item>) {
  const { columns } = useGrid();
  return <FlatList {...sideways} initialNumToRender={columns + 1} windowSize={5} {...list} />;
}

/** An empty shelf isn't shown. */
export function Shelf({ title, link, shape = 'row', children }: ShelfProps) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <View style={[layout.row, layout.gutter, styles.head]}>
        <Type role="heading" variant="heading" style={layout.fill}>
          {title}
        </Type>
        {link && (
          <Button kind="link" size="small" aria-label={`${link.label}: ${title}`} {...link} />
        )}
      </View>
      {shape === 'grid' && <View style={[layout.gutter, styles.grid]}>{children}</View>}
      {shape === 'row' && <ScrollView {...sideways}>{children}</ScrollView>}
      {shape === 'own' && children}
    </View>
  );
}

/** The scrolling body of a screen that a child browses. */
export function Shelves({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[layout.browseColumn, styles.shelves]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: target.normal },
  row: { gap: TILE_GAP },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: TILE_GAP, rowGap: space.lg },
  shelves: { gap: space.md, paddingBottom: space.xl },
});

const sideways = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  contentContainerStyle: [layout.gutter, styles.row],
};
