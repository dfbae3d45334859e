import type { Dua } from '@fanoos/catalog';
import { router } from 'expo-router';
import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Segmented } from '@/components/Choices';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TopBar } from '@/components/TopBar';
import { useApp, useStore } from '@/core/app-context';
import { type Item, isStory, keyOf, MAX_QUERY_LENGTH } from '@/domain/finding/search';
import { useLibrary } from '@/features/catalog/useLibrary';
import { WhenLibraryLoaded } from '@/features/catalog/WhenLibraryLoaded';
import { NothingFound } from '@/features/search/NothingFound';
import { useSearch } from '@/features/search/useSearch';
import { layout, space } from '@/theme/scale';
import { DuaNotesSheet } from './DuaNotesSheet';
import { HiddenLayers } from './HidingControls';
import { LibraryRow } from './LibraryRow';

const parts = [
  { value: 'stories', label: 'Stories' },
  { value: 'duas', label: 'Du’as' },
  { value: 'hidden', label: 'Hidden' },
] as const;

export function ParentLibraryScreen() {
  const library = useLibrary();
  const hiddenFrom = useStore(useApp().finding.hiding.hiddenFrom);
  const [typed, setTyped] = useState('');
  const [chosen, choose] = useState<(typeof parts)[number]['value']>('stories');
  const [dua, setDua] = useState<Dua>();

  const { query, matches } = useSearch(library, typed);
  const found = query.trim() === '' ? null : matches;
  const part = found ? null : chosen;
  const lists = { ...library, hidden: library.stories.filter(({ id }) => hiddenFrom.has(id)) };
  const items: Item[] = found ? [...found.stories, ...found.duas] : lists[chosen];
  const open = (item: Item) =>
    isStory(item)
      ? router.navigate({ pathname: '/parent/story/[id]', params: { id: item.id } })
      : setDua(item);

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={layout.formColumn}>
          <TopBar title="Library" />
        </View>
        <WhenLibraryLoaded>
          <View style={[layout.formColumn, layout.gutter, styles.finders]}>
            <SearchField
              placeholder="Title, name or value"
              maxLength={MAX_QUERY_LENGTH}
              value={typed}
              onChangeText={setTyped}
            />
            {part && <Segmented label="Show" options={parts} value={part} onChange={choose} />}
          </View>
          <RowList
            topic={`${part} ${query}`}
            items={items}
            keyOf={keyOf}
            head={part === 'hidden' ? <HiddenLayers /> : undefined}
            empty={found ? <NothingFound onClear={() => setTyped('')} /> : undefined}
            rowOf={(item) => <LibraryRow item={item} onPress={() => open(item)} />}
          />
        </WhenLibraryLoaded>
      </KeyboardAvoidingView>
      {dua && <DuaNotesSheet dua={dua} onClose={() => setDua(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ finders: { gap: space.sm, paddingBottom: space.sm } });
