import { Shelf, useGrid } from '@/components/Shelf';
import { Tile } from '@/features/access/Tile';
import { dotted, isolated } from '@/lib/wording';
import { lengthOf, useChildLibrary, usePlayOn } from './useStories';

/** The family's own stories. They have no page: a tap goes on from the child's place. */
export function OwnStoriesShelf() {
  const { ownStories } = useChildLibrary();
  const { shelfTileWidth } = useGrid();
  const playOn = usePlayOn();
  return (
    <Shelf title="Our own stories">
      {ownStories.map((story) => (
        <Tile
          key={story.id}
          title={story.title}
          detail={dotted(...(story.speakers ?? []).map(isolated), lengthOf(story, 'full'))}
          picturePath={story.coverPath}
          width={shelfTileWidth}
          refusal={null}
          badge={{ icon: 'mic' }}
          onPress={() => playOn({ story, kind: 'full' })}
        />
      ))}
    </Shelf>
  );
}
