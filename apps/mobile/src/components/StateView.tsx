import { Image } from 'expo-image';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { scenes } from '@/theme/art';
import { usePalette } from '@/theme/palettes';
import { layout, radius, space } from '@/theme/scale';
import { Button } from './Button';
import { Type } from './Type';

interface StateViewProps {
  scene: keyof typeof scenes;
  title: string;
  message?: string;
  busy?: boolean;
  action?: { label: string; onPress: () => void };
}

/** A loading, empty, offline or error state, with a way on. */
export function StateView({ scene, title, message, busy, action }: StateViewProps) {
  const size = Math.min(200, useWindowDimensions().height / 4.5);
  const palette = usePalette();
  return (
    <ScrollView contentContainerStyle={[layout.centre, styles.state]}>
      <Image
        accessibilityLabel=""
        source={scenes[scene]}
        style={{ width: size, height: size, borderRadius: radius.pill }}
      />
      <Type role="heading" variant="heading" centred>
        {title}
      </Type>
      {message && (
        <Type tone="quiet" centred style={styles.message}>
          {message}
        </Type>
      )}
      {action ? (
        <Button {...action} busy={busy} style={styles.action} />
      ) : (
        busy && <ActivityIndicator aria-label="Loading" color={palette.action} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: space.md, padding: space.xl },
  message: { maxWidth: 340 },
  action: { marginTop: space.sm, paddingHorizontal: space.xxl },
});
