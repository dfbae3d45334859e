import type { Sound } from '../dsp/signal';
import { crickets } from './crickets';
import { fireplace } from './fireplace';
import { hush } from './hush';
import { ocean } from './ocean';
import { rain } from './rain';
import { stream } from './stream';
import { tent } from './tent';
import { wind } from './wind';

/** By folder name under content/soundscapes. The name is also the seed. */
const SOUNDS = new Map(
  Object.entries({ rain, wind, fireplace, crickets, ocean, stream, tent, hush }),
);

/** The sounds named, or all of them when none is. */
export function chooseSounds(ids: readonly string[]): [id: string, sound: Sound][] {
  if (ids.length === 0) return [...SOUNDS];
  return ids.map((id) => {
    const sound = SOUNDS.get(id);
    if (sound) return [id, sound];
    throw new Error(
      `No soundscape is called "${id}". Choose from ${[...SOUNDS.keys()].join(', ')}.`,
    );
  });
}
