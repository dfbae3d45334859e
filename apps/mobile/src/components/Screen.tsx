import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme/palettes';
import { layout } from '@/theme/scale';

interface ScreenProps {
  children: ReactNode;
  sky?: string;
  ground?: string;
  /** Edges whose inset the content handles itself. */
  bleeds?: Edge[];
}

export function Screen({ children, sky, ground, bleeds = [] }: ScreenProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const inset = (edge: Edge) => (bleeds.includes(edge) ? 0 : insets[edge]);
  return (
    <LinearGradient
      colors={[sky ?? palette.sky, ground ?? palette.ground]}
      locations={[0, 0.55]}
      style={[
        layout.fill,
        layout.leftToRight,
        {
          paddingTop: inset('top'),
          paddingBottom: inset('bottom'),
          paddingLeft: inset('left'),
          paddingRight: inset('right'),
        },
      ]}
    >
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      {children}
    </LinearGradient>
  );
}
