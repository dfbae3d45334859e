import { type Curve, drift, shape, swell } from '../dsp/curve';
import { cadence } from '../dsp/events';
import { bandpass, highpass, lowpass } from '../dsp/filter';
import { patter, pink } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { mix, type Sound, stereo, toSamples } from '../dsp/signal';

/** A gust reaches the right ear this long before the left. */
const CROSSING = toSamples(0.5);

/** The air's speed, from about 0.45 in a lull to 1 at the top of a gust. */
function airSpeed(random: Random, length: number): Curve {
  const gusts = cadence(random, length, 13, 0.35).map((start) => ({
    start,
    strength: random.between(0.25, 0.45),
    course: swell(0, random.between(4, 6), random.between(13, 17)),
  }));
  const eddies = drift(random, length, 1.4);
  const flutter = drift(random, length, 0.25);
  return (at) =>
    gusts.reduce(
      (speed, { start, strength, course }) =>
        speed + strength * course((at - start + length) % length),
      0.42 + 0.1 * eddies(at) + 0.03 * flutter(at),
    );
}

/** Slow gusts through trees. Loudness, brightness, pitch and rustle all follow the air's speed. */
export const wind: Sound = (random, length) => {
  const speed = airSpeed(random, length);
  const crossing = (channel: (speedHere: Curve) => Float32Array) =>
    stereo((side) => channel((at) => speed(at + side * CROSSING)));

  const rush = crossing((here) =>
    shape(
      pink(
        random,
        length,
        highpass(70),
        lowpass((at) => 200 + 1300 * here(at) ** 2),
      ),
      here,
    ),
  );
  // Branches shed vortices at a rate in step with the speed. Broad bands sigh and never whistle.
  const sigh = (hertz: number) =>
    crossing((here) => {
      const band = bandpass((at) => hertz * here(at), 4);
      return shape(pink(random, length, band, band), (at) => here(at) ** 1.3);
    });
  const leaves = patter(
    random,
    length,
    (at) => 5000 * speed(at) ** 3,
    bandpass(3200, 0.7),
    lowpass(6500),
  );

  return mix(
    [rush, 0],
    [sigh(640), -5],
    [sigh(1130), -11],
    [stereo((side) => shape(leaves[side], (at) => speed(at) ** 1.5)), -13],
  );
};
