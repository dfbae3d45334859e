import type { Random } from './random';

export const SAMPLE_RATE = 48_000;

export type Stereo = readonly [left: Float32Array, right: Float32Array];
export type Side = 0 | 1;

/** Makes a loop of `length` samples whose end runs on into its start. */
export type Sound = (random: Random, length: number) => Stereo;

export const toSamples = (seconds: number): number => Math.round(seconds * SAMPLE_RATE);
const fromDecibels = (decibels: number): number => 10 ** (decibels / 20);
export const toDecibels = (gain: number): number => 20 * Math.log10(gain);

export const stereo = (channel: (side: Side) => Float32Array): Stereo => [channel(0), channel(1)];
export const silence = (length: number): Stereo => stereo(() => new Float32Array(length));

export function rms([left, right]: Stereo, from = 0, to = left.length): number {
  let energy = 0;
  for (let at = from; at < to; at++) energy += (left[at] ?? 0) ** 2 + (right[at] ?? 0) ** 2;
  return Math.sqrt(energy / (2 * (to - from)));
}

/** Whatever runs past the end of the loop lands at its start. */
export function addWrapped(loop: Float32Array, part: Float32Array, start: number, gain: number) {
  let at = start % loop.length;
  for (let index = 0; index < part.length; index++) {
    loop[at] = (loop[at] ?? 0) + gain * (part[index] ?? 0);
    if (++at === loop.length) at = 0;
  }
}

export type Layer = readonly [sound: Stereo, rmsDecibels: number];

/** Sums layers of one length, each first brought to its stated level. */
export function mix(first: Layer, ...rest: Layer[]): Stereo {
  const sum = silence(first[0][0].length);
  for (const [sound, rmsDecibels] of [first, ...rest]) {
    const level = rms(sound);
    if (level === 0) continue;
    const gain = fromDecibels(rmsDecibels) / level;
    addWrapped(sum[0], sound[0], 0, gain);
    addWrapped(sum[1], sound[1], 0, gain);
  }
  return sum;
}
