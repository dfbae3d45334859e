import { LongRow, Shelf, useGrid } from '@/components/Shelf';
import { fromTheStart, storyPlaylist } from '@/domain/playlist/playlist';
import { useControls } from '@/features/player/usePlayback';
import { StoryTile } from './StoryTile';
import { usePlayAll, useShelves } from './useStories';

export function AgainShelf() {
  const { again } = useShelves();
  const { shelfTileWidth } = useGrid();
  const { playAndOpen } = useControls();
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
            onPress={() => playAndOpen(fromTheStart(storyPlaylist(story, kind)))}
          />
        )}
      />
    </Shelf>
  );
}
