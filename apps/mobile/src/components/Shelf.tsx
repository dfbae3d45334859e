import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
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
  /** A `row` scrolls sideways; a `grid` wraps. */
  shape?: 'row' | 'grid';
  children: ReactNode;
}

export function Shelf({ title, link, shape = 'row', children }: ShelfProps) {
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
      {shape === 'grid' ? (
        <View style={[layout.gutter, styles.grid]}>{children}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[layout.gutter, styles.row]}
        >
          {children}
        </ScrollView>
      )}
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
