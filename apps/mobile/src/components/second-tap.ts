const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

interface Tap {
  pageX: number;
  pageY: number;
  /** Only a browser tells. */
  pointerType?: string;
}

let last = { at: Number.NEGATIVE_INFINITY, pageX: 0, pageY: 0 };

/**
 * Small children tap twice. This is shared by all controls, because the second tap often lands on
 * whatever the first one brought up.
 */
export function isSecondTap({ pageX, pageY, pointerType = 'touch' }: Tap, at: number): boolean {
  const isSecond =
    pointerType === 'touch' &&
    at - last.at < WITHIN_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_POINTS;
  if (!isSecond) last = { at, pageX, pageY };
  return isSecond;
}
