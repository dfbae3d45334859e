import type { Span } from '@fanoos/catalog';

/** Mono samples a second, everywhere in this tool. It is the voice model's own rate. */
export const SAMPLE_RATE = 24_000;

const FADE_MS = 15;

export function sampleCount(ms: number): number {
  return Math.round((ms * SAMPLE_RATE) / 1000);
}

export function lengthMs(samples: Float32Array): number {
  return Math.round((samples.length * 1000) / SAMPLE_RATE);
}

export function shifted({ startMs, endMs }: Span, byMs: number): Span {
  return { startMs: startMs + byMs, endMs: endMs + byMs };
}

/** A copy of part of the sound, faded at both ends so that the cuts do not click. */
export function excerpt(samples: Float32Array, { startMs, endMs }: Span): Float32Array {
  const part = samples.subarray(sampleCount(startMs), sampleCount(endMs));
  const fade = sampleCount(FADE_MS);
  return part.map((value, at) => value * Math.min(1, at / fade, (part.length - 1 - at) / fade));
}

/** Lays sounds end to end, each followed by its pause, and says where each one fell. */
export function arrange(parts: { samples: Float32Array; pauseMs: number }[], leadInMs = 0) {
  let elapsedMs = leadInMs;
  const placed = parts.map(({ samples, pauseMs }) => {
    const span = { startMs: elapsedMs, endMs: elapsedMs + lengthMs(samples) };
    elapsedMs = span.endMs + pauseMs;
    return { samples, span };
  });
  const samples = new Float32Array(sampleCount(elapsedMs));
  for (const part of placed) samples.set(part.samples, sampleCount(part.span.startMs));
  return { samples, spans: placed.map(({ span }) => span) };
}
