import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { useApp } from '@/core/app-context';
import { missedStory } from '@/domain/playback/passing-over';
import type { Track } from '@/domain/playlist/track';
import { FavouriteButton } from '@/features/favourites/FavouriteButton';
import { useIdleLights } from '@/features/lights-out/LightsOut';
import { useLayer, usePreferences } from '@/features/profiles/useChild';
import { ReadAlong } from '@/features/read-along/ReadAlong';
import { TextSizeButton } from '@/features/read-along/TextSizeButton';
import { layout, SHORT_HEIGHT, space, TABLET_WIDTH } from '@/theme/scale';
import { AmbienceChip } from './AmbienceChip';
import { Chip } from './Chip';
import { CoverPane } from './CoverPane';
import { DuaPane } from './DuaPane';
import { MissedStoryBanner } from './MissedStoryBanner';
import { PlayerTopBar } from './PlayerTopBar';
import { ProblemBanner } from './ProblemBanner';
import { Scrubber } from './Scrubber';
import { SleepTimerChip } from './SleepTimerChip';
import { Transport } from './Transport';
import { useControls, useOrigin, usePlayback } from './usePlayback';
import { LoopVolumeSlider } from './VolumeSlider';

/** In a routine it starts off, and turning it on there changes nothing by day. */
function useReadAlong() {
  const { profiles } = useApp();
  const isReader = useLayer() === 'reader';
  const preferred = usePreferences().readAlong ?? isReader;
  const tonight = useState(false);
  const prefer = (readAlong: boolean) => profiles.prefer({ readAlong });
  return useOrigin() === 'routine' ? tonight : ([preferred, prefer] as const);
}

/** The player, while there is something to hear. */
export function Listening({ track }: { track: Track }) {
  const { player } = useApp();
  const { resume } = useControls();
  const hasMissedStory = usePlayback((playback) => missedStory(playback) !== undefined);
  const [readAlong, setReadAlong] = useReadAlong();
  const { width, height } = useWindowDimensions();

  useEffect(() => player.savePlace, [player]);

  const playFrom = (positionMs: number) => {
    player.seek(positionMs);
    resume();
  };

  const isChapter = track.type === 'chapter';
  // A story of the family's own has none.
  const hasText = isChapter && track.chapter.familyVoice?.lines.length !== 0;
  const showsText = hasText && readAlong;
  const showsCover = !showsText || width >= TABLET_WIDTH;
  const isCompact = height < SHORT_HEIGHT;
  useIdleLights(showsText);

  return (
    <Screen sky={isChapter && !showsText ? track.story.tint : undefined}>
      <View style={[layout.fill, layout.browseColumn]}>
        <PlayerTopBar track={track} showsTitle={!showsCover} />
        <View style={styles.panes}>
          {track.type === 'dua' && track.lines.length > 0 ? (
            <DuaPane key={track.id} track={track} />
          ) : (
            showsCover && <CoverPane track={track} isCompact={isCompact} />
          )}
          {showsText && (
            <View style={styles.text}>
              <ReadAlong chapter={track.chapter} onPlayFrom={playFrom} />
            </View>
          )}
        </View>
      </View>
      <View style={[layout.formColumn, layout.gutter, isCompact ? styles.tight : styles.roomy]}>
        {hasMissedStory ? <MissedStoryBanner /> : <ProblemBanner />}
        <View style={styles.sliderRow}>
          {showsText && <TextSizeButton />}
          <View style={styles.slider}>
            {track.durationMs === null ? (
              <LoopVolumeSlider />
            ) : (
              track.type !== 'dua' && <Scrubber durationMs={track.durationMs} />
            )}
          </View>
          {isChapter && <FavouriteButton storyId={track.story.id} ground="card" />}
        </View>
        <Transport isLoop={track.durationMs === null} playSize={isCompact ? 72 : 92} />
        <View style={layout.tightRow}>
          {hasText && (
            <Chip
              role="switch"
              aria-label="Read along"
              aria-checked={readAlong}
              icon="reader-outline"
              text="Read along"
              state={readAlong ? 'on' : 'off'}
              onPress={() => setReadAlong(!readAlong)}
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
  sliderRow: { flexDirection: 'row', gap: space.xs },
  slider: { flex: 1, paddingHorizontal: space.sm },
  roomy: { gap: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  tight: { gap: space.sm, paddingBottom: space.md },
});
