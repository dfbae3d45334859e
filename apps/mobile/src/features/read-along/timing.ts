import type { Span } from '@fanoos/catalog';

/** The last span that has begun, so the mark stays put through a pause. −1 before the first. */
export function indexAt(spans: readonly Span[], positionMs: number): number {
  const next = spans.findIndex(({ startMs }) => startMs > positionMs);
  return (next === -1 ? spans.length : next) - 1;
}
