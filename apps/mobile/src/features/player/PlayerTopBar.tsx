import { View } from 'react-native';
import { RoundButton } from '@/components/RoundButton';
import { BackButton, TopBar } from '@/components/TopBar';
import { Type } from '@/components/Type';
import { useApp } from '@/core/app-context';
import type { TextSize } from '@/domain/family/preferences';
import type { Track } from '@/domain/playlist/track';
import { partStarts } from '@/domain/routine/plan';
import { FavouriteButton } from '@/features/favourites/FavouriteButton';
import { LightsOutButton } from '@/features/lights-out/LightsOut';
import { usePreferences } from '@/features/profiles/useChild';
import { layout, target } from '@/theme/scale';
import { ChaptersButton } from './ChaptersButton';
import { StepStrip } from './StepStrip';
import { usePlayback } from './usePlayback';

const nextSize: Record<TextSize, TextSize> = { small: 'medium', medium: 'large', large: 'small' };

function whereabouts(track: Track): string {
  if (track.type !== 'chapter') return '';
  const { story, chapter } = track;
  if (chapter.kind === 'micro') return 'Micro chapter';
  return `Chapter ${story.chapters.full.indexOf(chapter) + 1} of ${story.chapters.full.length}`;
}

interface PlayerTopBarProps {
  track: Track;
  showsText?: boolean;
  /** Where the cover and its title are out of sight. */
  showsTitle?: boolean;
  isEnding?: boolean;
}

export function PlayerTopBar({ track, showsText, showsTitle, isEnding }: PlayerTopBarProps) {
  const { profiles } = useApp();
  const { textSize } = usePreferences();
  const inParts = usePlayback(({ playlist }) =>
    playlist?.origin === 'routine' || playlist?.origin === 'play-all' ? playlist : null,
  );
  const hasChapters =
    !inParts &&
    !isEnding &&
    track.type === 'chapter' &&
    track.story.chapters[track.chapter.kind].length > 1;
  return (
    <TopBar
      leading={<BackButton label="Close player" icon="chevron-down" />}
      trailing={
        <View style={[layout.tightRow, { minWidth: target.normal }]}>
          {showsText && (
            <RoundButton
              label={`Text size, ${textSize}`}
              icon="text"
              onPress={() => profiles.prefer({ textSize: nextSize[textSize] })}
            />
          )}
          {hasChapters && <ChaptersButton story={track.story} kind={track.chapter.kind} />}
          {isEnding && track.type === 'chapter' && <FavouriteButton storyId={track.story.id} />}
          <LightsOutButton />
        </View>
      }
    >
      {inParts && !isEnding ? (
        <StepStrip steps={partStarts(inParts.steps)} />
      ) : showsTitle ? (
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
          {isEnding ? 'The end' : whereabouts(track)}
        </Type>
      )}
    </TopBar>
  );
}
