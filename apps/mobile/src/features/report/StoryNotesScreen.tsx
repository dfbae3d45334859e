import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { Card, Passages, Section } from '@/components/Card';
import { Page } from '@/components/Page';
import { Type } from '@/components/Type';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { useLibrary } from '@/features/catalog/useLibrary';
import { Picture } from '@/features/media/Picture';
import { layout } from '@/theme/scale';

export function StoryNotesScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const story = useLibrary().storyById.get(id);
  if (!story) return <NotFoundScreen />;
  return (
    <Page title={story.title}>
      <View style={layout.row}>
        <Picture path={story.coverPath} size={104} />
        <View style={layout.fill}>
          <Type variant="strong" tone="done">
            {story.value}
          </Type>
          <Type variant="caption" tone="quiet">
            {story.summary}
          </Type>
        </View>
      </View>
      <Section title="To talk over">
        <Card>
          <Type variant="heading">{story.question}</Type>
        </Card>
      </Section>
      <Passages passages={{ Sources: story.sources }} />
      <Type variant="caption" tone="quiet">
        The script is model-written from these sources. No scholar has reviewed it yet.
      </Type>
    </Page>
  );
}
