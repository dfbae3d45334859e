import { router } from 'expo-router';
import { Shelf, Shelves, useGrid } from '@/components/Shelf';
import { useRefusal } from '@/features/access/useAccess';
import { DuaTile } from '@/features/duas/DuaCard';
import { useDuas } from '@/features/duas/useDuas';
import { AgainShelf } from '@/features/library/AgainShelf';
import { ContinueShelf } from '@/features/library/ContinueShelf';
import { StoryTile } from '@/features/library/StoryTile';
import { usePlayStory, useShelves } from '@/features/library/useStories';
import { SoundscapeTiles } from '@/features/soundscapes/SoundscapeTiles';
import { TonightCard } from './TonightCard';

/** Nothing here leads a sleepy child to the PIN pad. */
export function BedtimeHome() {
  const { shelfTileWidth: width } = useGrid();
  const playStory = usePlayStory();
  const refusalOf = useRefusal();
  const stories = useShelves().sleepy;
  const duas = useDuas()
    .filter(({ occasion }) => occasion === 'sleep' || occasion === 'evening')
    .filter((dua) => refusalOf(dua) !== 'premium');
  return (
    <Shelves>
      <TonightCard />
      <Shelf
        title="Short and sleepy"
        link={{ label: 'All stories', onPress: () => router.navigate('/stories') }}
      >
        {stories.map((story) => (
          <StoryTile
            key={story.id}
            story={story}
            kind="micro"
            width={width}
            onPress={() => playStory({ story, kind: 'micro' })}
          />
        ))}
      </Shelf>
      <Shelf title="Soft sounds">
        <SoundscapeTiles width={width} hidesLocked />
      </Shelf>
      <Shelf title="Du’as for tonight">
        {duas.map((dua) => (
          <DuaTile key={dua.id} dua={dua} width={width} />
        ))}
      </Shelf>
      <AgainShelf />
      <ContinueShelf hidesWhenEmpty />
    </Shelves>
  );
}
