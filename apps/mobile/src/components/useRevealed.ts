import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Brings the chosen item of a sideways strip to its middle, as far as the strip can go. */
export function useRevealed(chosen: number) {
  const strip = useRef<ScrollView>(null);
  const places = useRef<Partial<Record<number | 'strip' | 'group', LayoutRectangle>>>({});
  const revealed = useRef(chosen);
  const isStill = useReducedMotion();

  const reveal = (animated: boolean) => {
    const { [chosen]: item, group, strip: view } = places.current;
    if (!item || !group || !view) return;
    const x = Math.max(0, group.x + item.x + (item.width - view.width) / 2);
    strip.current?.scrollTo({ x, animated });
  };

  useEffect(() => {
    if (revealed.current !== chosen) reveal(!isStill);
    revealed.current = chosen;
  });

  return {
    strip,
    place: (part: keyof typeof places.current, { nativeEvent }: LayoutChangeEvent) => {
      places.current[part] = nativeEvent.layout;
      reveal(false);
    },
  };
}
