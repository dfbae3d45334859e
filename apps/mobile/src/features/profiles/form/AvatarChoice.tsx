import { useWindowDimensions, View } from 'react-native';
import { Touch } from '@/components/Touch';
import { type AvatarName, avatars } from '@/domain/family/profile';
import { layout, maxWidth, space } from '@/theme/scale';
import { Avatar } from '../Avatar';

interface AvatarChoiceProps {
  value: AvatarName;
  onChange: (avatar: AvatarName) => void;
}

export function AvatarChoice({ value, onChange }: AvatarChoiceProps) {
  const width = Math.min(useWindowDimensions().width, maxWidth.form) - 2 * space.lg;
  const columns = width < 340 ? 4 : 6;
  const size = Math.floor((width - (columns - 1) * space.sm) / columns);
  return (
    <View role="radiogroup" aria-label="Avatar" style={layout.wrap}>
      {avatars.map((name) => (
        <Touch
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={name === value}
          onPress={() => onChange(name)}
        >
          <Avatar name={name} size={size} isChosen={name === value} />
        </Touch>
      ))}
    </View>
  );
}
