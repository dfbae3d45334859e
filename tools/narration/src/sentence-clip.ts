import type { Span } from '@fanoos/catalog';
import { arrange, excerpt } from './samples';
import type { Speech } from './voice';
import { findVoice } from './voiced';

/** Added to each pause that the voice makes at a comma. */
const BREATH_MS = 160;
const SHORTEST_WORD_MS = 20;
/** How far from the model's own time for a word the sound of it may begin. */
const SLACK_MS = 120;
const ENDS_CLAUSE = /\p{P}$/u;

/** Trims a spoken sentence to its sound, lengthens its commas and times its words. */
export function sentenceClip({ samples, symbolStartsMs }: Speech, wordPhonemes: string[]) {
  const { extent, gaps } = findVoice(samples, earliestStartMs(symbolStartsMs, wordPhonemes));
  const clauses: { samples: Float32Array; pauseMs: number }[] = [];
  const words: Span[] = [];

  let clauseStartMs = extent.startMs;
  let startMs = extent.startMs;
  let nextSymbol = 0;
  for (const [index, phonemes] of wordPhonemes.entries()) {
    nextSymbol += [...phonemes].length + 1;
    const wordsLeft = wordPhonemes.length - 1 - index;
    const earliestMs = startMs + SHORTEST_WORD_MS;
    const latestMs = extent.endMs - wordsLeft * SHORTEST_WORD_MS;
    const nextMs = Math.min(latestMs, Math.max(earliestMs, symbolStartsMs[nextSymbol] ?? latestMs));
    const leadsToNextWord = (gap: Span) =>
      gap.startMs >= earliestMs && gap.endMs <= latestMs && Math.abs(gap.endMs - nextMs) < SLACK_MS;
    const pause = wordsLeft && ENDS_CLAUSE.test(phonemes) ? gaps.find(leadsToNextWord) : undefined;

    const shiftMs = clauses.length * BREATH_MS - extent.startMs;
    words.push({ startMs: startMs + shiftMs, endMs: (pause?.startMs ?? nextMs) + shiftMs });
    startMs = pause?.endMs ?? nextMs;
    if (!pause) continue;
    clauses.push({
      samples: excerpt(samples, { startMs: clauseStartMs, endMs: pause.startMs }),
      pauseMs: pause.endMs - pause.startMs + BREATH_MS,
    });
    clauseStartMs = pause.endMs;
  }

  const rest = excerpt(samples, { startMs: clauseStartMs, endMs: extent.endMs });
  return { samples: arrange([...clauses, { samples: rest, pauseMs: 0 }]).samples, words };
}

/** Slowed down, the voice may hiss or murmur before it begins, so the first sound has a limit. */
function earliestStartMs([, secondSymbolMs = 0]: number[], [firstWord = '']: string[]): number {
  const isStressMark = /^[ˈˌ]/.test(firstWord);
  const isStop = /^[bdɡptkð]/.test(firstWord);
  const longestMs = isStressMark ? 35 : isStop ? 80 : 140;
  return Math.max(0, secondSymbolMs - longestMs);
}
