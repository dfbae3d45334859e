import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { roundsOf } from '@/domain/playlist/rounds';
import { findSaying, type Saying } from '@/domain/playlist/saying';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { useLibrary } from '@/features/catalog/useLibrary';
import { Picture } from '@/features/media/Picture';
import { NowPlayingBar } from '@/features/player/NowPlayingBar';
import { ProblemBanner } from '@/features/player/ProblemBanner';
import { AwakeWhileSounding } from '@/features/read-along/AwakeWhileSounding';
import { layout, maxWidth, SHORT_HEIGHT, space, TABLET_WIDTH } from '@/theme/scale';
import { BeadCounter } from './BeadCounter';
import { DuaText } from './DuaText';
import { LessonChips } from './LessonChips';
import { LessonTransport } from './LessonTransport';
import { useLesson } from './useLesson';

function DuaView({ saying }: { saying: Saying }) {
  const lesson = useLesson(saying);
  const { isLoaded, mode = 'count' } = lesson;
  const rounds = saying.kind === 'Du’a' ? roundsOf(saying) : [];
  // A longer du'a has to be learned before it can be counted.
  const isBrief = rounds.length > 0 && rounds.every(({ first, last }) => first === last);
  const [showsBeads, setShowsBeads] = useState(isBrief && mode === 'count');
  const { width, height } = useWindowDimensions();
  const isWide = width >= TABLET_WIDTH && width > height;
  const isShort = height < SHORT_HEIGHT;

  const turn = rounds.length > 0 && (
    <RoundButton
      label={showsBeads ? 'Words' : 'Beads'}
      icon={showsBeads ? 'reader-outline' : 'ellipsis-horizontal-circle-outline'}
      onPress={() => setShowsBeads(!showsBeads)}
    />
  );
  return (
    <Screen bleeds={isLoaded ? [] : ['bottom']}>
      {isLoaded && <AwakeWhileSounding />}
      <View style={[layout.fill, isWide ? layout.browseColumn : layout.formColumn]}>
        <TopBar
          overline={saying.kind}
          title={saying.title}
          trailing={turn || (isShort && <Picture path={saying.picturePath} size={48} />)}
        />
        <View style={styles.panes}>
          {isWide && (
            <Picture
              path={saying.picturePath}
              size={Math.min(0.42 * Math.min(width, maxWidth.browse), 0.7 * height)}
              style={styles.picture}
            />
          )}
          <View style={layout.fill}>
            {showsBeads ? (
              <BeadCounter lesson={lesson} rounds={rounds} />
            ) : (
              <DuaText lesson={lesson} hasPicture={!isShort && !isWide} />
            )}
            <View style={[layout.gutter, styles.controls]}>
              {isLoaded && <ProblemBanner />}
              {!showsBeads && <LessonTransport lesson={lesson} size={isShort ? 64 : 88} />}
              <LessonChips lesson={lesson} offers={showsBeads ? 'count' : 'practice'} />
            </View>
          </View>
        </View>
      </View>
      {!isLoaded && <NowPlayingBar />}
    </Screen>
  );
}

export function DuaScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const saying = findSaying(useLibrary(), id);
  return saying ? <DuaView key={id} saying={saying} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  picture: { alignSelf: 'center', marginHorizontal: space.lg, marginBottom: space.huge },
  controls: { gap: space.md, paddingVertical: space.md },
});
