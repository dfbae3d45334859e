import { type Curve, shape } from './curve';
import { moments } from './events';
import { type Filter, filterLoop } from './filter';
import type { Random } from './random';
import { type Stereo, stereo } from './signal';

/** Shelves that together fall by 3 dB an octave, from 30 Hz up. */
const PINK_SLOPE: Filter[] = [60, 960, 15_360].map((hertz) => ({
  hertz,
  q: 0.4,
  outputs: [1, 1.25, 0.25],
}));

export function white(random: Random, length: number): Float32Array {
  const noise = new Float32Array(length);
  for (let at = 0; at < length; at++) noise[at] = random.next() - random.next();
  return noise;
}

export const pink = (random: Random, length: number, ...filters: Filter[]): Float32Array =>
  filterLoop(white(random, length), ...PINK_SLOPE, ...filters);

/** Turbulence all around the listener: each ear gets its own noise under the same level. */
export const wash = (random: Random, length: number, level: Curve, ...filters: Filter[]): Stereo =>
  stereo(() => shape(pink(random, length, ...filters), level));

/** Impacts too many to tell apart, such as far drops, leaves or foam. Most are faint. */
export const patter = (
  random: Random,
  length: number,
  perSecond: Curve,
  ...filters: Filter[]
): Stereo =>
  stereo(() => {
    const impacts = new Float32Array(length);
    for (const at of moments(random, length, perSecond)) impacts[at] = random.between(-1, 1) ** 3;
    return filterLoop(impacts, ...filters);
  });
