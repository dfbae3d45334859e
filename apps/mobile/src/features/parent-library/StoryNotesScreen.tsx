import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { Card, Passages, Section } from '@/components/Card';
import { Page } from '@/components/Page';
import { Type } from '@/components/Type';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { useLibrary } from '@/features/catalog/useLibrary';
import { Picture } from '@/features/media/Picture';
import { PreviewButton } from '@/features/preview/PreviewButton';
import { layout } from '@/theme/scale';
import { CreditsSection } from './CreditsSection';
import { HideStory } from './HidingControls';
import { layerAndLength } from './LibraryRow';
import { StoryText } from './StoryText';

export function StoryNotesScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const story = useLibrary().storyById.get(id);
  if (!story) return <NotFoundScreen />;
  return (
    <Page title={story.title}>
      <View style={layout.row}>
        <Picture path={story.coverPath} size={104} />
        <View style={layout.fill}>
          <Type variant="overline" tone="quiet">
            {layerAndLength(story)}
          </Type>
          <Type variant="strong" tone="done">
            {story.value}
          </Type>
          <Type variant="caption" tone="quiet">
            {story.summary}
          </Type>
        </View>
      </View>
      <PreviewButton story={story} />
      {story.note && <Passages passages={{ 'Good to know': [story.note] }} />}
      <HideStory story={story} />
      <Section title="To talk over">
        <Card>
          <Type variant="heading">{story.question}</Type>
        </Card>
      </Section>
      <StoryText story={story} />
      <Passages passages={{ Sources: story.sources }} />
      <CreditsSection
        credits={story}
        note="The script is written by an AI model from these sources."
      />
    </Page>
  );
}
