import { View, type ViewProps } from 'react-native';
import { radius, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';

/** The card that leads Home. It stands on the sky, where a plain card is lost. */
export function HomeCard({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: space.md,
    marginHorizontal: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.raised,
  },
}));
