import { StyleSheet, View } from 'react-native';
import { night, type Tone } from '@/theme/palettes';
import { radius, space } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { Type } from './Type';

export interface BadgeProps {
  icon: IconName;
  label?: string;
  tone?: Tone;
}

/** A small mark that stands on a picture. */
export function Badge({ icon, label, tone }: BadgeProps) {
  return (
    <View style={[styles.badge, label ? styles.labelled : null]}>
      <Icon name={icon} size={label ? 13 : 16} tone={tone} />
      {label && (
        <Type variant="tag" tone={tone} maxFontSizeMultiplier={1.3}>
          {label}
        </Type>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 28,
    height: 28,
    borderRadius: radius.pill,
    backgroundColor: night.veil,
  },
  labelled: { paddingHorizontal: space.sm },
});
