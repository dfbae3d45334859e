import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { encodeRing, FRAME } from './aac-ring';
import { createRandom } from './dsp/random';
import { mix, type Sound, type Stereo } from './dsp/signal';
import { decode, encodeAac, measureLoudness, writeM4a } from './ffmpeg';
import { measureSeam } from './seam';
import { LOOP_LENGTH, loopFaults, type Measurement, TARGET_LUFS } from './standard';

const TRIAL_RMS_DB = -30;

function encodeAndDecode(loop: Stereo, rmsDecibels: number, path: string): Stereo {
  writeM4a(path, encodeRing(mix([loop, rmsDecibels]), encodeAac), FRAME);
  return decode(path);
}

/** Renders and encodes a loop, measures the decoded file, and writes `path` only if it is sound. */
export function buildLoop(sound: Sound, seed: string, path: string) {
  const scratch = mkdtempSync(join(tmpdir(), 'soundscape-'));
  try {
    const draft = join(scratch, 'loop.m4a');
    const loop = sound(createRandom(seed), LOOP_LENGTH);
    // Encoding adds up to 0.5 LU, so the level is set from a trial encoding.
    const trial = measureLoudness(encodeAndDecode(loop, TRIAL_RMS_DB, draft));
    const heard = encodeAndDecode(loop, TRIAL_RMS_DB + TARGET_LUFS - trial.lufs, draft);

    const measured: Measurement = {
      length: heard[0].length,
      ...measureLoudness(heard),
      ...measureSeam(heard),
    };
    const faults = loopFaults(measured);
    if (faults.length === 0) cpSync(draft, path);
    return { measured, faults };
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
