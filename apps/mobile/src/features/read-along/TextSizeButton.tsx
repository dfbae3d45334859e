import { RoundButton } from '@/components/RoundButton';
import { useApp } from '@/core/app-context';
import type { TextSize } from '@/domain/family/preferences';
import { usePreferences } from '@/features/profiles/useChild';

const nextSize: Record<TextSize, TextSize> = { small: 'medium', medium: 'large', large: 'small' };

export function TextSizeButton() {
  const { profiles } = useApp();
  const { textSize } = usePreferences();
  return (
    <RoundButton
      label={`Text size, ${textSize}`}
      icon="text"
      ground="card"
      onPress={() => profiles.prefer({ textSize: nextSize[textSize] })}
    />
  );
}
