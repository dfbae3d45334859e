import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { useApp } from '@/core/app-context';
import { currentStep, currentTrack } from '@/domain/playback/playback';
import { useLayer, usePreferences } from '@/features/profiles/useChild';
import { ReadAlong } from '@/features/read-along/ReadAlong';
import { layout, SHORT_HEIGHT, space, TABLET_WIDTH } from '@/theme/scale';
import { AmbienceChip } from './AmbienceChip';
import { Chip } from './Chip';
import { CoverPane } from './CoverPane';
import { PlayerTopBar } from './PlayerTopBar';
import { ProblemBanner } from './ProblemBanner';
import { Scrubber } from './Scrubber';
import { SleepTimerChip } from './SleepTimerChip';
import { Transport } from './Transport';
import { useControls, usePlayback } from './usePlayback';
import { VolumeSlider } from './VolumeSlider';

export function PlayerScreen() {
  const { player, profiles } = useApp();
  const { resume } = useControls();
  const track = usePlayback(currentTrack);
  const isQuiet = usePlayback((playback) => currentStep(playback)?.level === 'quiet');
  const isReader = useLayer() === 'reader';
  const readAlong = usePreferences().readAlong ?? isReader;
  const { width, height } = useWindowDimensions();

  useEffect(() => player.savePlace, [player]);

  const playFrom = (positionMs: number) => {
    player.seek(positionMs);
    resume();
  };

  if (!track) return <Redirect href="/home" />;
  const isChapter = track.type === 'chapter';
  const showsText = isChapter && readAlong;
  const showsCover = !showsText || width >= TABLET_WIDTH;
  const isCompact = height < SHORT_HEIGHT;

  return (
    <Screen sky={isChapter && !showsText ? track.story.tint : undefined}>
      <View style={[layout.fill, layout.browseColumn]}>
        <PlayerTopBar track={track} showsText={showsText} showsTitle={!showsCover} />
        <View style={styles.panes}>
          {showsCover && <CoverPane track={track} isCompact={isCompact} />}
          {showsText && (
            <View style={styles.text}>
              <ReadAlong path={track.chapter.transcriptPath} onPlayFrom={playFrom} />
            </View>
          )}
        </View>
      </View>
      <View style={[layout.formColumn, layout.gutter, isCompact ? styles.tight : styles.roomy]}>
        <ProblemBanner />
        <View style={styles.slider}>
          {track.durationMs === null ? (
            <VolumeSlider of={isQuiet ? 'ambienceVolume' : 'soundscapeVolume'} />
          ) : (
            <Scrubber durationMs={track.durationMs} />
          )}
        </View>
        <Transport isLoop={track.durationMs === null} playSize={isCompact ? 72 : 92} />
        <View style={layout.tightRow}>
          {isChapter && (
            <Chip
              role="switch"
              aria-label="Read along"
              aria-checked={readAlong}
              icon="reader-outline"
              text="Read along"
              state={readAlong ? 'on' : 'off'}
              onPress={() => profiles.prefer({ readAlong: !readAlong })}
            />
          )}
          <SleepTimerChip />
          {isChapter && <AmbienceChip />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  text: { flex: 1.4 },
  slider: { paddingHorizontal: space.sm },
  roomy: { gap: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  tight: { gap: space.sm, paddingBottom: space.md },
});
