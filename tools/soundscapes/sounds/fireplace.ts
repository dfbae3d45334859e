import { drift } from '../dsp/curve';
import { moments, place, scatter } from '../dsp/events';
import { bandpass, highpass, lowpass } from '../dsp/filter';
import { burst, together } from '../dsp/impacts';
import { patter, wash } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { mix, type Sound, type Stereo, silence, toSamples } from '../dsp/signal';
import { inSpace } from '../dsp/space';

const HEARTH = { seconds: 0.12, dullAbove: 4000, decibels: -9 };

const snap = (random: Random, hertz: number) =>
  burst(random, hertz * random.logBetween(0.75, 1.35), 1.8, random.logBetween(0.0008, 0.003));

/** A pocket of sap gives way, and the log rings dully. */
const pop = (random: Random) =>
  together(
    [burst(random, random.logBetween(450, 1100), 4, random.between(0.006, 0.012)), 1],
    [snap(random, 2400), 0.7],
  );

/** A crack runs along the grain in fits, so snaps come in runs from one place. */
function crackles(random: Random, length: number): Stereo {
  const loop = silence(length);
  const heat = drift(random, length, 3.5);
  for (const start of moments(random, length, (at) => 1.5 + 5 * heat(at) ** 2)) {
    const hertz = random.logBetween(1400, 5200);
    const pan = random.between(-0.55, 0.55);
    const strength = random.logBetween(0.3, 1);
    let at = start;
    for (let left = Math.round(random.logBetween(1, 9)); left > 0; left--) {
      place(loop, snap(random, hertz), at, strength * random.logBetween(0.3, 1), pan);
      at += toSamples(random.logBetween(0.007, 0.08));
    }
  }
  return loop;
}

/** A settled log fire: a low roar, lapping flames, steam, embers and crackles. */
export const fireplace: Sound = (random, length) => {
  const draught = drift(random, length, 5);
  const flicker = drift(random, length, 0.11);
  const tongues = drift(random, length, 0.35);
  const steam = drift(random, length, 2.2);

  const roar = wash(
    random,
    length,
    (at) => 1 + 0.4 * draught(at) + 0.5 * flicker(at),
    highpass(55),
    lowpass(260),
  );
  const flames = wash(
    random,
    length,
    (at) => 0.5 + tongues(at) * flicker(at),
    bandpass((at) => 320 + 300 * tongues(at), 0.9),
    lowpass(1600),
  );
  const hiss = wash(random, length, (at) => 0.25 + steam(at) ** 3, bandpass(4800, 1.2));
  const embers = patter(
    random,
    length,
    (at) => 50 + 120 * draught(at),
    bandpass(3800, 0.8),
    lowpass(8500),
  );
  const wood = mix([crackles(random, length), 0], [scatter(random, length, () => 0.6, pop), -7]);

  return mix(
    [roar, 0],
    [flames, -5],
    [hiss, -24],
    [embers, -19],
    [inSpace(random, wood, HEARTH), -9],
  );
};
