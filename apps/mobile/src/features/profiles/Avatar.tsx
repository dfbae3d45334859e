import { Image } from 'expo-image';
import { View } from 'react-native';
import type { AvatarName } from '@/domain/family/profile';
import { avatarPictures } from '@/theme/art';
import { usePalette } from '@/theme/palettes';
import { radius } from '@/theme/scale';

interface AvatarProps {
  name: AvatarName;
  size: number;
  /** Given at all, it leaves room for a ring inside `size`. */
  isChosen?: boolean;
}

export function Avatar({ name, size, isChosen }: AvatarProps) {
  const { action } = usePalette();
  const ring = { borderWidth: 3, padding: 2, borderColor: isChosen ? action : 'transparent' };
  return (
    <View
      style={[
        { width: size, height: size, borderRadius: radius.pill },
        isChosen !== undefined && ring,
      ]}
    >
      <Image
        accessibilityLabel=""
        source={avatarPictures[name]}
        style={{ flex: 1, borderRadius: radius.pill }}
      />
    </View>
  );
}
