import { useLocalSearchParams } from 'expo-router';
import { RowList } from '@/components/RowList';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { CoverPage } from '@/features/library/CoverPage';
import { StoryRow } from '@/features/library/StoryRow';
import { useShelves } from '@/features/library/useStories';
import { CollectionHead } from './CollectionHead';
import { nightName } from './collection-words';

export function CollectionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const page = useShelves().pages.find(({ collection }) => collection.id === id);
  if (!page) return <NotFoundScreen />;
  const { collection, stories, nextNight } = page;
  return (
    <CoverPage key={id} title={collection.title} picturePath={collection.picturePath} share={0.32}>
      {(picture, onScroll) => (
        <RowList
          onScroll={onScroll}
          items={stories}
          head={
            <>
              {picture}
              <CollectionHead page={page} />
            </>
          }
          rowOf={(story, index) => (
            <StoryRow
              story={story}
              place={collection.isSeries ? nightName(index) : undefined}
              isNext={story === nextNight}
            />
          )}
        />
      )}
    </CoverPage>
  );
}
