import { drift } from '../dsp/curve';
import { moments, place } from '../dsp/events';
import { bandpass, highpass, lowpass } from '../dsp/filter';
import { bubble } from '../dsp/impacts';
import { patter, wash } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { mix, type Sound, type Stereo, silence } from '../dsp/signal';
import { inSpace } from '../dsp/space';

interface Riffle {
  radiusMm: readonly [smallest: number, largest: number];
  bubblesPerSecond: number;
  /** How quickly the water slops back and forth over the stone. */
  sloshSeconds: number;
  pan: number;
}

const BANKS = { seconds: 0.25, dullAbove: 4000, decibels: -9 };

/** Water folding over one stone traps air in gulps, each with bubbles of a like size. */
function riffle(random: Random, length: number, stone: Riffle): Stereo {
  const loop = silence(length);
  const [smallest, largest] = stone.radiusMm;
  const slosh = drift(random, length, stone.sloshSeconds);
  const gulp = drift(random, length, stone.sloshSeconds);
  const flow = drift(random, length, 4);
  const rate = (at: number) => 4 * stone.bubblesPerSecond * slosh(at) ** 3 * (0.7 + 0.6 * flow(at));

  for (const at of moments(random, length, rate)) {
    const radius = smallest * (largest / smallest) ** ((gulp(at) + random.next()) / 2);
    const gain = Math.sqrt(radius / largest) * random.logBetween(0.12, 1);
    const pan = stone.pan + random.between(-0.2, 0.2);
    place(loop, bubble(radius, random.logBetween(0.03, 0.16)), at, gain, pan);
  }
  return loop;
}

/** A shallow brook. Running water is almost silent itself: what one hears is its bubbles. */
export const stream: Sound = (random, length) => {
  const over = (stone: Riffle) => riffle(random, length, stone);
  const bubbles = mix(
    [over({ radiusMm: [1.6, 8], bubblesPerSecond: 70, sloshSeconds: 0.09, pan: -0.5 }), 0],
    [over({ radiusMm: [1.2, 6], bubblesPerSecond: 100, sloshSeconds: 0.07, pan: 0.55 }), -1],
    [over({ radiusMm: [5, 14], bubblesPerSecond: 18, sloshSeconds: 0.16, pan: 0.1 }), -5],
    [over({ radiusMm: [0.5, 2.4], bubblesPerSecond: 320, sloshSeconds: 0.12, pan: -0.7 }), -8],
    [over({ radiusMm: [0.4, 2], bubblesPerSecond: 320, sloshSeconds: 0.1, pan: 0.7 }), -9],
  );
  const current = drift(random, length, 3);
  return mix(
    [inSpace(random, bubbles, BANKS), 0],
    [wash(random, length, (at) => 1 + 0.3 * current(at), highpass(150), lowpass(2800)), -7],
    [
      patter(random, length, (at) => 900 + 900 * current(at), bandpass(5000, 0.8), lowpass(9000)),
      -18,
    ],
  );
};
