/** Mono samples a second, as the recogniser takes them. */
export const LISTENING_RATE = 16_000;
export const FRAME_MS = 20;
export const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
/** What a frame may hold. `_` is nothing new: quiet, or the time between two letters. */
export const SOUNDS = `${LETTERS}' _`;

/** How likely each of `SOUNDS` is, as a logarithm. Only the differences between them count. */
export type Frame = number[];

export interface Listener {
  /** One frame for each `FRAME_MS` of a short stretch of speech. The last may be missing. */
  listen(samples: Float32Array): Promise<Frame[]>;
}
