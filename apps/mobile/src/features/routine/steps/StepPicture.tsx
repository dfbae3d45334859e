import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';
import { Picture } from '@/features/media/Picture';
import { night, PaletteContext } from '@/theme/palettes';
import { layout, radius } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';

const SIZE = 48;

interface StepPictureProps {
  path?: string;
  icon?: IconName;
  isLocked?: boolean;
}

export function StepPicture({ path, icon = 'help', isLocked }: StepPictureProps) {
  return (
    <View style={[layout.centre, useStyles().frame]}>
      {path ? (
        <Picture path={path} size={SIZE} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} tone="done" />
      )}
      {isLocked && (
        <PaletteContext value={night}>
          <Badge icon="lock-closed" />
        </PaletteContext>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { width: SIZE, height: SIZE, borderRadius: radius.small, backgroundColor: palette.raised },
}));
