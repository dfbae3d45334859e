import { LEAD_IN_MS, TAIL_MS } from './delivery';

/** A pause between sentences that is shorter sounds rushed; one that is longer sounds broken. */
export const SENTENCE_PAUSE_MS = { min: 650, max: 1600 };
const WEIGHT = { sentence: 1, question: 1.5, paragraph: 1.8 };

export interface PacedSentence {
  text: string;
  spokenMs: number;
  endsParagraph: boolean;
}

export function countWords(sentences: { text: string }[]): number {
  return sum(sentences.map(({ text }) => text.split(/\s+/).length));
}

/** The pause after each sentence that brings the chapter as near to its pace as sounds natural. */
export function fitPauses(sentences: PacedSentence[], wordsAMinute: number): number[] {
  const weights = sentences.slice(0, -1).map(weightOf);
  const wantedMs = (countWords(sentences) / wordsAMinute) * 60_000;
  const spareMs = wantedMs - LEAD_IN_MS - TAIL_MS - sum(sentences.map(({ spokenMs }) => spokenMs));
  const { min, max } = SENTENCE_PAUSE_MS;
  const pauseMs = Math.min(max, Math.max(min, spareMs / sum(weights)));
  return [...weights.map((weight) => Math.round(weight * pauseMs)), TAIL_MS];
}

function weightOf({ text, endsParagraph }: PacedSentence): number {
  if (endsParagraph) return WEIGHT.paragraph;
  return text.endsWith('?') ? WEIGHT.question : WEIGHT.sentence;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
