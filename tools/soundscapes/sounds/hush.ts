import { swell } from '../dsp/curve';
import { cadence } from '../dsp/events';
import { bandpass, highpass, lowpass } from '../dsp/filter';
import { wash } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { addWrapped, mix, type Sound, type Stereo, silence, toSamples } from '../dsp/signal';

const SECONDS_BETWEEN_BREATHS = 8;

/** One long "shh": air past the teeth, coloured by two resonances that sink as the breath ends. */
function breath(random: Random): Stereo {
  const seconds = random.between(7.5, 8.5);
  const flow = swell(0, random.between(1.8, 2.4), seconds);
  const mouth = random.between(0.95, 1.05);
  const resonance = (hertz: number, q: number) =>
    wash(
      random,
      toSamples(seconds),
      flow,
      bandpass((at) => hertz * mouth * (0.88 + 0.12 * flow(at)), q),
      highpass(900),
      lowpass(6000),
    );
  return mix([resonance(2300, 2.5), 0], [resonance(3900, 2), -5]);
}

/** A parent's slow hushing, far softer than the warm, even air beneath it. */
export const hush: Sound = (random, length) => {
  const breaths = silence(length);
  for (const start of cadence(random, length, SECONDS_BETWEEN_BREATHS, 0.06)) {
    const [left, right] = breath(random);
    addWrapped(breaths[0], left, start, 1);
    addWrapped(breaths[1], right, start, 1);
  }
  return mix(
    [wash(random, length, () => 1, highpass(60), lowpass(520)), 0],
    [wash(random, length, () => 1, highpass(400), lowpass(2200)), -10],
    [breaths, -10],
  );
};
