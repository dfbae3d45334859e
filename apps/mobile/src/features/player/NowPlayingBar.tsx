import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProgressLine } from '@/components/ProgressLine';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { currentTrack } from '@/domain/playback/playback';
import { Picture } from '@/features/media/Picture';
import { layout, space, target } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { PlayButton } from './PlayButton';
import { problemMarks } from './ProblemBanner';
import { SleepTimerChip } from './SleepTimerChip';
import { useOrigin, usePlayback } from './usePlayback';

function Thread({ durationMs }: { durationMs: number | null }) {
  const percent = usePlayback(({ positionMs }) =>
    durationMs ? Math.round((100 * positionMs) / durationMs) : 0,
  );
  return <ProgressLine fraction={percent / 100} height={2} />;
}

/** The compact player. Unless tabs stand under it, it also covers the home bar's inset. */
export function NowPlayingBar({ isAboveTabs }: { isAboveTabs?: boolean }) {
  const styles = useStyles();
  const track = usePlayback(currentTrack);
  const problem = usePlayback((playback) => playback.problem);
  const origin = useOrigin();
  const { bottom } = useSafeAreaInsets();
  const inset = { paddingBottom: isAboveTabs ? 0 : bottom };
  if (!track) return <View style={inset} />;

  const open = () =>
    router.navigate(
      origin === 'dua' ? { pathname: '/dua/[id]', params: { id: track.id } } : '/player',
    );

  return (
    <View role="region" aria-label="Now playing" style={[styles.bar, inset]}>
      <Thread durationMs={track.durationMs} />
      <View style={[layout.browseColumn, styles.line]}>
        <Touch aria-label={`Open ${track.title}`} onPress={open} style={[layout.row, styles.track]}>
          <Picture path={track.picturePath} size={44} />
          <View style={layout.fill}>
            <Type variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {track.title}
            </Type>
            <Type variant="caption" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {problem ? problemMarks[problem].label : track.subtitle}
            </Type>
          </View>
        </Touch>
        <SleepTimerChip isCompact />
        <PlayButton ground="none" size={target.large} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card },
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  track: { flex: 1, minHeight: target.large, paddingLeft: space.lg },
}));
