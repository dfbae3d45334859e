import type { Dua, Recitation, Span } from '@fanoos/catalog';
import type { Library } from '@/domain/catalog/library';
import { durationMsOf, type Line, sourceOf, type Voice, type Voiced } from '@/domain/catalog/voice';
import type { Source } from '@/domain/media/media';
import { dotted } from '@/lib/wording';

export interface Sound {
  source: Source;
  durationMs: number;
  /** Of the lines, as far as they are known. */
  spans: Span[];
  speaker?: string;
}

/** A du'a or a passage of the Qur'an, as a child learns it. */
export interface Saying<Heard = Sound | undefined> {
  id: string;
  kind: 'Du’a' | 'Qur’an';
  title: string;
  picturePath: string;
  isFree: boolean;
  /** How often the whole is said. */
  count: number | null;
  lines: Line[];
  meaning: string;
  /** When it is said, and where it is from. */
  origin: string;
  /** A passage has none until the family records it. */
  sound: Heard;
}

type Phrase = { arabic: string; transliteration: string; count?: number | null };

export const linesOf = (phrases: Phrase[]): Line[] =>
  phrases.map(({ arabic, transliteration: text, count = null }) => ({ text, arabic, count }));

const soundOf = ({ file, durationMs, spans, speaker }: Voice): Sound => ({
  source: { device: file },
  durationMs,
  spans,
  speaker,
});

export const duaSaying = (dua: Voiced<Dua>): Saying<Sound> => ({
  ...dua,
  kind: 'Du’a',
  origin: dotted(dua.when, dua.source),
  lines: dua.familyVoice?.lines ?? linesOf(dua.phrases),
  sound: dua.familyVoice
    ? soundOf(dua.familyVoice)
    : { source: sourceOf(dua), durationMs: durationMsOf(dua), spans: dua.phrases },
});

export const recitationSaying = ({
  familyVoice: voice,
  ...passage
}: Voiced<Recitation>): Saying => ({
  ...passage,
  kind: 'Qur’an',
  isFree: true,
  origin: dotted(passage.reference, passage.source),
  lines: voice?.lines ?? linesOf(passage.lines),
  sound: voice && soundOf(voice),
});

export function findSaying({ duas, recitations }: Library, id: string): Saying | undefined {
  const dua = duas.find((known) => known.id === id);
  const passage = recitations.find((known) => known.id === id);
  return dua ? duaSaying(dua) : passage && recitationSaying(passage);
}

export const hasSound = (saying: Saying): saying is Saying<Sound> => saying.sound !== undefined;
