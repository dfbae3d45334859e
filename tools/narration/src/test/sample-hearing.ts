import { FRAME_MS, LISTENING_RATE, SOUNDS } from '../listener';
import { SAMPLE_RATE, sampleCount } from '../samples';

/** A text as the sounds of its frames: one for each letter or space, and a rest after it. */
export const said = (text) =>
  [
    ...text
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^a-z ]/g, ''),
  ].join('_');

export const quiet = (ms) => '_'.repeat(ms / FRAME_MS);

export const framesOf = (sounds) =>
  [...sounds].map((heard) => [...SOUNDS].map((sound) => (sound === heard ? 0 : -20)));

/** Audio in which each frame's level stands for its sound, as the sample listener takes it. */
export function sampleReading(sounds) {
  const size = sampleCount(FRAME_MS);
  const levelOf = (_, at) => SOUNDS.indexOf(sounds[Math.floor(at / size)]) / 32;
  return Float32Array.from({ length: sounds.length * size }, levelOf);
}

export function atRate(samples, rate = SAMPLE_RATE) {
  const step = SAMPLE_RATE / rate;
  return samples.slice(0, samples.length / step).map((_, at) => samples[(at * step) | 0]);
}

export const soundOf = (level) => SOUNDS[level * 32];

/** Like the real one, it gives no frame for the last moment. */
export function sampleListener() {
  const size = (LISTENING_RATE * FRAME_MS) / 1000;
  const listen = async (samples) => {
    const length = Math.floor(samples.length / size) - 1;
    return framesOf(Array.from({ length }, (_, at) => soundOf(samples[at * size])));
  };
  return { listen: jest.fn(listen) };
}
