import { sha256 } from './files';
import type { Recording } from './recording';
import { type ChapterScript, wordsOf } from './script';

// A fingerprint covers all that a track's audio and timings are built from, and nothing else:
// a new title or summary must not cost a new rendering.

export function chapterFingerprint(
  chapter: ChapterScript,
  layer: string,
  recording: Recording | undefined,
): string {
  const spoken = chapter.paragraphs.map(({ sentences }) => sentences.map(({ text }) => text));
  const terms = wordsOf(chapter).flatMap(({ term }) =>
    term ? [[term.entry.english, term.entry.arabic, term.entry.phonemes]] : [],
  );
  return fingerprint({ layer, spoken, terms }, recording);
}

export function duaFingerprint(
  phrases: { phonemes: string }[],
  recording: Recording | undefined,
): string {
  return fingerprint({ spoken: phrases.map(({ phonemes }) => phonemes) }, recording);
}

function fingerprint(source: object, recording: Recording | undefined): string {
  const labels = recording?.labels.map(({ startMs, endMs }) => [startMs, endMs]);
  return sha256(JSON.stringify({ ...source, audio: recording?.audioHash, labels }));
}
