import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { clamp } from '@/lib/numbers';

const YIELDS_FOR_MS = 4000;
/** Scroll events this soon after our own scroll are its animation, not a finger. */
const OWN_SCROLL_MS = 1000;

/** Keeps the current row of a scroll view in sight. It yields to a finger, then comes back. */
export function useFollowScroll(current: number) {
  const scrollView = useRef<ScrollView>(null);
  const rows = useRef<LayoutRectangle[]>([]);
  const line = useRef({ row: -1, y: 0, height: 0 });
  const height = useRef(0);
  const scrolledAt = useRef(0);
  const yieldTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isYielding, setYielding] = useState(false);
  const isStill = useReducedMotion();

  const follow = (animated: boolean) => {
    const row = rows.current[current];
    if (!row || isYielding) return;
    scrolledAt.current = Date.now();
    const topFor = (part: { y: number; height: number }) =>
      part.y - Math.max(0, (height.current - part.height) / 3);
    const overflow = Math.max(0, row.height - height.current);
    const within = line.current.row === current ? clamp(topFor(line.current), 0, overflow) : 0;
    scrollView.current?.scrollTo({ y: Math.max(0, topFor(row) + within), animated });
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
    /** The part of the current row to keep in sight when the whole doesn't fit. */
    placeLine({ y, height }: LayoutRectangle) {
      const hasMoved = line.current.row !== current || line.current.y !== y;
      line.current = { row: current, y, height };
      if (hasMoved) follow(!isStill);
    },
  };
}
