import { View } from 'react-native';
import { BackButton, TopBar } from '@/components/TopBar';
import { Type } from '@/components/Type';
import type { Track } from '@/domain/playlist/track';
import { partStarts } from '@/domain/routine/plan';
import { FavouriteButton } from '@/features/favourites/FavouriteButton';
import { LightsOutButton } from '@/features/lights-out/LightsOut';
import { layout, target } from '@/theme/scale';
import { ChaptersButton } from './ChaptersButton';
import { StepStrip } from './StepStrip';
import { usePlayback } from './usePlayback';

function whereabouts(track: Track): string {
  if (track.type !== 'chapter') return '';
  const { story, chapter } = track;
  if (chapter.kind === 'micro') return 'Micro chapter';
  const { full } = story.chapters;
  return full.length > 1 ? `Chapter ${full.indexOf(chapter) + 1}\u00a0of\u00a0${full.length}` : '';
}

interface PlayerTopBarProps {
  track: Track;
  /** Where the cover and its title are out of sight. */
  showsTitle?: boolean;
  isEnding?: boolean;
}

export function PlayerTopBar({ track, showsTitle, isEnding }: PlayerTopBarProps) {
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
            {whereabouts(track) || track.subtitle}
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
