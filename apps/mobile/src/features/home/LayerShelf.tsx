import type { AgeLayer, Category } from '@fanoos/catalog';
import { router } from 'expo-router';
import { Shelf, useGrid } from '@/components/Shelf';
import { StoryTile } from '@/features/library/StoryTile';
import { SHELF_LENGTH, useStories } from '@/features/library/useStories';

const titles: Record<AgeLayer, string> = { little: 'For little ones', reader: 'For young readers' };

export const browse = (show: Category | AgeLayer | 'all') =>
  router.navigate({ pathname: '/stories', params: { show } });

export function LayerShelf({ layer }: { layer: AgeLayer }) {
  const { shelfTileWidth } = useGrid();
  const stories = useStories('full').filter(({ ageLayer }) => ageLayer === layer);
  if (stories.length === 0) return null;
  return (
    <Shelf title={titles[layer]} link={{ label: 'See all', onPress: () => browse(layer) }}>
      {stories.slice(0, SHELF_LENGTH).map((story) => (
        <StoryTile key={story.id} story={story} kind="full" width={shelfTileWidth} hasBadge />
      ))}
    </Shelf>
  );
}
