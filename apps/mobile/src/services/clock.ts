export interface Clock {
  /** Epoch milliseconds. The user can move it. */
  now(): number;
  /** Milliseconds that only go forward. */
  monotonic(): number;
  /** Returns a cancel function. Never fires on a locked Android phone. */
  after(ms: number, run: () => void): () => void;
}

export const deviceClock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};
