import { drift, ease, shape, swell } from '../dsp/curve';
import { cadence, place } from '../dsp/events';
import { highpass, lowpass } from '../dsp/filter';
import { tone } from '../dsp/impacts';
import { wash } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { mix, type Sound, type Stereo, silence, toSamples } from '../dsp/signal';
import { inSpace } from '../dsp/space';

type Range = readonly [low: number, high: number];

interface Species {
  hertz: Range;
  strokesInChirp: Range;
  strokeSeconds: Range;
  chirpSeconds: Range;
}

const FIELD_CRICKET: Species = {
  hertz: [3900, 4900],
  strokesInChirp: [3, 4.4],
  strokeSeconds: [0.031, 0.04],
  chirpSeconds: [0.5, 0.9],
};

const TREE_CRICKET: Species = {
  hertz: [2300, 3000],
  strokesInChirp: [6, 9],
  strokeSeconds: [0.019, 0.024],
  chirpSeconds: [0.55, 0.85],
};

/** One insect. Each closing of its wings is a pulse that sags in pitch as the wings slow. */
function sing(random: Random, loop: Stereo, species: Species, hertz: number, pan: number) {
  const { length } = loop[0];
  const strokeSeconds = random.between(...species.strokeSeconds);
  const pulseSeconds = 0.85 * strokeSeconds;
  const pulseShape = swell(0, 0.3 * pulseSeconds, pulseSeconds);
  const mood = drift(random, length, random.between(5, 9));

  for (const start of cadence(random, length, random.between(...species.chirpSeconds), 0.14)) {
    // It trails off into its rests and comes back softly.
    const vigour = ease(Math.min(1, Math.max(0, (mood(start) - 0.15) / 0.4)));
    if (vigour === 0) continue;
    const strokes = Math.round(random.between(...species.strokesInChirp));
    for (let stroke = 0; stroke < strokes; stroke++) {
      const pitch = hertz * random.between(0.99, 1.01);
      const pulse = shape(tone(toSamples(pulseSeconds), pitch, -0.06 / pulseSeconds), pulseShape);
      const gain = vigour * (stroke === 0 ? 0.55 : random.between(0.8, 1));
      place(loop, pulse, start + toSamples(stroke * strokeSeconds), gain, pan);
    }
  }
}

/** A meadow at night: two crickets close by, six in the hedge and a far chorus, in still air. */
export const crickets: Sound = (random, length) => {
  const group = (count: number, species: Species): Stereo => {
    const loop = silence(length);
    const [lowest, highest] = species.hertz;
    const turn = Math.floor(random.next() * count);
    for (let index = 0; index < count; index++) {
      // Each has a pitch and a place of its own, so that the ear can tell them apart.
      const hertz = lowest + ((highest - lowest) * (index + random.between(0.2, 0.8))) / count;
      const seat = (index + turn) % count;
      sing(random, loop, species, hertz, (2 * seat + 1) / count - 1);
    }
    return loop;
  };
  const near = group(2, FIELD_CRICKET);
  const hedge = mix([group(3, FIELD_CRICKET), -2], [group(3, TREE_CRICKET), 0]);
  const far = mix([group(10, FIELD_CRICKET), -4], [group(14, TREE_CRICKET), 0]);
  const breeze = drift(random, length, 7);

  return mix(
    [inSpace(random, near, { seconds: 0.3, dullAbove: 6000, decibels: -15 }), -4],
    [inSpace(random, hedge, { seconds: 0.6, dullAbove: 5000, decibels: -6 }), -6],
    [inSpace(random, far, { seconds: 1.2, dullAbove: 3500, decibels: 6 }), -8],
    [wash(random, length, (at) => 1 + 0.5 * breeze(at), highpass(70), lowpass(800)), -1],
  );
};
