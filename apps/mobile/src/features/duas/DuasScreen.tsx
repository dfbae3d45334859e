import { type DuaOccasion, duaOccasions } from '@fanoos/catalog';
import { Shelf, Shelves, useGrid } from '@/components/Shelf';
import { useLibrary } from '@/features/catalog/useLibrary';
import { useLayer } from '@/features/profiles/useChild';
import { DuaCard, DuaTile } from './DuaCard';
import { useDuas } from './useDuas';

const occasionNames: Record<DuaOccasion, string> = {
  sleep: 'Going to sleep',
  evening: 'In the evening',
  night: 'In the night',
  waking: 'Waking up',
  weather: 'Rain and wind',
};

export function DuasScreen() {
  const duas = useDuas();
  const { recitations } = useLibrary();
  const isLittle = useLayer() === 'little';
  const { tileWidth } = useGrid(isLittle ? undefined : 270);
  const Entry = isLittle ? DuaTile : DuaCard;
  const shelves = duaOccasions.flatMap((occasion) => [
    { title: occasionNames[occasion], items: duas.filter((dua) => dua.occasion === occasion) },
    ...(occasion === 'sleep' ? [{ title: 'Qur’an at bedtime', items: recitations }] : []),
  ]);
  return (
    <Shelves>
      {shelves
        .filter(({ items }) => items.length > 0)
        .map(({ title, items }) => (
          <Shelf key={title} title={title} shape="grid">
            {items.map((item) => (
              <Entry key={item.id} dua={item} width={tileWidth} />
            ))}
          </Shelf>
        ))}
    </Shelves>
  );
}
