import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Type } from '@/components/Type';
import { useApp, useStore } from '@/core/app-context';
import { duaPlaylist, fromTheStart, storyPlaylist } from '@/domain/playlist/playlist';
import { morningAfter } from '@/domain/routine/morning';
import { useToday } from '@/features/listening/useListening';
import { useSituation } from '@/features/listening/useNight';
import { Picture } from '@/features/media/Picture';
import { useControls } from '@/features/player/usePlayback';
import { useChild } from '@/features/profiles/useChild';
import { layout, space, TABLET_WIDTH } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { HomeCard } from './HomeCard';

export function MorningCard() {
  const styles = useStyles();
  const { id } = useChild();
  const { playAndOpen } = useControls();
  const log = useStore(useApp().bedtime.logs(id));
  const morning = morningAfter(log, useToday(), useSituation(id));
  const isWide = useWindowDimensions().width >= TABLET_WIDTH;
  if (!morning) return null;
  const { story, kind, dua } = morning;
  const pill = { kind: 'raised', size: 'small', style: styles.pill } as const;

  return (
    <HomeCard role="group" aria-label="Last night" style={isWide && layout.row}>
      <View style={[layout.row, isWide && layout.fill]}>
        <Picture path={story.coverPath} size={isWide ? 128 : 84} />
        <View style={layout.fill}>
          <Type variant="overline" tone="quiet">
            Last night
          </Type>
          <Type variant="caption" tone="quiet">
            {story.title}
          </Type>
          <Type variant={isWide ? 'heading' : 'strong'}>{story.question}</Type>
        </View>
      </View>
      <View style={isWide ? layout.tightStack : layout.wrap}>
        {dua && (
          <Button
            {...pill}
            icon="sunny-outline"
            label={dua.title}
            onPress={() => playAndOpen(duaPlaylist(dua))}
          />
        )}
        <Button
          {...pill}
          icon="refresh"
          label="Hear it again"
          onPress={() => playAndOpen(fromTheStart(storyPlaylist(story, kind)))}
        />
      </View>
    </HomeCard>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md, backgroundColor: palette.glass },
}));
