import fc from 'fast-check';
import { drift } from './curve';
import { cadence, moments } from './events';
import { bandpass, filterLoop, lowpass } from './filter';
import { bubble } from './impacts';
import { pink, white } from './noise';
import { createRandom } from './random';
import { addWrapped, rms, toDecibels, toSamples } from './signal';

const forAnySeed = (check) =>
  fc.assert(
    fc.property(fc.string(), (seed) => check(createRandom(seed))),
    { seed: 1, numRuns: 10 },
  );

function turn(loop, by) {
  const turned = new Float32Array(loop.length);
  addWrapped(turned, loop, by, 1);
  return turned;
}

test('a seed always gives the same noise, and another seed different noise', () => {
  expect(white(createRandom('a'), 50)).toEqual(white(createRandom('a'), 50));
  expect(white(createRandom('a'), 50)).not.toEqual(white(createRandom('b'), 50));
});

test('an event that runs past the end lands at the start', () => {
  const loop = new Float32Array(4);
  addWrapped(loop, Float32Array.of(1, 2, 3), 3, 2);
  expect([...loop]).toEqual([4, 6, 0, 2]);
});

test('a filtered loop is the same wherever it is cut open', () => {
  forAnySeed((random) => {
    const loop = white(random, 8000);
    const filter = lowpass(random.logBetween(50, 9000));
    const turnedFirst = filterLoop(turn(loop, 3000), filter);
    const filteredFirst = turn(filterLoop(loop, filter), 3000);
    const errors = turnedFirst.map((sample, at) => Math.abs(sample - filteredFirst[at]));
    expect(Math.max(...errors)).toBeLessThan(1e-6);
  });
});

test('a drift ends where it began', () => {
  forAnySeed((random) => {
    const curve = drift(random, toSamples(10), 1);
    expect(curve(toSamples(10) - 1)).toBeCloseTo(curve(0), 5);
  });
});

test('a cadence keeps its pace across the seam', () => {
  forAnySeed((random) => {
    const length = toSamples(60);
    const beats = cadence(random, length, 1, 0.1).sort((a, b) => a - b);
    const acrossSeam = (beats[0] + length - beats.at(-1)) / toSamples(1);
    expect(Math.abs(acrossSeam - 1)).toBeLessThan(0.15);
  });
});

test('random events come at the rate asked for', () => {
  const { length } = moments(createRandom('rate'), toSamples(2), () => 5000);
  expect(length / 10_000).toBeCloseTo(1, 1);
});

test('pink noise has the same power in each octave', () => {
  const noise = pink(createRandom('pink'), toSamples(2));
  const levels = [125, 500, 2000, 4000].map((hertz) => {
    const octave = filterLoop(noise, bandpass(hertz, 1.4));
    return toDecibels(rms([octave, octave]));
  });
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(2);
});

test('a bubble of 3.26 mm radius rings at 1 kHz', () => {
  const tenMs = bubble(3.26, 0).subarray(0, toSamples(0.01));
  expect(tenMs.filter((sample, at) => sample < 0 && tenMs[at - 1] >= 0)).toHaveLength(10);
});
