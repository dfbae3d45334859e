import { router } from 'expo-router';
import { View } from 'react-native';
import { LongRow, Shelf, useGrid } from '@/components/Shelf';
import type { CollectionPage } from '@/domain/finding/collections';
import { Tile } from '@/features/access/Tile';
import { useShelves } from '@/features/library/useStories';
import { useLayer } from '@/features/profiles/useChild';
import { radius, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { sizeOf } from './collection-words';

/** The edges of more pictures behind it say that it holds many. */
function CollectionTile({ page, width }: { page: CollectionPage; width: number }) {
  const styles = useStyles();
  const { id, title, picturePath } = page.collection;
  return (
    <View>
      <View style={[styles.edge, styles.far]} />
      <View style={styles.edge} />
      <Tile
        title={title}
        detail={useLayer() === 'reader' ? sizeOf(page) : undefined}
        picturePath={picturePath}
        width={width}
        refusal={null}
        onPress={() => router.navigate({ pathname: '/collection/[id]', params: { id } })}
      />
    </View>
  );
}

export function CollectionsShelf() {
  const { collections } = useShelves();
  const { shelfTileWidth } = useGrid();
  if (collections.length === 0) return null;
  return (
    <Shelf title="Stories about…" shape="own">
      <LongRow
        data={collections}
        keyExtractor={({ collection }) => collection.id}
        renderItem={({ item }) => <CollectionTile page={item} width={shelfTileWidth} />}
      />
    </Shelf>
  );
}

const useStyles = themedStyles((palette) => ({
  edge: {
    height: 6,
    marginHorizontal: space.lg,
    borderTopLeftRadius: radius.small,
    borderTopRightRadius: radius.small,
    backgroundColor: palette.quiet,
    opacity: 0.4,
  },
  far: { marginHorizontal: space.lg + space.md, opacity: 0.2 },
}));
