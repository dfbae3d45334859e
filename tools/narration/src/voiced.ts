import type { Span } from '@fanoos/catalog';
import { sampleCount } from './samples';

const WINDOW_MS = 10;
/** −55 dB of full scale: below a soft "h" or "f", above the model's silence. */
const QUIET_POWER = 10 ** (-55 / 10);
/** Quiet that is kept around the voice, so that no sound loses its edge. */
const MARGIN_MS = { before: 20, after: 60 };

/** From the first sound to the last, and the silences in between. */
export function findVoice(samples: Float32Array, fromMs = 0): { extent: Span; gaps: Span[] } {
  const windowCount = Math.floor(samples.length / sampleCount(WINDOW_MS));
  const sounds = Array.from({ length: windowCount }, (_, index) => index * WINDOW_MS)
    .filter((atMs) => atMs >= fromMs)
    .filter((atMs) => !isQuiet(samples.subarray(sampleCount(atMs), sampleCount(atMs + WINDOW_MS))))
    .map((atMs) => ({
      startMs: Math.max(fromMs, atMs - MARGIN_MS.before),
      endMs: Math.min(windowCount * WINDOW_MS, atMs + WINDOW_MS + MARGIN_MS.after),
    }));

  const [first, last] = [sounds[0], sounds.at(-1)];
  if (!first || !last) throw new Error('The voice made no sound');
  const gaps = sounds
    .map((sound, index) => ({ startMs: sound.endMs, endMs: sounds[index + 1]?.startMs ?? 0 }))
    .filter((gap) => gap.endMs > gap.startMs);
  return { extent: { startMs: first.startMs, endMs: last.endMs }, gaps };
}

function isQuiet(window: Float32Array): boolean {
  return window.reduce((sum, value) => sum + value ** 2, 0) / window.length < QUIET_POWER;
}
