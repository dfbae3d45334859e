import { bandpass, filterOnce } from './filter';
import { white } from './noise';
import type { Random } from './random';
import { addWrapped, SAMPLE_RATE, toSamples } from './signal';

/** After seven time constants a decay is 60 dB down. */
const lifetime = (decay: number): number => toSamples(7 * decay);

/** An exponential decay with a rounded onset, so that no impact is a bare click. */
function strike(signal: Float32Array, decay: number): Float32Array {
  const fall = Math.exp(-1 / (decay * SAMPLE_RATE));
  const rise = Math.exp(-1 / (Math.min(decay / 4, 0.0008) * SAMPLE_RATE));
  let body = 1;
  let onset = 1;
  for (let at = 0; at < signal.length; at++) {
    signal[at] = (signal[at] ?? 0) * (body - onset);
    body *= fall;
    onset *= rise;
  }
  return signal;
}

/** A sine whose frequency changes by `glide` times its starting value each second. */
export function tone(length: number, hertz: number, glide: number): Float32Array {
  const { PI, sin } = Math;
  const wave = new Float32Array(length);
  for (let at = 0; at < length; at++) {
    const time = at / SAMPLE_RATE;
    wave[at] = sin(2 * PI * hertz * time * (1 + (glide * time) / 2));
  }
  return wave;
}

/** One damped mode of a struck body. `decay` is its time constant in seconds. */
export const mode = (hertz: number, decay: number, glide = 0): Float32Array =>
  strike(tone(lifetime(decay), hertz, glide), decay);

/** A splash or a snap: noise around one frequency. It peaks at 1, so chance makes none loud. */
export function burst(random: Random, hertz: number, q: number, decay: number): Float32Array {
  const noise = filterOnce(strike(white(random, lifetime(decay)), decay), bandpass(hertz, q));
  const { abs, max } = Math;
  const peak = noise.reduce((highest, sample) => max(highest, abs(sample)), 0);
  return together([noise, 1 / peak]);
}

/**
 * An air bubble in water. It rings at Minnaert's frequency, is damped by heat loss and radiation,
 * and climbs in pitch by `rise` in each time constant as it nears the surface.
 */
export function bubble(radiusMm: number, rise: number): Float32Array {
  const hertz = 3260 / radiusMm;
  const damping = 0.043 * hertz + 0.0014 * hertz ** 1.5;
  return mode(hertz, 1 / damping, rise * damping);
}

export type Part = readonly [sound: Float32Array, gain: number];

export function together(...parts: Part[]): Float32Array {
  const sum = new Float32Array(Math.max(...parts.map(([sound]) => sound.length)));
  for (const [sound, gain] of parts) addWrapped(sum, sound, 0, gain);
  return sum;
}
