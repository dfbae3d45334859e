import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Tone, usePalette } from '@/theme/palettes';
import { layout, space, target } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';
import { Type } from './Type';

interface ButtonProps extends TouchProps {
  label: string;
  icon?: IconName;
  /** One `action` a screen. */
  kind?: 'action' | 'plain' | 'raised' | 'link';
  size?: 'large' | 'small';
  tone?: Tone;
  busy?: boolean;
}

const tones = { action: 'onAction', plain: 'text', raised: 'text', link: 'action' } as const;

export function Button(props: ButtonProps) {
  const {
    label,
    icon,
    kind = 'action',
    size = 'large',
    tone: ownTone,
    busy,
    style,
    ...touch
  } = props;
  const palette = usePalette();
  const tone = ownTone ?? tones[kind];
  const look = {
    action: { backgroundColor: palette.action },
    plain: { backgroundColor: palette.card, borderColor: palette.cardEdge },
    raised: { backgroundColor: palette.raised },
    link: styles.link,
  }[kind];
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      {...touch}
      onPress={busy ? undefined : touch.onPress}
      style={[layout.tightRow, styles.button, styles[size], look, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !busy && <Icon name={icon} tone={tone} size={size === 'large' ? 22 : 19} />}
      <Type
        variant={size === 'large' && kind === 'action' ? 'button' : 'label'}
        tone={tone}
        centred
        maxFontSizeMultiplier={kind === 'link' ? 1.4 : 1.7}
        style={layout.shrink}
      >
        {label}
      </Type>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    // A pill on one line, and no oval on three.
    borderRadius: target.large / 2,
    borderWidth: 1,
    borderColor: 'transparent',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    minWidth: target.normal,
  },
  large: { minHeight: 58 },
  small: { minHeight: target.normal },
  link: { paddingHorizontal: space.xs },
});
