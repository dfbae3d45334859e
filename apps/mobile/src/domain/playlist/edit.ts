import type { Span } from '@fanoos/catalog';

/** A stretch of a sound, and the silence that follows it. */
export interface Cue extends Span {
  roomMs: number;
}

/** Stretches of one sound, played in turn as a single track. */
export interface Edit {
  cues: Cue[];
  /** Under 1 is slower, the room too. */
  rate: number;
}
