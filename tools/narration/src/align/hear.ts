import { FRAME_MS, type Frame, LISTENING_RATE, type Listener, SOUNDS } from '../listener';

const FRAME_SAMPLES = (LISTENING_RATE * FRAME_MS) / 1000;
/** The recogniser's work grows with the square of a stretch's length. */
const STRETCH_FRAMES = 15_000 / FRAME_MS;
/** Heard on both sides of a stretch and then dropped, so that no word is cut in two. */
const CONTEXT_FRAMES = 1500 / FRAME_MS;

/** The frames of a recording of any length. */
export async function hear(
  samples: Float32Array,
  listener: Listener,
  onProgress: (share: number) => void,
): Promise<Frame[]> {
  const count = Math.floor(samples.length / FRAME_SAMPLES) - 1;
  const frames: Frame[] = [];
  for (let start = 0; start < count; start += STRETCH_FRAMES) {
    onProgress(start / count);
    const from = Math.max(0, start - CONTEXT_FRAMES);
    const to = start + STRETCH_FRAMES + CONTEXT_FRAMES;
    const heard = await listener.listen(samples.subarray(from * FRAME_SAMPLES, to * FRAME_SAMPLES));
    frames.push(...heard.slice(start - from).slice(0, STRETCH_FRAMES));
  }
  return frames;
}

/** What the recogniser would write, knowing no script. */
export function transcribe(frames: Frame[]): string {
  return frames
    .map((frame) => SOUNDS[frame.indexOf(Math.max(...frame))])
    .filter((sound, index, sounds) => sound !== '_' && sound !== sounds[index - 1])
    .join('')
    .replace(/ +/g, ' ')
    .trim();
}
