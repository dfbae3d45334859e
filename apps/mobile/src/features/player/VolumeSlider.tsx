import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { RangeSlider } from '@/components/RangeSlider';
import { useApp } from '@/core/app-context';
import { currentStep } from '@/domain/playback/playback';
import { usePreferences } from '@/features/profiles/useChild';
import { percentText } from '@/lib/wording';
import { layout } from '@/theme/scale';
import { usePlayback } from './usePlayback';

/** A remembered 0 would look like a broken soundscape the next night. */
const QUIETEST = 0.05;

export function VolumeSlider({ of }: { of: 'ambienceVolume' | 'soundscapeVolume' }) {
  const { profiles } = useApp();
  const volume = usePreferences()[of];
  const set = (percent: number) =>
    profiles.prefer({ [of]: Math.max(QUIETEST, Math.round(percent) / 100) });
  return (
    <View style={layout.tightRow}>
      <Icon name="volume-low" tone="quiet" />
      <View style={layout.fill}>
        <RangeSlider
          label="Soundscape volume"
          value={volume * 100}
          max={100}
          valueText={percentText(volume)}
          step={10}
          onSlide={set}
          onCommit={set}
        />
      </View>
      <Icon name="volume-high" tone="quiet" />
    </View>
  );
}

/** Moves whichever volume the loaded soundscape follows. */
export function LoopVolumeSlider() {
  const isFull = usePlayback((playback) => currentStep(playback)?.level === 'full');
  return <VolumeSlider of={isFull ? 'soundscapeVolume' : 'ambienceVolume'} />;
}
