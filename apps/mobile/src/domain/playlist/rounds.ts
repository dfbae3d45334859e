import type { Saying } from './saying';

/** Lines that are said a number of times on the beads. */
export interface Round {
  first: number;
  last: number;
  count: number;
}

/** Empty unless the whole has a count, or any of its lines. */
export function roundsOf({ count, lines }: Saying): Round[] {
  if (count) return [{ first: 0, last: lines.length - 1, count }];
  return lines.some((line) => line.count)
    ? lines.map((line, at) => ({ first: at, last: at, count: line.count ?? 1 }))
    : [];
}

/** Where the beads stand after so many. A full round gives way to the next, whose words are due. */
export function beadsAt(rounds: Round[], said: number) {
  let left = said;
  for (const [index, round] of rounds.entries()) {
    const isLast = index === rounds.length - 1;
    if (left < round.count || isLast) {
      return { index, round, beads: Math.min(left, round.count), isDone: left >= round.count };
    }
    left -= round.count;
  }
}
