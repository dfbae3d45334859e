import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TopBar } from '@/components/TopBar';
import { inChildsOrder, isStory, keyOf, MAX_QUERY_LENGTH } from '@/domain/finding/search';
import { useCircumstances } from '@/features/access/useAccess';
import { DuaRow } from '@/features/duas/DuaCard';
import { StoryRow } from '@/features/library/StoryRow';
import { useChildLibrary } from '@/features/library/useStories';
import { NowPlayingBar } from '@/features/player/NowPlayingBar';
import { useLayer } from '@/features/profiles/useChild';
import { layout } from '@/theme/scale';
import { NothingFound } from './NothingFound';
import { Suggestions } from './Suggestions';
import { useSearch } from './useSearch';

export function SearchScreen() {
  const [typed, setTyped] = useState('');
  const { query, matches } = useSearch(useChildLibrary(), typed);
  const found = inChildsOrder(matches, useLayer(), useCircumstances());
  return (
    <Screen bleeds={['bottom']}>
      <KeyboardAvoidingView aria-busy={query !== typed} behavior="padding" style={layout.fill}>
        <View style={layout.formColumn}>
          <TopBar>
            <SearchField
              autoFocus
              placeholder="Search"
              maxLength={MAX_QUERY_LENGTH}
              value={typed}
              onChangeText={setTyped}
            />
          </TopBar>
        </View>
        <RowList
          topic={query}
          items={found}
          keyOf={keyOf}
          rowOf={(item) => (isStory(item) ? <StoryRow story={item} /> : <DuaRow dua={item} />)}
          empty={
            query.trim() === '' ? (
              <Suggestions onPick={setTyped} />
            ) : (
              <NothingFound onClear={() => setTyped('')} />
            )
          }
        />
      </KeyboardAvoidingView>
      <NowPlayingBar />
    </Screen>
  );
}
