import { router, useLocalSearchParams } from 'expo-router';
import { RowCard, Section } from '@/components/Card';
import { useGoBack } from '@/components/navigation';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { useApp, useStore } from '@/core/app-context';
import { bundledPicture } from '@/domain/media/bundled';
import { chaptersOf, ownChapter, placeOf } from '@/domain/voices/own-story';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { Picture } from '@/features/media/Picture';
import { range } from '@/lib/numbers';
import { counted } from '@/lib/wording';
import { DeleteButton } from './DeleteButton';
import { useRecordings, useTakes } from './useVoices';
import { VoiceRow } from './VoiceRow';

export function OwnStoryScreen() {
  const { shelf } = useApp().voices;
  const { id } = useLocalSearchParams<{ id: string }>();
  const story = useStore(shelf.stories, (all) => all[id]);
  const kept = chaptersOf(id, [...useRecordings(), ...useTakes()]);
  const goBack = useGoBack();
  if (!story) return <NotFoundScreen />;

  const next = Math.max(0, ...kept.map((chapter) => placeOf(chapter).order)) + 1;
  return (
    <Page title={story.title} overline="Your own story">
      <RowCard>
        <Row
          title="Title and picture"
          leading={<Picture path={bundledPicture(story.picture)} size={64} />}
          onPress={() => router.navigate({ pathname: '/parent/voices/own/edit', params: { id } })}
        />
      </RowCard>
      <Section
        title="Chapters"
        note="With its first chapter, the story appears on Home and can join a bedtime."
      >
        <RowCard>
          {range(1, next).map((order) => (
            <VoiceRow key={order} address={ownChapter(id, order)} title={`Chapter ${order}`} />
          ))}
        </RowCard>
      </Section>
      <DeleteButton
        what="this story"
        message={`It has ${counted(kept.length, 'recording')}. This can’t be undone.`}
        onDelete={() => {
          goBack();
          void shelf.removeStory(id);
        }}
      />
    </Page>
  );
}
