import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { Touch } from '@/components/Touch';
import { currentStep } from '@/domain/playback/playback';
import type { Step } from '@/domain/playlist/playlist';
import { nameOf } from '@/domain/playlist/track';
import { Picture } from '@/features/media/Picture';
import { layout, radius } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { useControls, usePlayback } from './usePlayback';

const SIZE = 54;

/** A routine's steps as pictures. A tap on one goes there. */
export function StepStrip({ steps }: { steps: Step[] }) {
  const styles = useStyles();
  const { goTo } = useControls();
  const part = usePlayback((playback) => currentStep(playback)?.part);
  const current = steps.findIndex((step) => step.part === part);
  const strip = useRef<ScrollView>(null);

  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, current - 1) * SIZE, animated: false });
  }, [current]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="group"
      aria-label="Steps"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {steps.map((step, index) => (
        <Touch
          key={step.part}
          aria-label={`Step ${index + 1} of ${steps.length}, ${nameOf(step.track)}`}
          aria-current={index === current && 'step'}
          onPress={() => index !== current && goTo(step)}
          style={[layout.centre, styles.step, index === current && styles.current]}
        >
          <Picture
            path={step.track.picturePath}
            size={SIZE - 8}
            style={index !== current && styles.waiting}
          />
        </Touch>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexGrow: 1, justifyContent: 'center' },
  step: { width: SIZE, height: SIZE, borderRadius: radius.small + 4 },
  current: { borderWidth: 2, borderColor: palette.action },
  waiting: { opacity: 0.5 },
}));
