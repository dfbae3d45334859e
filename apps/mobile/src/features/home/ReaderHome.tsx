import { categories } from '@fanoos/catalog';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Shelves } from '@/components/Shelf';
import { DaytimeCard } from '@/features/bedtime/DaytimeCard';
import { categoryNames } from '@/features/catalog/labels';
import { CollectionsShelf } from '@/features/collections/CollectionsShelf';
import { AgainShelf } from '@/features/library/AgainShelf';
import { ContinueShelf } from '@/features/library/ContinueShelf';
import { SearchButton } from '@/features/library/SearchButton';
import { layout } from '@/theme/scale';
import { browse, StoryShelf } from './StoryShelf';

export function ReaderHome() {
  return (
    <Shelves>
      <DaytimeCard />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[layout.gutter, layout.tightRow]}
      >
        <SearchButton />
        {categories.map((category) => (
          <Button
            key={category}
            kind="raised"
            size="small"
            label={categoryNames[category]}
            onPress={() => browse(category)}
          />
        ))}
      </ScrollView>
      <ContinueShelf />
      <AgainShelf />
      <StoryShelf name="reader" />
      <CollectionsShelf />
      <StoryShelf name="little" />
      <StoryShelf name="locked" />
    </Shelves>
  );
}
