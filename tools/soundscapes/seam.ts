import { filterLoop, highpass } from './dsp/filter';
import { addWrapped, rms, type Stereo, stereo, toDecibels, toSamples } from './dsp/signal';

export interface Seam {
  /** Treble in the 2 ms across the seam, over the most in any other 2 ms nearby. Above 0 is a click. */
  clickDb: number;
  /** The quietest 5 ms at the seam, against the quietest elsewhere nearby. Well below 0 is a dip. */
  dipDb: number;
  /** The 250 ms after the seam, against the 250 ms before it. */
  stepDb: number;
}

/** How much of the loop's end, and of its start, the seam is compared with. */
const NEARBY = toSamples(1);

/** Levels of half-overlapping windows, split by whether they are centred within `reach` of the seam. */
function windowLevels(joined: Stereo, seconds: number, reach: number) {
  const half = toSamples(seconds / 2);
  const atSeam: number[] = [];
  const elsewhere: number[] = [];
  for (let centre = half; centre < 2 * NEARBY; centre += half) {
    const group = Math.abs(centre - NEARBY) <= toSamples(reach) ? atSeam : elsewhere;
    group.push(toDecibels(rms(joined, centre - half, centre + half)));
  }
  return { atSeam, elsewhere };
}

/** Joins a loop of two seconds or more to itself, and says how far the join stands out. */
export function measureSeam(loop: Stereo): Seam {
  const joined = stereo((side) => {
    const turned = new Float32Array(loop[side].length);
    addWrapped(turned, loop[side], NEARBY, 1);
    return turned;
  });
  // A break in the wave spreads over every frequency, and up here the sounds hide none of it.
  const aboveSound = highpass(19_000);
  const treble = stereo((side) => filterLoop(joined[side], aboveSound, aboveSound, aboveSound));
  const clicks = windowLevels(treble, 0.002, 0.001);
  const levels = windowLevels(joined, 0.005, 0.025);
  const side = toSamples(0.25);
  return {
    clickDb: Math.max(...clicks.atSeam) - Math.max(...clicks.elsewhere),
    dipDb: Math.min(...levels.atSeam) - Math.min(...levels.elsewhere),
    stepDb: toDecibels(rms(joined, NEARBY, NEARBY + side) / rms(joined, NEARBY - side, NEARBY)),
  };
}
