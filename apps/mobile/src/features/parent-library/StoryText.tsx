import type { Chapter } from '@fanoos/catalog';
import { router } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { RowCard, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Type } from '@/components/Type';
import type { LibraryStory } from '@/domain/catalog/library';
import { useTranscript } from '@/features/read-along/useTranscript';
import { dotted, lengthText } from '@/lib/wording';
import { usePalette } from '@/theme/palettes';
import { layout } from '@/theme/scale';
import { useIsLocked } from './LibraryRow';

function ChapterText({ chapter }: { chapter: Chapter }) {
  const palette = usePalette();
  const transcript = useTranscript(chapter.transcriptPath);
  if (transcript === 'loading') {
    return <ActivityIndicator aria-label="Loading the words" color={palette.action} />;
  }
  if (transcript === 'missing') {
    return (
      <Type tone="quiet">The words can’t load. They will come when the internet is back.</Type>
    );
  }
  return (
    <View role="region" aria-label="Story text" tabIndex={0} style={layout.tightStack}>
      {transcript.map(({ startMs, text }) => (
        <Type key={startMs}>{text}</Type>
      ))}
    </View>
  );
}

export function StoryText({ story }: { story: LibraryStory }) {
  const [open, setOpen] = useState<Chapter>();
  return (
    <Section title="Read it first">
      <RowCard>
        {useIsLocked(story) ? (
          <Row
            icon="lock-closed-outline"
            title="The text opens with Premium"
            onPress={() => router.navigate('/parent/premium')}
          />
        ) : (
          [...story.chapters.full, ...story.chapters.micro].map((chapter) => (
            <Row
              key={chapter.id}
              title={chapter.title}
              value={dotted(chapter.kind === 'micro' && 'Micro', lengthText(chapter.durationSec))}
              onPress={() => setOpen(chapter)}
            />
          ))
        )}
      </RowCard>
      {open && (
        <Sheet title={open.title} onClose={() => setOpen(undefined)}>
          <ChapterText chapter={open} />
        </Sheet>
      )}
    </Section>
  );
}
