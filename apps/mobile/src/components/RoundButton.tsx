import type { ReactNode } from 'react';
import { type Tone, usePalette } from '@/theme/palettes';
import { layout, radius, target } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

export interface RoundButtonProps extends TouchProps {
  label: string;
  icon?: IconName;
  size?: number;
  ground?: 'action' | 'glass' | 'card' | 'veil' | 'none';
  tone?: Tone;
  children?: ReactNode;
}

export function RoundButton(props: RoundButtonProps) {
  const { label, icon, size: ownSize, ground = 'glass', tone, children, style, ...touch } = props;
  const palette = usePalette();
  const size = ownSize ?? target.normal;
  return (
    <Touch
      aria-label={label}
      {...touch}
      style={[
        layout.centre,
        { width: size, height: size, borderRadius: radius.pill },
        ground !== 'none' && { backgroundColor: palette[ground] },
        // A triangle looks centred only when it stands a little to the right.
        icon === 'play' && { paddingLeft: size / 16 },
        style,
      ]}
    >
      {icon && (
        <Icon
          name={icon}
          size={Math.round(size * 0.47)}
          tone={ground === 'action' ? 'onAction' : tone}
        />
      )}
      {children}
    </Touch>
  );
}
