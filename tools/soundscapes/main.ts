import { fileURLToPath } from 'node:url';
import { buildLoop } from './build';
import { chooseSounds } from './sounds';
import type { Measurement } from './standard';

const CONTENT = new URL('../../content/soundscapes/', import.meta.url);

const describe = (loop: Measurement): string =>
  `${loop.lufs.toFixed(1)} LUFS, loudest moment ${loop.loudestMoment.toFixed(1)} LUFS, ` +
  `true peak ${loop.truePeakDb.toFixed(1)} dB; seam click ${loop.clickDb.toFixed(1)} dB, ` +
  `dip ${loop.dipDb.toFixed(1)} dB, step ${loop.stepDb.toFixed(1)} dB`;

try {
  for (const [id, sound] of chooseSounds(process.argv.slice(2))) {
    const path = fileURLToPath(new URL(`${id}/media/loop.m4a`, CONTENT));
    const { measured, faults } = buildLoop(sound, id, path);
    console.log(`${id}: ${describe(measured)}`);
    if (faults.length > 0) {
      console.error(`${id} was not written: ${faults.join('; ')}.`);
      process.exitCode = 1;
    }
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
