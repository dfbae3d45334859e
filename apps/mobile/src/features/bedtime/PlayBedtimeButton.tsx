import { RoundButton } from '@/components/RoundButton';
import { useApp } from '@/core/app-context';
import { useControls } from '@/features/player/usePlayback';
import { useChild } from '@/features/profiles/useChild';

export function PlayBedtimeButton({ size }: { size: number }) {
  const { bedtime } = useApp();
  const { openUnless } = useControls();
  const child = useChild();
  const play = () => openUnless(bedtime.play(child));
  return (
    <RoundButton label="Play bedtime" icon="play" ground="action" size={size} onPress={play} />
  );
}
