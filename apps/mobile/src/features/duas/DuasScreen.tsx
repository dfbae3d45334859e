import { type DuaOccasion, duaOccasions } from '@fanoos/catalog';
import { Shelf, Shelves, useGrid } from '@/components/Shelf';
import { DuaCard } from './DuaCard';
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
  const { tileWidth } = useGrid(270);
  return (
    <Shelves>
      {duaOccasions
        .filter((occasion) => duas.some((dua) => dua.occasion === occasion))
        .map((occasion) => (
          <Shelf key={occasion} title={occasionNames[occasion]} shape="grid">
            {duas
              .filter((dua) => dua.occasion === occasion)
              .map((dua) => (
                <DuaCard key={dua.id} dua={dua} width={tileWidth} />
              ))}
          </Shelf>
        ))}
    </Shelves>
  );
}
