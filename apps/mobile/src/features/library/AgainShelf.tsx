import { LongRow, Shelf, useGrid } from '@/components/Shelf';
import { fromTheStart } from '@/domain/playlist/playlist';
import { StoryTile } from './StoryTile';
import { usePlayAll, usePlayStory, useShelves } from './useStories';

export function AgainShelf() {
  const { again } = useShelves();
  const { shelfTileWidth } = useGrid();
  const playStory = usePlayStory();
  const playAll = usePlayAll();
  if (again.length === 0) return null;
  return (
    <Shelf
      title="Again"
      shape="own"
      link={again.length > 1 ? { label: 'Play all', onPress: () => playAll(again) } : undefined}
    >
      <LongRow
        data={again}
        keyExtractor={({ story }) => story.id}
        renderItem={({ item: { story, kind } }) => (
          <StoryTile
            story={story}
            kind={kind}
            width={shelfTileWidth}
            onPress={() => playStory({ story, kind }, 0, fromTheStart)}
          />
        )}
      />
    </Shelf>
  );
}
