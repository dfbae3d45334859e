import { Image } from 'expo-image';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RoundButton } from '@/components/RoundButton';
import { Type } from '@/components/Type';
import { useApp } from '@/core/app-context';
import { NEEDS_INTERNET } from '@/domain/access/refusal';
import { isRunning } from '@/domain/playback/playback';
import { describeWindDown, planWindDown } from '@/domain/routine/wind-down';
import { useAnswerRefusal, useCircumstances } from '@/features/access/useAccess';
import { useLibrary } from '@/features/catalog/useLibrary';
import { useLearned, usePlaces } from '@/features/listening/useListening';
import { useChild, useLayer, usePreferences } from '@/features/profiles/useChild';
import { sceneGrounds, scenes } from '@/theme/art';
import { radius, space, TABLET_WIDTH, target } from '@/theme/scale';

export function BedtimeBanner() {
  const { player } = useApp();
  const { id } = useChild();
  const isTablet = useWindowDimensions().width >= TABLET_WIDTH;
  const answerRefusal = useAnswerRefusal();
  const listener = {
    layer: useLayer(),
    places: usePlaces(id),
    learned: useLearned(id),
    soundscapeId: usePreferences().soundscapeId,
  };
  const plan = planWindDown(useLibrary(), listener, useCircumstances());

  const begin = () => {
    if (plan.steps.length === 0) return answerRefusal('offline');
    const playback = player.state.getState();
    if (!(playback.playlist?.origin === 'routine' && isRunning(playback))) player.play(plan);
    router.navigate('/player');
  };

  return (
    <View style={[styles.banner, isTablet && styles.roomy]}>
      <Image accessibilityLabel="" source={scenes.bedtime} style={styles.scene} />
      <View style={styles.words}>
        <Type role="heading" variant="title">
          It’s bedtime
        </Type>
        <Type variant="caption" tone="quiet">
          {plan.steps.length > 0 ? describeWindDown(plan) : NEEDS_INTERNET}
        </Type>
      </View>
      <RoundButton
        label="Play the wind-down"
        icon="play"
        ground="action"
        size={target.large}
        onPress={begin}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: space.sm,
    marginHorizontal: space.lg,
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: sceneGrounds.bedtime,
  },
  roomy: { gap: space.lg, padding: space.huge },
  scene: { position: 'absolute', top: 0, right: 0, bottom: 0, aspectRatio: 2 },
  words: { maxWidth: '60%' },
});
