import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It dims under a finger. */
export function Touch({ style, disabled, ...props }: TouchProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.4 }]}
    />
  );
}
