import type { Sentence, Word } from '@fanoos/content';
import { LETTERS } from '../listener';
import {
  ANY_LETTER,
  BETWEEN_SENTENCES,
  BETWEEN_WORDS,
  COST,
  LOOSE_LETTERS,
  WITHIN_LOOSE_WORD,
  WITHIN_WORD,
} from './costs';
import type { Step } from './search';

export interface ScriptStep extends Step {
  /** The word of a letter, and of the rest between two of its letters. */
  word?: Word;
}

/** The script as its letters, with a rest before and after each. */
export function stepsOf(sentences: Sentence[]): ScriptStep[] {
  const steps: ScriptStep[] = [{ sound: BETWEEN_SENTENCES }];
  for (const { words } of sentences) {
    const from = steps.length - 1;
    const letters = words.flatMap((word) => spell(word).map((sound) => ({ sound, word })));
    for (const [index, letter] of letters.entries()) {
      const { word } = letter;
      const next = letters[index + 1]?.word;
      steps.push(letter);
      if (next === word)
        steps.push({ sound: isLoose(word) ? WITHIN_LOOSE_WORD : WITHIN_WORD, word });
      else if (next) steps.push({ sound: BETWEEN_WORDS });
    }
    steps.push({ sound: BETWEEN_SENTENCES, leap: { from, cost: letters.length * COST.skipped } });
  }
  return steps;
}

/** The recogniser knows no Arabic and writes no digits. */
export function isLoose({ text, term }: Word): boolean {
  return term !== undefined || /\d/.test(text);
}

function spell(word: Word): number[] {
  const signs = word.text
    .normalize('NFD')
    .toLowerCase()
    .match(/[a-z\d]/g);
  const first = isLoose(word) ? LOOSE_LETTERS : 0;
  const soundOf = (sign: string) => (/\d/.test(sign) ? ANY_LETTER : first + LETTERS.indexOf(sign));
  // A word of marks alone, such as an opening dash, takes a moment of quiet.
  return signs?.map(soundOf) ?? [BETWEEN_WORDS];
}
