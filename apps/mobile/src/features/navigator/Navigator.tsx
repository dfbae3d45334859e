import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { NoticeProvider } from '@/components/Notice';
import { useStackOptions } from '@/components/navigation';
import { useApp, useStore } from '@/core/app-context';
import { night } from '@/theme/palettes';
import { motion } from '@/theme/scale';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: night.ground, card: night.ground },
};

/** A route that doesn't belong to the stage can't be reached, by link or by Back. */
export function Navigator() {
  const stage = useStore(useApp().stage);
  const options = useStackOptions();
  return (
    <ThemeProvider value={navigationTheme}>
      <NoticeProvider>
        <Stack screenOptions={options}>
          <Stack.Screen name="index" />
          <Stack.Protected guard={stage === 'listening'}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="stories" />
            <Stack.Screen name="search" />
            <Stack.Screen name="collection/[id]" />
            <Stack.Screen name="story/[id]" />
            <Stack.Screen name="dua/[id]" />
            <Stack.Screen
              name="player"
              options={{
                animation: options.animation === 'none' ? 'none' : 'slide_from_bottom',
                animationDuration: motion.slide,
                gestureEnabled: false,
              }}
            />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'listening' || stage === 'choosing'}>
            <Stack.Screen name="profiles" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'goodnight'}>
            <Stack.Screen name="goodnight" />
          </Stack.Protected>
          <Stack.Protected guard={stage !== 'welcome'}>
            <Stack.Screen name="parent" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'welcome'}>
            <Stack.Screen name="welcome" />
            <Stack.Screen name="choose-pin" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'first-child'}>
            <Stack.Screen name="first-child" />
          </Stack.Protected>
        </Stack>
      </NoticeProvider>
    </ThemeProvider>
  );
}
