import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RoundButton } from '@/components/RoundButton';
import { useApp } from '@/core/app-context';
import { useAreLightsOut, useRoutine } from '@/features/listening/useNight';
import { useChild } from '@/features/profiles/useChild';
import { BLACK } from '@/theme/palettes';
import { layout, motion } from '@/theme/scale';
import { Darkness } from './Darkness';

/** Once it is dark its children are gone: no sheet stays open, and nothing keeps the screen on. */
export function LightsOut({ children }: { children: ReactNode }) {
  const { bedtime, stage } = useApp();
  const { lights } = bedtime;
  const areOut = useAreLightsOut();
  const [isDark, setDark] = useState(areOut);
  const fadeMs = useReducedMotion() ? 0 : areOut ? motion.dusk : motion.fade;

  useEffect(() => {
    if (!areOut) return setDark(false);
    const timer = setTimeout(() => setDark(true), fadeMs);
    return () => clearTimeout(timer);
  }, [areOut, fadeMs]);

  useEffect(
    () => () => {
      // Limit Reached takes the darkness over.
      if (stage.getState() !== 'goodnight') lights.wake();
    },
    [lights, stage],
  );

  return (
    <View
      style={layout.fill}
      onTouchStart={lights.touch}
      onTouchMove={lights.touch}
      onPointerDown={lights.touch}
      onFocus={lights.touch}
    >
      {!(areOut && isDark) && children}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          areOut ? styles.down : styles.lifted,
          { backgroundColor: BLACK, transitionProperty: 'opacity', transitionDuration: fadeMs },
        ]}
      >
        {areOut && <Darkness onWake={lights.wake} />}
      </Animated.View>
    </View>
  );
}

/** Lets the lights go out by themselves while this is on screen, unless it is being read. */
export function useIdleLights(isReading: boolean) {
  const { lights } = useApp().bedtime;
  useFocusEffect(useCallback(() => lights.watchPlayer(isReading), [lights, isReading]));
}

export function LightsOutButton() {
  const { lights } = useApp().bedtime;
  const { hasLightsOut } = useRoutine(useChild().id);
  return (
    hasLightsOut && <RoundButton label="Lights out" icon="moon-outline" onPress={lights.putOut} />
  );
}

const styles = StyleSheet.create({
  down: { opacity: 1, pointerEvents: 'auto' },
  lifted: { opacity: 0, pointerEvents: 'none' },
});
