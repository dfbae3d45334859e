import { Text, type TextProps } from 'react-native';
import { mostGrowth, typeStyles } from '@/theme/fonts';
import { type Tone, usePalette } from '@/theme/palettes';

export interface TypeProps extends TextProps {
  variant?: keyof typeof typeStyles;
  tone?: Tone;
  centred?: boolean;
}

export function Type({ variant = 'body', tone = 'text', centred, style, ...props }: TypeProps) {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={mostGrowth[variant] ?? 2}
      {...props}
      style={[typeStyles[variant], { color, textAlign: centred ? 'center' : 'left' }, style]}
    />
  );
}
