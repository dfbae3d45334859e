import { useLocalSearchParams } from 'expo-router';
import { RowCard } from '@/components/Card';
import { Page } from '@/components/Page';
import { Type } from '@/components/Type';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { useLibrary } from '@/features/catalog/useLibrary';
import { dotted, lengthText } from '@/lib/wording';
import { VoiceRow } from './VoiceRow';

export function ChapterListScreen() {
  const story = useLibrary().storyById.get(useLocalSearchParams<{ id: string }>().id);
  if (!story) return <NotFoundScreen />;
  return (
    <Page title={story.title} overline="Family voices">
      <Type tone="quiet">
        Read any chapter from the screen. The story’s page then offers your voice or the
        storyteller’s.
      </Type>
      <RowCard>
        {[...story.chapters.full, ...story.chapters.micro].map(
          ({ id, kind, order, title, durationSec }) => (
            <VoiceRow
              key={id}
              address={{ kind: 'chapter', id }}
              title={title}
              detail={dotted(
                kind === 'micro' ? 'Micro' : `Chapter ${order}`,
                lengthText(durationSec),
              )}
            />
          ),
        )}
      </RowCard>
    </Page>
  );
}
