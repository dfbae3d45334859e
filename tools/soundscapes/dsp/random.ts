import { createHash } from 'node:crypto';

export interface Random {
  /** Uniform in [0, 1). */
  next(): number;
  between(low: number, high: number): number;
  /** Every octave between the two is equally likely, which suits pitches, sizes and levels. */
  logBetween(low: number, high: number): number;
}

/** Marsaglia's xorshift128, started from a hash of the seed. */
export function createRandom(seed: string): Random {
  const hash = createHash('sha256').update(seed).digest();
  let x = hash.readInt32LE(0);
  let y = hash.readInt32LE(4);
  let z = hash.readInt32LE(8);
  let w = hash.readInt32LE(12);

  function next(): number {
    const mixed = x ^ (x << 11);
    x = y;
    y = z;
    z = w;
    w ^= (w >>> 19) ^ mixed ^ (mixed >>> 8);
    return (w >>> 0) / 2 ** 32;
  }

  return {
    next,
    between: (low, high) => low + (high - low) * next(),
    logBetween: (low, high) => low * (high / low) ** next(),
  };
}
