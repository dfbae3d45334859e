import type { Segment } from '@fanoos/catalog';

const TERM_SEPARATOR = '، ';

/** Keeps a term's Arabic only where the chapter first has it. Repeated, it trips an early reader. */
export function withFirstMentions(segments: Segment[]): Segment[] {
  const seen = new Set<string>();
  const isFirst = (term: string) => !seen.has(term) && Boolean(seen.add(term));
  return segments.map((segment) => {
    if (!segment.words) {
      const terms = segment.arabic?.split(TERM_SEPARATOR).filter(isFirst);
      return { ...segment, arabic: terms?.join(TERM_SEPARATOR) || null };
    }
    const words = segment.words.map(({ arabic, ...word }) =>
      arabic && isFirst(arabic) ? { ...word, arabic } : word,
    );
    return { ...segment, words };
  });
}
