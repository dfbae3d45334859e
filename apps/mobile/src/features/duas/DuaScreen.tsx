import type { Dua } from '@fanoos/catalog';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { useApp } from '@/core/app-context';
import { isLearned } from '@/domain/listening/learning';
import { duaPlaylist } from '@/domain/playlist/playlist';
import { refusalMarks, useRefusal } from '@/features/access/useAccess';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { useLibrary } from '@/features/catalog/useLibrary';
import { useLearned } from '@/features/listening/useListening';
import { Picture } from '@/features/media/Picture';
import { Chip } from '@/features/player/Chip';
import { NowPlayingBar } from '@/features/player/NowPlayingBar';
import { PlayButton } from '@/features/player/PlayButton';
import { ProblemBanner } from '@/features/player/ProblemBanner';
import { useControls, usePlayback } from '@/features/player/usePlayback';
import { useChild } from '@/features/profiles/useChild';
import { AwakeWhileSounding } from '@/features/read-along/AwakeWhileSounding';
import { recitalOf } from '@/features/read-along/recital';
import { layout, SHORT_HEIGHT, space } from '@/theme/scale';
import { DuaText } from './DuaText';

function DuaView({ dua }: { dua: Dua }) {
  const { learning, player } = useApp();
  const child = useChild();
  const { play } = useControls();
  const refusal = useRefusal()(dua, dua.audioPath);
  const hasStar = isLearned(useLearned(child.id), dua.id);
  const { mode, phrase, isChildsTurn } = usePlayback(useShallow((now) => recitalOf(dua, now)));
  const phase = usePlayback((playback) => playback.phase);
  const isUnderWay = mode !== null && phase !== 'ended';
  const isPractising = isUnderWay && mode === 'practice';
  const isShort = useWindowDimensions().height < SHORT_HEIGHT;
  const size = isShort ? 64 : 88;

  return (
    <Screen bleeds={mode ? [] : ['bottom']}>
      {mode && <AwakeWhileSounding />}
      <View style={layout.formColumn}>
        <TopBar
          overline="Du’a"
          title={dua.title}
          trailing={isShort && <Picture path={dua.picturePath} size={48} />}
        />
      </View>
      <DuaText dua={dua} litPhrase={phrase} hasPicture={!isShort} />
      <View style={[layout.formColumn, layout.gutter, styles.controls]}>
        {mode && <ProblemBanner />}
        <View style={layout.centre}>
          {isUnderWay ? (
            <PlayButton ground="action" size={size} />
          ) : (
            <RoundButton
              label="Play"
              icon={refusal ? refusalMarks[refusal].icon : 'play'}
              ground="action"
              size={size}
              onPress={() => play(duaPlaylist(dua))}
            />
          )}
        </View>
        <View style={layout.tightRow}>
          <View style={layout.fill}>
            <Chip
              role="switch"
              aria-label="Say it with me"
              aria-checked={isPractising}
              icon={isChildsTurn ? 'happy' : 'chatbubbles-outline'}
              text={isChildsTurn ? 'Your turn' : 'Say it with me'}
              state={isPractising ? 'set' : 'off'}
              onPress={() =>
                isPractising ? player.leaveStep() : play(duaPlaylist(dua, 'practice'))
              }
            />
          </View>
          <View style={layout.fill}>
            <Chip
              role="switch"
              aria-label="Learned"
              aria-checked={hasStar}
              icon={hasStar ? 'star' : 'star-outline'}
              text="Learned"
              state={hasStar ? 'done' : 'off'}
              onPress={() => learning.mark(child.id, dua.id, !hasStar)}
            />
          </View>
        </View>
      </View>
      {!mode && <NowPlayingBar />}
    </Screen>
  );
}

export function DuaScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dua = useLibrary().duas.find((known) => known.id === id);
  return dua ? <DuaView dua={dua} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  controls: { gap: space.md, paddingVertical: space.md },
});
