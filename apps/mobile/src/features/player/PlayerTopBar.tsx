import { View } from 'react-native';
import { RoundButton } from '@/components/RoundButton';
import { BackButton, TopBar } from '@/components/TopBar';
import { Type } from '@/components/Type';
import { useApp } from '@/core/app-context';
import type { TextSize } from '@/domain/family/preferences';
import { currentTrack, type Playback } from '@/domain/playback/playback';
import type { Track } from '@/domain/playlist/track';
import { usePreferences } from '@/features/profiles/useChild';
import { layout, target } from '@/theme/scale';
import { ChaptersButton } from './ChaptersButton';
import { usePlayback } from './usePlayback';

const nextSize: Record<TextSize, TextSize> = { small: 'medium', medium: 'large', large: 'small' };

function whereabouts(playback: Playback): string {
  const track = currentTrack(playback);
  if (playback.isWindDown) return 'Winding down';
  if (track?.type !== 'chapter') return '';
  if (track.chapter.kind === 'micro') return 'Micro chapter';
  return `Chapter ${playback.index + 1} of ${playback.queue.length}`;
}

interface PlayerTopBarProps {
  track: Track;
  showsText: boolean;
  /** Where the cover and its title are out of sight. */
  showsTitle: boolean;
}

export function PlayerTopBar({ track, showsText, showsTitle }: PlayerTopBarProps) {
  const { player } = useApp();
  const { textSize } = usePreferences();
  const place = usePlayback(whereabouts);
  const hasChapters = usePlayback(({ isWindDown, queue }) => !isWindDown && queue.length > 1);
  return (
    <TopBar
      leading={<BackButton label="Close player" icon="chevron-down" />}
      trailing={
        <View style={[layout.tightRow, { minWidth: target.normal }]}>
          {showsText && (
            <RoundButton
              label={`Text size, ${textSize}`}
              icon="text"
              onPress={() => player.prefer({ textSize: nextSize[textSize] })}
            />
          )}
          {hasChapters && track.type === 'chapter' && <ChaptersButton story={track.story} />}
        </View>
      }
    >
      {showsTitle ? (
        <>
          <Type role="heading" variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {track.title}
          </Type>
          <Type variant="caption" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {track.subtitle}
          </Type>
        </>
      ) : (
        <Type variant="overline" centred maxFontSizeMultiplier={1.4}>
          {place}
        </Type>
      )}
    </TopBar>
  );
}
