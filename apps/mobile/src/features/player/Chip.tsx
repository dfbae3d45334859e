import { useWindowDimensions } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Touch, type TouchProps } from '@/components/Touch';
import { Type } from '@/components/Type';
import { clamp } from '@/lib/numbers';
import { layout, radius, space, target } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';

interface ChipProps extends TouchProps {
  icon: IconName;
  text: string;
  state: 'off' | 'set' | 'on' | 'done';
}

const tones = { off: 'text', set: 'action', on: 'onAction', done: 'done' } as const;

/** Three share a line under the controls, on the narrowest phone too. */
export function Chip({ icon, text, state, ...touch }: ChipProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isNarrow = width < 380;
  return (
    <Touch
      {...touch}
      style={[
        layout.centre,
        styles.chip,
        text.includes(' ') && layout.shrink,
        state === 'on' && styles.on,
      ]}
    >
      <Icon name={icon} size={isNarrow ? 16 : 19} tone={tones[state]} />
      <Type
        variant={isNarrow ? 'tag' : 'label'}
        tone={tones[state]}
        numberOfLines={2}
        maxFontSizeMultiplier={clamp(width / (isNarrow ? 300 : 380), 1, 1.3)}
        style={layout.shrink}
      >
        {text}
      </Type>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    minHeight: target.normal,
    paddingHorizontal: space.sm + 2,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
  on: { backgroundColor: palette.action },
}));
