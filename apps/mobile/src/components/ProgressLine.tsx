import { type StyleProp, View, type ViewStyle } from 'react-native';
import { clamp } from '@/lib/numbers';
import { usePalette } from '@/theme/palettes';
import { radius } from '@/theme/scale';

interface ProgressLineProps {
  fraction: number;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decoration: the figure stands in words beside it. */
export function ProgressLine({ fraction, height = 5, style }: ProgressLineProps) {
  const { line, action } = usePalette();
  const shape = { height, borderRadius: radius.pill };
  return (
    <View style={[shape, { backgroundColor: line }, style]}>
      <View
        style={[shape, { backgroundColor: action, width: `${clamp(fraction, 0, 1) * 100}%` }]}
      />
    </View>
  );
}
