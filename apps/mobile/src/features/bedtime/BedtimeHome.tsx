import { router } from 'expo-router';
import { Shelf, Shelves, useGrid } from '@/components/Shelf';
import { DuaTile } from '@/features/duas/DuaCard';
import { useDuas } from '@/features/duas/useDuas';
import { ContinueShelf } from '@/features/library/ContinueShelf';
import { StoryTile } from '@/features/library/StoryTile';
import { SHELF_LENGTH, useStories } from '@/features/library/useStories';
import { SoundscapeTiles } from '@/features/soundscapes/SoundscapeTiles';
import { TonightCard } from './TonightCard';

export function BedtimeHome() {
  const { shelfTileWidth: width } = useGrid();
  const stories = useStories('micro').slice(0, SHELF_LENGTH);
  const duas = useDuas().filter(({ occasion }) => occasion === 'sleep' || occasion === 'evening');
  return (
    <Shelves>
      <TonightCard />
      <Shelf
        title="Short and sleepy"
        link={{ label: 'All stories', onPress: () => router.navigate('/stories') }}
      >
        {stories.map((story) => (
          <StoryTile key={story.id} story={story} kind="micro" width={width} playsAtOnce />
        ))}
      </Shelf>
      <Shelf title="Soft sounds">
        <SoundscapeTiles width={width} />
      </Shelf>
      <Shelf title="Du’as for tonight">
        {duas.map((dua) => (
          <DuaTile key={dua.id} dua={dua} width={width} />
        ))}
      </Shelf>
      <ContinueShelf hidesWhenEmpty />
    </Shelves>
  );
}
