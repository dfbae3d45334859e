import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { isSecondTap } from './second-tap';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For keys and steppers, where two quick taps mean two. */
  repeats?: boolean;
}

/** Anything that can be tapped. It dims under a finger, and takes a double tap as one. */
export function Touch({ style, disabled, repeats, onPress, ...props }: TouchProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      onPress={(event) => {
        if (!isSecondTap(event.nativeEvent, event.timeStamp) || repeats) onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.4 }]}
    />
  );
}
