import type { Segment, Span } from '@fanoos/catalog';
import type { Sentence } from './sentences';

/** Why these spans don't follow one another inside `bounds`, if they don't. */
export function spanFault(spans: Span[], bounds: Span, name: string): string | undefined {
  let earliest = bounds.startMs;
  for (const [index, { startMs, endMs }] of spans.entries()) {
    if (startMs < earliest || endMs < startMs) return `${name} ${index + 1} is out of order`;
    if (endMs > bounds.endMs) return `${name} ${index + 1} runs past the end`;
    earliest = endMs;
  }
  return undefined;
}

/** Why read-along could not follow this transcript through these sentences, if it could not. */
export function transcriptFault(
  segments: Segment[],
  sentences: Sentence[],
  durationMs: number,
): string | undefined {
  if (segments.length !== sentences.length) {
    return `it has ${segments.length} segments for ${sentences.length} sentences`;
  }
  const faults = segments.map((segment, index) =>
    segmentFault(segment, sentences[index], `segment ${index + 1}`),
  );
  return spanFault(segments, { startMs: 0, endMs: durationMs }, 'segment') ?? faults.find(Boolean);
}

function segmentFault(segment: Segment, sentence: Sentence | undefined, name: string) {
  if (segment.text !== sentence?.text) return `${name} does not read as the script does`;
  const words = segment.words ?? [];
  const shown = [segment, ...words].map(({ arabic }) => arabic).join('\n');
  const hidden = sentence.words.find(({ term }) => term && !shown.includes(term.entry.arabic));
  if (hidden) return `${name} lacks the Arabic for "${hidden.text}"`;
  return spanFault(words, segment, `in ${name}, word`);
}
