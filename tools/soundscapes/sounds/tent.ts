import { type Curve, drift } from '../dsp/curve';
import { moments, place, scatter } from '../dsp/events';
import { bandpass, filterOnce, highpass, lowpass } from '../dsp/filter';
import { burst, mode, type Part, together } from '../dsp/impacts';
import { patter, wash } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { mix, type Sound, type Stereo, silence, toSamples } from '../dsp/signal';

/** A stretched membrane's first modes. They are not harmonic, so a tap has no note. */
const MEMBRANE_MODES = [1, 1.59, 2.14, 2.3, 2.65, 2.92];

/** Where the drop lands decides how much of each mode it wakes. Wet cloth damps them fast. */
function tap(random: Random, hertz: number): Float32Array {
  const modes = MEMBRANE_MODES.map(
    (ratio): Part => [
      mode(hertz * ratio, 2.2 / (hertz * ratio)),
      random.between(-0.7, 0.7) / ratio,
    ],
  );
  const slap = burst(random, random.logBetween(1000, 2600), 1.4, random.between(0.002, 0.005));
  return together([filterOnce(slap, lowpass(3800)), 0.5], ...modes);
}

const lightTap = (random: Random) => tap(random, random.logBetween(320, 700));
const fullTap = (random: Random) => tap(random, random.logBetween(190, 380));

/** Now and then a branch overhead sheds a few fat drops on one panel. */
function branchDrips(random: Random, length: number): Stereo {
  const loop = silence(length);
  for (const start of moments(random, length, () => 0.35)) {
    const hertz = random.logBetween(120, 190);
    const pan = random.between(-0.6, 0.6);
    let at = start;
    for (let left = Math.round(random.between(1, 5)); left > 0; left--) {
      place(loop, tap(random, hertz * random.between(0.9, 1.1)), at, random.between(0.5, 1), pan);
      at += toSamples(random.logBetween(0.09, 0.5));
    }
  }
  return loop;
}

/** Rain from inside a tent: close, dry taps on the canvas, and the rain outside muffled by it. */
export const tent: Sound = (random, length) => {
  const weather = drift(random, length, 7);
  const scaled =
    (amount: number): Curve =>
    (at) =>
      amount * (0.7 + 0.6 * weather(at));
  return mix(
    [scatter(random, length, scaled(75), lightTap), -1],
    [scatter(random, length, scaled(14), fullTap), 0],
    [branchDrips(random, length), -6],
    [patter(random, length, scaled(900), bandpass(1900, 0.8), lowpass(5000)), -7],
    [wash(random, length, (at) => 1 + 0.3 * weather(at), highpass(90), lowpass(1100)), -0.5],
  );
};
