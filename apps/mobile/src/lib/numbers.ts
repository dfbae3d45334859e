export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MEGABYTE = 1_000_000;

export const clamp = (value: number, low: number, high: number) =>
  Math.min(high, Math.max(low, value));

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** From `first` to `last`, both included. */
export const range = (first: number, last: number, step = 1) =>
  Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, i) => first + i * step);
