import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const YIELDS_FOR_MS = 4000;
/** Scroll events this soon after our own scroll are its animation, not a finger. */
const OWN_SCROLL_MS = 1000;

/** Keeps the current row of a scroll view in sight. It yields to a finger, then comes back. */
export function useFollowScroll(current: number) {
  const scrollView = useRef<ScrollView>(null);
  const rows = useRef<LayoutRectangle[]>([]);
  const height = useRef(0);
  const scrolledAt = useRef(0);
  const yieldTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isYielding, setYielding] = useState(false);
  const isStill = useReducedMotion();

  const follow = (animated: boolean) => {
    const row = rows.current[current];
    if (!row || isYielding) return;
    scrolledAt.current = Date.now();
    const above = Math.max(0, (height.current - row.height) / 3);
    scrollView.current?.scrollTo({ y: Math.max(0, row.y - above), animated });
  };

  const yieldToFinger = () => {
    setYielding(true);
    scrolledAt.current = 0;
    clearTimeout(yieldTimer.current);
    yieldTimer.current = setTimeout(() => setYielding(false), YIELDS_FOR_MS);
  };

  useEffect(() => follow(!isStill));
  useEffect(() => () => clearTimeout(yieldTimer.current), []);

  return {
    scrollProps: {
      ref: scrollView,
      scrollEventThrottle: 100,
      onScrollBeginDrag: yieldToFinger,
      onTouchMove: yieldToFinger,
      onScroll() {
        if (Date.now() - scrolledAt.current > OWN_SCROLL_MS) yieldToFinger();
      },
      onLayout({ nativeEvent }: LayoutChangeEvent) {
        height.current = nativeEvent.layout.height;
        follow(false);
      },
      // Rows report their new places in the same frame, in no set order.
      onContentSizeChange: () => void requestAnimationFrame(() => follow(false)),
    },
    placeRow(index: number, rectangle: LayoutRectangle) {
      rows.current[index] = rectangle;
    },
  };
}
