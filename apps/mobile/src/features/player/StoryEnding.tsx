import type { Soundscape } from '@fanoos/catalog';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useApp } from '@/core/app-context';
import { isRunning } from '@/domain/playback/playback';
import { duaPlaylist } from '@/domain/playlist/playlist';
import { type ChapterTrack, soundscapeAfterStory, waysOn } from '@/domain/routine/ending';
import { PLAYING, Tile } from '@/features/access/Tile';
import { useIdleLights } from '@/features/lights-out/LightsOut';
import { useSituation } from '@/features/listening/useNight';
import { useChild } from '@/features/profiles/useChild';
import { clamp } from '@/lib/numbers';
import { layout, SHORT_HEIGHT, space, target } from '@/theme/scale';
import { CoverPane } from './CoverPane';
import { PlayerTopBar } from './PlayerTopBar';
import { SleepTimerChip } from './SleepTimerChip';
import { useControls, useIsPlaying, usePlayback } from './usePlayback';

function SoundscapeAlone({ soundscape, width }: { soundscape: Soundscape; width: number }) {
  const { player } = useApp();
  const { play } = useControls();
  const isPlaying = useIsPlaying('soundscape', soundscape.id);
  return (
    <Tile
      title={`Just the ${soundscape.name.toLowerCase()}`}
      picturePath={soundscape.picturePath}
      width={width}
      refusal={null}
      isCentred
      isLit={isPlaying}
      mark={isPlaying && PLAYING}
      onPress={() => (isPlaying ? player.pause() : play(soundscapeAfterStory(soundscape)))}
    />
  );
}

/** Takes the player's place when the voice has stopped. Nothing here starts by itself. */
export function StoryEnding({ track }: { track: ChapterTrack }) {
  const { play } = useControls();
  const { again, dua, nextNight, soundscape } = waysOn(track, useSituation(useChild().id));
  const hasRainLeft = usePlayback(isRunning);
  const { width, height } = useWindowDimensions();
  const isCompact = height < SHORT_HEIGHT;
  const tileWidth = Math.floor(clamp(height / 7, 84, Math.min(160, (width - 4 * space.lg) / 3)));
  const tile = { width: tileWidth, refusal: null, isCentred: true };
  useIdleLights(false);

  return (
    <Screen sky={track.story.tint}>
      <View style={[layout.fill, layout.browseColumn]}>
        <PlayerTopBar track={track} isEnding />
        <CoverPane
          track={{ ...track, title: track.story.title, subtitle: '' }}
          isCompact={isCompact}
        />
      </View>
      <View style={[layout.formColumn, isCompact ? styles.tight : styles.roomy]}>
        <View style={styles.ways}>
          {dua && (
            <Tile
              {...tile}
              title="Its du’a"
              picturePath={dua.picturePath}
              onPress={() => play(duaPlaylist(dua))}
            />
          )}
          {nextNight && (
            <Tile
              {...tile}
              title="Next night"
              picturePath={nextNight.story.coverPath}
              onPress={() => play(nextNight.playlist)}
            />
          )}
          {soundscape && <SoundscapeAlone soundscape={soundscape} width={tileWidth} />}
        </View>
        <View style={layout.tightRow}>
          <Button label="Again" icon="refresh" onPress={() => play(again)} style={styles.again} />
          {hasRainLeft && <SleepTimerChip />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  roomy: { gap: space.xxl, padding: space.lg, paddingVertical: space.xl },
  tight: { gap: space.md, padding: space.lg, paddingVertical: space.md },
  ways: { flexDirection: 'row', justifyContent: 'center', gap: space.lg },
  again: { flexGrow: 3, minHeight: target.large },
});
