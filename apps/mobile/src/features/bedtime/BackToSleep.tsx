import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { RoundButton } from '@/components/RoundButton';
import { Type } from '@/components/Type';
import { useApp } from '@/core/app-context';
import { NEEDS_INTERNET } from '@/domain/access/refusal';
import { backToSleepSteps } from '@/domain/routine/night-waking';
import { describeBackToSleep } from '@/domain/routine/plan-words';
import { useSituation } from '@/features/listening/useNight';
import { Picture } from '@/features/media/Picture';
import { useControls } from '@/features/player/usePlayback';
import { useChild } from '@/features/profiles/useChild';
import { layout, radius, space } from '@/theme/scale';

/** All that Home holds for a child who has woken in the night. */
export function BackToSleep() {
  const { waking } = useApp().bedtime;
  const { openUnless } = useControls();
  const child = useChild();
  const steps = backToSleepSteps(child, useSituation(child.id));
  const picturePath = steps.at(-1)?.track.picturePath;
  const { height } = useWindowDimensions();
  return (
    <>
      <ScrollView contentContainerStyle={[layout.centre, styles.middle]}>
        {picturePath && <Picture path={picturePath} size={height / 4} style={styles.picture} />}
        <View>
          <Type role="heading" variant="title" centred>
            Back to sleep
          </Type>
          <Type variant="caption" tone="quiet" centred>
            {describeBackToSleep(steps) || NEEDS_INTERNET}
          </Type>
        </View>
        <RoundButton
          label="Back to sleep"
          icon="play"
          ground="action"
          size={104}
          onPress={() => openUnless(waking.backToSleep(child))}
        />
      </ScrollView>
      <View style={[layout.formColumn, styles.foot]}>
        <Button
          kind="plain"
          size="small"
          tone="quiet"
          label="Stories and sounds"
          onPress={waking.dismiss}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, gap: space.xl, padding: space.lg },
  picture: { borderRadius: radius.pill, opacity: 0.5 },
  foot: { padding: space.lg },
});
