import { type Frame, LETTERS } from '../listener';

/** What each way of explaining a frame costs. A letter that is plainly heard costs nothing. */
export const COST = {
  /** The most for a wrong letter, so that one misheard word can't pull a sentence out of place. */
  wrong: 6,
  /** Speech between sentences, such as a title or a false start. */
  stray: 2,
  /** Any letter in a name or a number, which the recogniser spells in its own way. */
  loose: 2.2,
  /** Each letter of a sentence that is passed over. */
  skipped: 2.5,
  /** Quiet inside a sentence, so that of two readings that fit, the closer one wins. */
  betweenWords: 0.02,
  withinWord: 0.1,
};

/** The places in a frame's costs: first the letters, then the same letters loosely, then these. */
export const LOOSE_LETTERS = LETTERS.length;
export const ANY_LETTER = 2 * LETTERS.length;
export const BETWEEN_SENTENCES = ANY_LETTER + 1;
export const BETWEEN_WORDS = ANY_LETTER + 2;
export const WITHIN_WORD = ANY_LETTER + 3;
export const WITHIN_LOOSE_WORD = ANY_LETTER + 4;

export function costsOf(frame: Frame): number[] {
  const best = Math.max(...frame);
  const costs = frame.map((score) => COST.wrong * Math.tanh((best - score) / COST.wrong));
  const letters = costs.slice(0, LETTERS.length);
  const quiet = Math.min(...costs.slice(LETTERS.length));
  const anyLetter = Math.min(...letters) + COST.loose;
  return [
    ...letters,
    ...letters.map((cost) => Math.min(cost, anyLetter)),
    anyLetter,
    Math.min(quiet, COST.stray),
    quiet + COST.betweenWords,
    quiet + COST.withinWord,
    Math.min(quiet, COST.loose) + COST.withinWord,
  ];
}
