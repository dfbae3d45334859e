import { categories } from '@fanoos/catalog';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Shelves } from '@/components/Shelf';
import { DaytimeCard } from '@/features/bedtime/DaytimeCard';
import { categoryNames } from '@/features/catalog/labels';
import { ContinueShelf } from '@/features/library/ContinueShelf';
import { layout } from '@/theme/scale';
import { browse, LayerShelf } from './LayerShelf';

export function ReaderHome() {
  return (
    <Shelves>
      <DaytimeCard />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[layout.gutter, layout.tightRow]}
      >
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
      <LayerShelf layer="reader" />
      <LayerShelf layer="little" />
    </Shelves>
  );
}
