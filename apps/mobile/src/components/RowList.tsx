import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { layout, space } from '@/theme/scale';
import { Divider } from './Card';

interface RowListProps<Item> extends Pick<ScrollViewProps, 'onScroll'> {
  items: Item[];
  rowOf: (item: Item, index: number) => ReactNode;
  /** For items of several sorts, whose ids may be the same. */
  keyOf?: (item: Item) => string;
  head?: ReactElement;
  empty?: ReactElement;
  /** When it changes, the list goes back to its top. */
  topic?: string;
}

/** Rows in one centred column, of which only those near the screen are drawn. */
export function RowList<Item extends { id: string }>(props: RowListProps<Item>) {
  const { items, rowOf, keyOf, head, empty, topic, onScroll } = props;
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => {
    if (topic !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topic]);
  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={keyOf ?? (({ id }) => id)}
      onScroll={onScroll}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={head}
      ListEmptyComponent={empty}
      renderItem={({ item, index }) => (
        <View style={[layout.formColumn, layout.gutter]}>
          {index > 0 && <Divider />}
          {rowOf(item, index)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: space.lg } });
