import type { AgeLayer, Category } from '@fanoos/catalog';
import { router } from 'expo-router';
import { Shelf, useGrid } from '@/components/Shelf';
import { StoryTile } from '@/features/library/StoryTile';
import { useShelves } from '@/features/library/useStories';

const titles = { little: 'For little ones', reader: 'For young readers', locked: 'More stories' };

export const browse = (show: Category | AgeLayer | 'all') =>
  router.navigate({ pathname: '/stories', params: { show } });

export function StoryShelf({ name }: { name: keyof typeof titles }) {
  const { shelfTileWidth: width } = useGrid();
  const stories = useShelves()[name];
  const layer = name === 'locked' ? null : name;
  return (
    <Shelf title={titles[name]} link={{ label: 'See all', onPress: () => browse(layer ?? 'all') }}>
      {stories.map((story) => (
        <StoryTile key={story.id} story={story} kind="full" width={width} hasBadge={!!layer} />
      ))}
    </Shelf>
  );
}
