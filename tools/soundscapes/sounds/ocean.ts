import { type Curve, drift, shape, swell } from '../dsp/curve';
import { cadence, scatter } from '../dsp/events';
import { bandpass, highpass, lowpass } from '../dsp/filter';
import { bubble, burst } from '../dsp/impacts';
import { patter, wash } from '../dsp/noise';
import type { Random } from '../dsp/random';
import {
  addWrapped,
  mix,
  type Sound,
  type Stereo,
  silence,
  stereo,
  toSamples,
} from '../dsp/signal';

const WAVE_SECONDS = 15;
const SECONDS_BETWEEN_WAVES = 10;

const pebbleOrBubble = (random: Random) =>
  random.next() < 0.6
    ? burst(random, random.logBetween(1500, 4500), 5, 0.002)
    : bubble(random.logBetween(0.8, 3), 0.08);

const fade = (sound: Stereo, level: Curve): Stereo => stereo((side) => shape(sound[side], level));

/** One wave gathers, spills, runs up the beach as foam and drains back through the shingle. */
function wave(random: Random): Stereo {
  const length = toSamples(WAVE_SECONDS);
  const crest = random.between(3.8, 4.8);
  const gathering = swell(0, crest, crest + 6);
  const spilling = swell(crest - random.between(1.8, 2.6), crest + 0.4, crest + 7);
  const foaming = swell(crest - 0.5, crest + 2.2, crest + 9);
  const draining = swell(crest + 2.5, crest + 5.2, WAVE_SECONDS);
  const tumble = drift(random, length, 0.18);
  const brightness = random.between(2200, 3600);

  const body = wash(
    random,
    length,
    gathering,
    highpass(50),
    lowpass((at) => 180 + 380 * gathering(at)),
  );
  const breaker = wash(
    random,
    length,
    (at) => spilling(at) * (1 + 0.35 * tumble(at)),
    highpass(220),
    lowpass((at) => 600 + brightness * spilling(at)),
  );
  const foam = patter(
    random,
    length,
    (at) => 300 + 5000 * foaming(at),
    bandpass((at) => 2200 + (4500 * at) / length, 0.7),
    lowpass(8500),
  );
  const shingle = scatter(random, length, (at) => 260 * draining(at), pebbleOrBubble);

  return mix([body, -2], [breaker, 0], [fade(foam, foaming), -9], [fade(shingle, draining), -15]);
}

/** Low waves on a shingle beach, with surf far along the shore. */
export const ocean: Sound = (random, length) => {
  const waves = silence(length);
  for (const start of cadence(random, length, SECONDS_BETWEEN_WAVES, 0.2)) {
    const [left, right] = wave(random);
    const height = random.between(0.7, 1);
    // A wave meets the beach at a slant, so one ear hears it first.
    addWrapped(waves[0], left, start + toSamples(random.between(0, 0.6)), height);
    addWrapped(waves[1], right, start + toSamples(random.between(0, 0.6)), height);
  }
  const farSurf = drift(random, length, 4);
  return mix(
    [waves, 0],
    [wash(random, length, (at) => 1 + 0.5 * farSurf(at), highpass(60), lowpass(1300)), -8],
  );
};
