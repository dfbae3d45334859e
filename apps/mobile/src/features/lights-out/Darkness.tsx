import { Image } from 'expo-image';
import { useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAndroidBack } from '@/components/navigation';
import { Type } from '@/components/Type';
import { lantern } from '@/theme/art';
import { dim, PaletteContext } from '@/theme/palettes';
import { layout } from '@/theme/scale';

const HOLD_MS = 1500;
const HINT_MS = 2000;

/** Takes the home bar and Android's buttons away, which would be the brightest things left. */
function useBareScreen() {
  const navigation = useNavigation();
  useEffect(() => {
    const hide = (isHidden: boolean) =>
      navigation.setOptions({ autoHideHomeIndicator: isHidden, navigationBarHidden: isHidden });
    hide(true);
    return () => hide(false);
  }, [navigation]);
}

/** A faint lantern. Whatever else is done to the screen only brightens the hint. */
export function Darkness({ onWake }: { onWake: () => void }) {
  const [pokes, setPokes] = useState(0);
  const poke = () => setPokes((count) => count + 1);
  useAndroidBack(true, poke);
  useBareScreen();

  useEffect(() => {
    if (pokes === 0) return;
    const timer = setTimeout(() => setPokes(0), HINT_MS);
    return () => clearTimeout(timer);
  }, [pokes]);

  return (
    <View
      accessibilityViewIsModal
      onStartShouldSetResponder={() => true}
      onResponderGrant={poke}
      style={[layout.fill, layout.centre]}
    >
      <StatusBar hidden animated />
      <Pressable
        role="button"
        aria-label="Wake the screen"
        accessibilityActions={[{ name: 'activate' }, { name: 'wake', label: 'Wake the screen' }]}
        onAccessibilityAction={onWake}
        onAccessibilityTap={onWake}
        delayLongPress={HOLD_MS}
        onPressIn={poke}
        onLongPress={onWake}
      >
        <Image accessibilityLabel="" source={lantern} style={styles.lantern} />
      </Pressable>
      <PaletteContext value={dim}>
        <Type centred tone={pokes > 0 ? 'text' : 'quiet'} style={styles.hint}>
          Hold the lantern to wake
        </Type>
      </PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  lantern: { width: 190, height: 190, opacity: 0.2, pointerEvents: 'none' },
  hint: { userSelect: 'none' },
});
