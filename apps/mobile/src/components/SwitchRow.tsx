import { View } from 'react-native';
import { radius } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  detail: string;
  isOn: boolean;
  onPress: () => void;
}

/** The whole row is the switch, so its mark is only a picture of one. */
export function SwitchRow({ isOn, ...row }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      mark={
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: palette.quiet },
  on: { alignItems: 'flex-end', backgroundColor: palette.action },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: palette.card },
}));
