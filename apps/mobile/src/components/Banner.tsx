import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, usePalette } from '@/theme/palettes';
import { layout, radius, space, target } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { Type } from './Type';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

/** A message that stays for as long as it is true. */
export function Banner({ icon, message, tone = 'text', action }: BannerProps) {
  return (
    <View style={[layout.row, styles.banner, { backgroundColor: usePalette().raised }]}>
      <Icon name={icon} tone={tone} />
      <Type
        role="alert"
        variant="caption"
        tone={tone}
        maxFontSizeMultiplier={action ? 1.4 : 2}
        style={styles.message}
      >
        {message}
      </Type>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: target.normal, borderRadius: radius.card, paddingHorizontal: space.lg },
  message: { flex: 1, paddingVertical: space.md },
});
