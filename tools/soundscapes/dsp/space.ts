import { filterLoop, lowpass } from './filter';
import type { Random } from './random';
import { addWrapped, mix, type Stereo, stereo, toSamples } from './signal';

export interface Space {
  /** How long the reflections last. */
  seconds: number;
  /** Air and foliage absorb what lies above this. */
  dullAbove: number;
  /** The reflections' level against the direct sound: higher is farther away. */
  decibels: number;
}

/** Each bounce multiplies the reflections, so three of six give 216. */
const BOUNCE_SHARES = [0.08, 0.25, 0.67];
const REFLECTIONS = 6;

function bounce(random: Random, loop: Stereo, seconds: number): Stereo {
  return stereo(() => {
    const heard = new Float32Array(loop[0].length);
    for (let index = 0; index < REFLECTIONS; index++) {
      const lateness = (index + random.next()) / REFLECTIONS;
      const gain = Math.exp(-2.5 * lateness) * (random.next() < 0.5 ? -1 : 1);
      addWrapped(heard, loop[random.next() < 0.5 ? 0 : 1], toSamples(lateness * seconds), gain);
    }
    return heard;
  });
}

/** Sets a loop in a place. The reflections of its last moments fall on its first. */
export function inSpace(random: Random, loop: Stereo, space: Space): Stereo {
  const bounced = BOUNCE_SHARES.reduce(
    (sound, share) => bounce(random, sound, share * space.seconds),
    loop,
  );
  const reflections = stereo((side) => filterLoop(bounced[side], lowpass(space.dullAbove)));
  return mix([loop, 0], [reflections, space.decibels]);
}
