import { ActivityIndicator, StyleSheet } from 'react-native';
import { RoundButton, type RoundButtonProps } from '@/components/RoundButton';
import { useApp } from '@/core/app-context';
import { isRunning } from '@/domain/playback/playback';
import { usePalette } from '@/theme/palettes';
import { useControls, usePlayback } from './usePlayback';

/** Plays or pauses whatever is loaded. */
export function PlayButton({ size, ground }: Pick<RoundButtonProps, 'size' | 'ground'>) {
  const palette = usePalette();
  const { player } = useApp();
  const { resume } = useControls();
  const running = usePlayback(isRunning);
  const isLoading = usePlayback(({ phase }) => phase === 'loading');
  const icon = running ? 'pause' : 'play';
  return (
    <RoundButton
      label={running ? 'Pause' : 'Play'}
      icon={isLoading ? undefined : icon}
      aria-busy={isLoading}
      size={size}
      ground={ground}
      tone="action"
      onPress={running ? player.pause : resume}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          size={ground === 'action' ? 'large' : 'small'}
          color={ground === 'action' ? palette.onAction : palette.action}
          style={StyleSheet.absoluteFill}
        />
      )}
    </RoundButton>
  );
}
