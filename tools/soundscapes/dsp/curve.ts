import type { Random } from './random';
import { toSamples } from './signal';

/** A value that changes slowly along a sound, read at a sample position. */
export type Curve = (at: number) => number;

/** Curves are read once in this many samples (0.7 ms). */
export const CONTROL_STEP = 32;

export const ease = (part: number): number => part * part * (3 - 2 * part);

/** Wanders in 0..1, turning about once in `seconds`, and repeats every `length` samples. */
export function drift(random: Random, length: number, seconds: number): Curve {
  const count = Math.max(2, Math.round(length / toSamples(seconds)));
  const knots = Array.from({ length: count }, random.next);
  return (at) => {
    const position = ((at % length) / length) * count;
    const index = position | 0;
    const from = knots[index] ?? 0;
    const to = knots[(index + 1) % count] ?? 0;
    return from + (to - from) * ease(position - index);
  };
}

/** 0 until `start` seconds, 1 at `peak`, then a long tail back to 0 at `end`. */
export function swell(start: number, peak: number, end: number): Curve {
  const [from, top, to] = [toSamples(start), toSamples(peak), toSamples(end)];
  return (at) => {
    if (at <= from || at >= to) return 0;
    return at < top ? ease((at - from) / (top - from)) : ease((to - at) / (to - top)) ** 2;
  };
}

export function shape(signal: Float32Array, gain: Curve): Float32Array {
  const shaped = new Float32Array(signal.length);
  let level = gain(0);
  let slope = 0;
  for (let at = 0; at < signal.length; at++) {
    if (at % CONTROL_STEP === 0) slope = (gain(at + CONTROL_STEP) - level) / CONTROL_STEP;
    shaped[at] = (signal[at] ?? 0) * level;
    level += slope;
  }
  return shaped;
}
