import Ionicons from '@expo/vector-icons/Ionicons';
import { type Tone, usePalette } from '@/theme/palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 22, tone = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
