import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { Type } from '@/components/Type';
import { useApp } from '@/core/app-context';
import { hasNextStep } from '@/domain/playback/playback';
import { layout, space, target } from '@/theme/scale';
import { PlayButton } from './PlayButton';
import { useControls, useOrigin, usePlayback } from './usePlayback';

export function Transport({ isLoop, playSize }: { isLoop: boolean; playSize: number }) {
  const { player } = useApp();
  const { next } = useControls();
  const hasNext = usePlayback(hasNextStep);
  const isStory = useOrigin() === 'story';
  const side = { ground: 'card', size: target.large } as const;
  return (
    <View style={[layout.centre, styles.transport]}>
      {!isLoop && (
        <RoundButton {...side} repeats label="Back 15 seconds" onPress={player.skipBack}>
          <View style={styles.anticlockwise}>
            <Icon name="refresh" size={42} />
          </View>
          <Type variant="tag" allowFontScaling={false} style={styles.fifteen}>
            15
          </Type>
        </RoundButton>
      )}
      <PlayButton ground="action" size={playSize} />
      {!isLoop && (
        <RoundButton
          {...side}
          label={isStory ? 'Next chapter' : 'Next'}
          icon="play-skip-forward"
          disabled={!hasNext}
          onPress={next}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', gap: space.xxl },
  anticlockwise: { transform: [{ scaleX: -1 }, { translateY: -3 }] },
  fifteen: { position: 'absolute', marginTop: 1 },
});
