import { lowpass } from './dsp/filter';
import { wash } from './dsp/noise';
import { createRandom } from './dsp/random';
import { stereo, toSamples } from './dsp/signal';
import { measureSeam } from './seam';
import { seamFaults } from './standard';

const loop = wash(createRandom('seam'), toSamples(2.5), () => 1, lowpass(2000), lowpass(2000));
const faultsAfter = (change) => seamFaults(measureSeam(stereo((side) => change(loop[side]))));

test('a circular sound has no fault at its seam', () => {
  expect(faultsAfter((channel) => channel)).toEqual([]);
});

test('a loop cut short clicks', () => {
  expect(faultsAfter((channel) => channel.slice(0, -500))).toEqual(['the seam clicks']);
});

test('a frame of priming silence left in dips', () => {
  expect(faultsAfter((channel) => channel.slice().fill(0, 0, 1024))).toContain('the seam dips');
});

test('10 ms fades hide the click but not the dip', () => {
  const faded = (channel) =>
    channel.map((sample, at) => sample * Math.min(1, at / 480, (channel.length - at) / 480));
  expect(faultsAfter(faded)).toContain('the seam dips');
});

test('a loop that ends louder than it starts jumps', () => {
  const rising = (channel) => channel.map((sample, at) => sample * (1 + at / channel.length));
  expect(faultsAfter(rising)).toContain('the level jumps at the seam');
});
