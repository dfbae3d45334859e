import { CONTROL_STEP, type Curve } from './curve';
import type { Random } from './random';
import { addWrapped, SAMPLE_RATE, type Stereo, silence } from './signal';

/** The sample positions of independent events (a Poisson process) at a changing rate. */
export function moments(random: Random, length: number, perSecond: Curve): number[] {
  const found: number[] = [];
  const nextWait = () => -Math.log(1 - random.next());
  let wait = nextWait();
  for (let at = 0; at < length; at += CONTROL_STEP) {
    wait -= (perSecond(at) * CONTROL_STEP) / SAMPLE_RATE;
    for (; wait < 0; wait += nextWait()) {
      found.push(Math.floor(at + random.next() * CONTROL_STEP) % length);
    }
  }
  return found;
}

/** Positions about `seconds` apart, each gap off by up to `looseness`, that close into a ring. */
export function cadence(
  random: Random,
  length: number,
  seconds: number,
  looseness: number,
): number[] {
  const count = Math.max(1, Math.round(length / SAMPLE_RATE / seconds));
  const gaps = Array.from({ length: count }, () => 1 + random.between(-looseness, looseness));
  const scale = length / gaps.reduce((sum, gap) => sum + gap);
  let at = random.next() * length;
  return gaps.map((gap) => {
    at += gap * scale;
    return Math.floor(at) % length;
  });
}

/** Adds a mono event at constant power, between left (`pan` -1) and right (1). */
export function place(loop: Stereo, event: Float32Array, at: number, gain: number, pan: number) {
  const angle = ((pan + 1) * Math.PI) / 4;
  addWrapped(loop[0], event, at, gain * Math.cos(angle));
  addWrapped(loop[1], event, at, gain * Math.sin(angle));
}

/** Independent events from all sides, the farthest 14 dB below the nearest. */
export function scatter(
  random: Random,
  length: number,
  perSecond: Curve,
  event: (random: Random) => Float32Array,
): Stereo {
  const loop = silence(length);
  for (const at of moments(random, length, perSecond)) {
    place(loop, event(random), at, random.logBetween(0.2, 1), random.between(-0.8, 0.8));
  }
  return loop;
}
