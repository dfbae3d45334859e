import { View } from 'react-native';
import { useApp } from '@/core/app-context';
import { isLearned } from '@/domain/listening/learning';
import { modeNames } from '@/domain/playlist/track';
import { useLearned } from '@/features/listening/useListening';
import { Chip } from '@/features/player/Chip';
import { useChild } from '@/features/profiles/useChild';
import { layout } from '@/theme/scale';
import type { Lesson } from './useLesson';

const icons = { practice: 'chatbubbles-outline', count: 'volume-medium-outline' } as const;

export function LessonChips({ lesson, offers }: { lesson: Lesson; offers: keyof typeof icons }) {
  const { learning } = useApp();
  const { saying, mode, moment } = lesson;
  const child = useChild();
  const hasStar = isLearned(useLearned(child.id), saying.id);
  return (
    <View style={layout.tightRow}>
      {saying.sound && (
        <View style={layout.fill}>
          <Chip
            role="switch"
            aria-label={modeNames[offers]}
            aria-checked={mode === offers}
            icon={moment?.isChildsTurn ? 'happy' : icons[offers]}
            text={moment?.isChildsTurn ? 'Your turn' : modeNames[offers]}
            state={mode === offers ? 'set' : 'off'}
            onPress={() => lesson.toggle(offers)}
          />
        </View>
      )}
      <View style={layout.fill}>
        <Chip
          role="switch"
          aria-label="Learned"
          aria-checked={hasStar}
          icon={hasStar ? 'star' : 'star-outline'}
          text="Learned"
          state={hasStar ? 'done' : 'off'}
          onPress={() => learning.mark(child.id, saying.id, !hasStar)}
        />
      </View>
    </View>
  );
}
