import { filterLoop, highpass } from '../dsp/filter';
import { wash } from '../dsp/noise';
import { createRandom } from '../dsp/random';
import { rms, toDecibels, toSamples } from '../dsp/signal';
import { measureSeam } from '../seam';
import { chooseSounds } from '.';

/** How far the loudest 10 ms above 1 kHz stands over the quietest. */
function contrast([left]) {
  const upper = filterLoop(left, highpass(1000));
  const window = toSamples(0.01);
  const levels = Array.from({ length: left.length / window }, (_, index) =>
    toDecibels(rms([upper, upper], index * window, (index + 1) * window)),
  );
  return Math.max(...levels) - Math.min(...levels);
}

const SLOW_SOUNDS = ['wind', 'ocean', 'hush'];
const plainNoise = contrast(wash(createRandom('plain'), toSamples(8), () => 1));

test.each(chooseSounds([]))(
  '%s joins itself cleanly and has events that plain noise lacks',
  (id, sound) => {
    const loop = sound(createRandom(id), toSamples(SLOW_SOUNDS.includes(id) ? 8 : 2));
    const { clickDb, dipDb } = measureSeam(loop);
    expect(clickDb).toBeLessThan(3);
    expect(dipDb).toBeGreaterThan(-3);
    expect(contrast(loop)).toBeGreaterThan(plainNoise + 4);
  },
);

test('only the sounds named are chosen', () => {
  expect(chooseSounds(['tent', 'rain']).map(([id]) => id)).toEqual(['tent', 'rain']);
});

test('an unknown name is refused with the names that exist', () => {
  expect(() => chooseSounds(['rain', 'thunder'])).toThrow(/"thunder".*rain, wind, fireplace/);
});
