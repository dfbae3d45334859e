import type { Span } from '@fanoos/catalog';
import type { Sentence, Word } from '@fanoos/content';
import { FRAME_MS, type Frame } from '../listener';
import { zip } from '../zip';
import { COST, costsOf } from './costs';
import { transcribe } from './hear';
import { search } from './search';
import { isLoose, stepsOf } from './steps';

/** The recogniser marks a letter for an instant, a little after its sound begins. */
const MARGIN_MS = { before: 80, after: 160 };
/** A frame that costs this much is surely not what the script has. */
const SURELY_WRONG = 0.9 * COST.wrong;
/** Fewer such frames in one word are the recogniser's own slips, as "sea" for "see". */
const MISREAD_FRAMES = 3;
/** Fewer letters between two sentences are a breath or a page turning. */
const STRAY_LETTERS = 6;

/** A sentence as it was read. */
export interface Reading extends Span {
  sentence: Sentence;
  words: Span[];
  /** What was heard, when that is not what the script has. */
  misreadAs?: string;
  /** What was said between the sentence before and this one. */
  strayBefore?: string;
}

/** Finds the sentences in a recording, in order. One that can't be heard in it is left out. */
export function align(frames: Frame[], sentences: Sentence[]): Reading[] {
  const { marks, wrongAtMs } = followScript(frames, sentences);
  const times = withMargins(marks, frames.length * FRAME_MS);
  const heard = (startMs: number, endMs: number) =>
    transcribe(frames.slice(startMs / FRAME_MS, endMs / FRAME_MS));

  // A word answers for the time up to the next one, where a word may have been put in.
  const isMisread = (word: Word, index: number, words: Word[]) => {
    const [mark, next] = [marks.get(word), words[index + 1]];
    if (!mark || isLoose(word)) return false;
    const endMs = (next && !isLoose(next) && marks.get(next)?.startMs) || mark.endMs;
    return wrongAtMs.filter((ms) => ms >= mark.startMs && ms < endMs).length >= MISREAD_FRAMES;
  };

  const readings: Reading[] = [];
  for (const sentence of sentences) {
    const words = sentence.words.flatMap((word) => times.get(word) ?? []);
    const [startMs, endMs] = [words[0]?.startMs, words.at(-1)?.endMs];
    if (startMs === undefined || endMs === undefined) continue;
    const between = heard(readings.at(-1)?.endMs ?? startMs, startMs);
    const strayBefore = between.length >= STRAY_LETTERS ? between : undefined;
    const misreadAs = sentence.words.some(isMisread) ? heard(startMs, endMs) : undefined;
    readings.push({ sentence, startMs, endMs, words, misreadAs, strayBefore });
  }
  return readings;
}

/** From each word's first letter to its last, and the moments that disagree with the script. */
function followScript(frames: Frame[], sentences: Sentence[]) {
  const [frameCosts, steps] = [frames.map(costsOf), stepsOf(sentences)];
  const path = zip(frameCosts, search(frameCosts, steps), (costs, at) => ({ costs, ...steps[at] }));
  const marks = new Map<Word, Span>();
  const wrongAtMs: number[] = [];
  for (const [index, { costs, sound = 0, word }] of path.entries()) {
    const ms = index * FRAME_MS;
    if (word) marks.set(word, { startMs: marks.get(word)?.startMs ?? ms, endMs: ms + FRAME_MS });
    if ((costs[sound] ?? 0) >= SURELY_WRONG) wrongAtMs.push(ms);
  }
  return { marks, wrongAtMs };
}

/** Where two words' margins meet, the later word's start comes first. */
function withMargins(marks: Map<Word, Span>, lengthMs: number): Map<Word, Span> {
  const starts = [...marks.values()].map(({ startMs }, index, spans) =>
    Math.max(startMs - MARGIN_MS.before, spans[index - 1]?.endMs ?? 0),
  );
  return new Map(
    [...marks].map(([word, mark], index) => {
      const [startMs = 0, nextMs = lengthMs] = starts.slice(index, index + 2);
      return [word, { startMs, endMs: Math.min(mark.endMs + MARGIN_MS.after, nextMs) }];
    }),
  );
}
