import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { refusalOf } from '@/domain/access/refusal';
import { refusalMarks, useCircumstances } from '@/features/access/useAccess';
import { PlayButton } from '@/features/player/PlayButton';
import { layout, radius, space, target } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import type { Lesson } from './useLesson';

const REPEATS = 3;

interface PaceSwitchProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onPress: () => void;
}

function PaceSwitch({ label, icon, isOn, onPress }: PaceSwitchProps) {
  const styles = useStyles();
  const tone = isOn ? 'action' : 'text';
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[layout.centre, styles.pace, isOn && styles.on]}
    >
      <Icon name={icon} tone={tone} />
      <Type variant="tag" tone={tone} maxFontSizeMultiplier={1.2}>
        {label}
      </Type>
    </Touch>
  );
}

export function LessonTransport({ lesson, size }: { lesson: Lesson; size: number }) {
  const styles = useStyles();
  const circumstances = useCircumstances();
  const { saying, mode, pace, changePace } = lesson;
  if (!saying.sound) {
    return (
      <View style={[layout.tightRow, layout.centre]}>
        <Icon name="book-outline" tone="action" />
        <Type variant="label" style={layout.shrink}>
          Read it together with a grown-up
        </Type>
      </View>
    );
  }
  const refusal = refusalOf(circumstances, saying, saying.sound.source);
  const { isSlow = false, times = 1 } = pace;
  return (
    <View style={[layout.centre, styles.transport]}>
      <PaceSwitch
        label="Slower"
        icon="hourglass-outline"
        isOn={isSlow}
        onPress={() => changePace({ isSlow: !isSlow })}
      />
      {mode === undefined ? (
        <RoundButton
          label="Play"
          icon={refusal ? refusalMarks[refusal].icon : 'play'}
          ground="action"
          size={size}
          onPress={() => lesson.play('listen')}
        />
      ) : (
        <PlayButton ground="action" size={size} />
      )}
      <PaceSwitch
        label="Repeat"
        icon="repeat"
        isOn={times > 1}
        onPress={() => changePace({ times: times > 1 ? 1 : REPEATS })}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  transport: { flexDirection: 'row', gap: space.xxl },
  pace: {
    width: target.large,
    height: target.large,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: palette.card,
  },
  on: { borderColor: palette.action },
}));
