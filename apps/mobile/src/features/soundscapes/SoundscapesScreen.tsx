import { StyleSheet, View } from 'react-native';
import { Shelf, Shelves, useGrid } from '@/components/Shelf';
import { currentTrack } from '@/domain/playback/playback';
import { SleepTimerChip } from '@/features/player/SleepTimerChip';
import { usePlayback } from '@/features/player/usePlayback';
import { LoopVolumeSlider } from '@/features/player/VolumeSlider';
import { layout, space } from '@/theme/scale';
import { SoundscapeTiles } from './SoundscapeTiles';

export function SoundscapesScreen() {
  const { tileWidth } = useGrid();
  const isLoaded = usePlayback((playback) => currentTrack(playback)?.type === 'soundscape');
  return (
    <>
      <Shelves>
        <Shelf title="Soft sounds for sleep" shape="grid">
          <SoundscapeTiles width={tileWidth} />
        </Shelf>
      </Shelves>
      {isLoaded && (
        <View style={[layout.formColumn, layout.row, styles.controls]}>
          <View style={layout.fill}>
            <LoopVolumeSlider />
          </View>
          <View style={styles.timer}>
            <SleepTimerChip />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  timer: { minWidth: 108 },
});
