import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useApp } from '@/core/app-context';
import { fullestKind } from '@/domain/finding/viewpoint';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { FavouriteButton } from '@/features/favourites/FavouriteButton';
import { useChild } from '@/features/profiles/useChild';
import { CoverPage, onCover } from './CoverPage';
import { StoryDetails } from './StoryDetails';
import { useChildLibrary } from './useStories';

export function StoryScreen() {
  const { arrivals } = useApp().finding;
  const childId = useChild().id;
  const { id, kind } = useLocalSearchParams<{ id: string; kind?: string }>();
  const story = useChildLibrary().storyById.get(id);
  useEffect(() => story && arrivals.open(childId, story.id), [arrivals, childId, story]);
  if (!story) return <NotFoundScreen />;

  const firstKind = kind === 'micro' ? 'micro' : fullestKind(story);
  return (
    <CoverPage
      key={id}
      title={story.title}
      picturePath={story.coverPath}
      share={0.44}
      tint={story.tint}
      corner={<FavouriteButton {...onCover} storyId={id} />}
    >
      {(picture, onScroll) => (
        <ScrollView
          onScroll={onScroll}
          scrollEventThrottle={50}
          showsVerticalScrollIndicator={false}
        >
          {picture}
          <StoryDetails story={story} firstKind={firstKind} />
        </ScrollView>
      )}
    </CoverPage>
  );
}
