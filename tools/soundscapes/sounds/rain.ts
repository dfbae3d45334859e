import { type Curve, drift } from '../dsp/curve';
import { cadence, place, scatter } from '../dsp/events';
import { bandpass, filterOnce, highpass, lowpass } from '../dsp/filter';
import { bubble, burst, together } from '../dsp/impacts';
import { patter, wash } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { mix, type Sound, type Stereo, silence } from '../dsp/signal';
import { inSpace } from '../dsp/space';

const GARDEN = { seconds: 0.35, dullAbove: 4500, decibels: -10 };

const dropOnGround = (random: Random) =>
  filterOnce(
    burst(random, random.logBetween(1300, 5000), 1.6, random.logBetween(0.0015, 0.004)),
    lowpass(7500),
  );

const dropOnLeaf = (random: Random) =>
  together(
    [burst(random, random.logBetween(600, 1900), 3, random.logBetween(0.005, 0.011)), 1],
    [dropOnGround(random), 0.6],
  );

const dropInPuddle = (random: Random) =>
  together(
    [dropOnGround(random), 0.7],
    [bubble(random.logBetween(1.1, 3.2), random.between(0.04, 0.12)), random.between(0.2, 0.9)],
  );

/** Water gathers at two places on the eaves and lets go at a loose, slow pace. */
function eaves(random: Random, length: number): Stereo {
  const loop = silence(length);
  for (const { seconds, pan } of [
    { seconds: 1.3, pan: -0.6 },
    { seconds: 2.1, pan: 0.5 },
  ]) {
    for (const at of cadence(random, length, seconds, 0.6)) {
      place(loop, dropInPuddle(random), at, random.between(0.4, 1), pan);
    }
  }
  return loop;
}

/** Steady rain in a garden, heard from under the eaves. */
export const rain: Sound = (random, length) => {
  const weather = drift(random, length, 9);
  const scaled =
    (amount: number): Curve =>
    (at) =>
      amount * (0.8 + 0.4 * weather(at));
  const drops = mix(
    [scatter(random, length, scaled(45), dropOnGround), 0],
    [scatter(random, length, scaled(9), dropOnLeaf), 0],
    [eaves(random, length), -6],
  );
  return mix(
    [wash(random, length, scaled(1), highpass(130), lowpass(3800)), 0],
    [patter(random, length, scaled(2500), bandpass(3000, 0.6), lowpass(7000)), -6],
    [inSpace(random, drops, GARDEN), -2],
  );
};
