import { CONTROL_STEP, type Curve } from './curve';
import { SAMPLE_RATE, toSamples } from './signal';

export interface Filter {
  hertz: number | Curve;
  q: number;
  outputs: readonly [low: number, band: number, high: number];
}

const FLAT = Math.SQRT1_2;
const SETTLING = toSamples(0.25);

export const lowpass = (hertz: Filter['hertz']): Filter => ({ hertz, q: FLAT, outputs: [1, 0, 0] });
export const highpass = (hertz: Filter['hertz']): Filter => ({
  hertz,
  q: FLAT,
  outputs: [0, 0, 1],
});
export const bandpass = (hertz: Filter['hertz'], q: number): Filter => ({
  hertz,
  q,
  outputs: [0, 1 / q, 0],
});

/** A trapezoidal state-variable filter, which stays stable while its frequency moves. */
function run(input: Float32Array, { hertz, q, outputs }: Filter, leadIn: number): Float32Array {
  const { length } = input;
  const output = new Float32Array(length);
  const [lowPart, bandPart, highPart] = outputs;
  const { PI, tan } = Math;
  const warp = (frequency: number) => tan((PI * frequency) / SAMPLE_RATE);
  let gain = warp(typeof hertz === 'number' ? hertz : hertz(0));
  let bandState = 0;
  let lowState = 0;
  for (let step = -leadIn; step < length; step++) {
    const at = step < 0 ? step + length : step;
    if (typeof hertz !== 'number' && at % CONTROL_STEP === 0) gain = warp(hertz(at));
    const feedback = 1 / q + gain;
    const high = ((input[at] ?? 0) - feedback * bandState - lowState) / (1 + gain * feedback);
    const band = gain * high + bandState;
    const low = gain * band + lowState;
    bandState = gain * high + band;
    lowState = gain * band + low;
    output[at] = lowPart * low + bandPart * band + highPart * high;
  }
  return output;
}

/** Filters a single event, starting from rest. */
export const filterOnce = (event: Float32Array, filter: Filter): Float32Array =>
  run(event, filter, 0);

/** Each filter first hears the loop's end, so that it starts in the state in which it finishes. */
export const filterLoop = (loop: Float32Array, ...filters: Filter[]): Float32Array =>
  filters.reduce((signal, filter) => run(signal, filter, Math.min(SETTLING, loop.length)), loop);
