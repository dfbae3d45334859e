import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ScenePage } from '@/components/ScenePage';
import { Type } from '@/components/Type';
import { useChild } from '@/features/profiles/useChild';
import { isolated } from '@/lib/wording';
import { BLACK } from '@/theme/palettes';
import { useAreLightsOut, useIsStillNight } from './useNight';

/** Limit Reached. */
export function GoodnightScreen() {
  const { name } = useChild();
  const areLightsOut = useAreLightsOut();
  const isDimmed = useIsStillNight() || areLightsOut;
  return (
    <>
      <ScenePage
        scene="goodnight"
        isDimmed={isDimmed}
        action={
          <Button
            kind="raised"
            icon="lock-closed-outline"
            label="Parent Zone"
            onPress={() => router.navigate('/parent')}
          />
        }
      >
        <Type variant="overline" tone="quiet">
          Limit reached
        </Type>
        <Type role="heading" variant="display" centred>
          Time to rest, {isolated(name)}
        </Type>
        <Type tone="quiet" centred>
          That’s all the listening for today. The stories will be here tomorrow,
          in&nbsp;sha’&nbsp;Allah.
        </Type>
      </ScenePage>
      {isDimmed && <View style={[StyleSheet.absoluteFill, styles.shade]} />}
    </>
  );
}

const styles = StyleSheet.create({
  shade: { backgroundColor: BLACK, opacity: 0.55, pointerEvents: 'none' },
});
