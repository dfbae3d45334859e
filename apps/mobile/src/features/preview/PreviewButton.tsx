import { useFocusEffect } from 'expo-router';
import { type ComponentProps, useCallback } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Type } from '@/components/Type';
import { useApp, useStore } from '@/core/app-context';
import type { LibraryStory } from '@/domain/catalog/library';
import { PREVIEW_SECONDS } from '@/domain/preview/preview';
import { problemMarks } from '@/features/player/ProblemBanner';
import { layout } from '@/theme/scale';

type Look = Pick<ComponentProps<typeof Button>, 'kind' | 'size' | 'style'>;

export function PreviewButton({ story, ...look }: { story: LibraryStory } & Look) {
  const { preview } = useApp();
  const hearing = useStore(preview.state, (now) => (now?.storyId === story.id ? now : null));
  useFocusEffect(useCallback(() => preview.stop, [preview]));

  const problem =
    (hearing?.phase === 'offline' && problemMarks.offline) ||
    (hearing?.phase === 'failed' && problemMarks.unplayable);
  return (
    <View style={layout.tightStack}>
      {hearing && !problem ? (
        <Button
          {...look}
          icon="stop-circle"
          aria-label="Stop"
          label={hearing.phase === 'loading' ? 'Loading…' : `Stop · ${hearing.secondsLeft} s`}
          onPress={preview.stop}
        />
      ) : (
        <Button
          {...look}
          icon="play-circle"
          label={`Hear ${PREVIEW_SECONDS} seconds`}
          onPress={() => preview.play(story)}
        />
      )}
      {problem && (
        <Type role="alert" variant="caption" tone="danger">
          {problem.label}
        </Type>
      )}
    </View>
  );
}
