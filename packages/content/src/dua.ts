import { duaOccasions } from '@fanoos/catalog';
import type { z } from 'zod';
import {
  ARABIC_SCRIPT,
  composedText,
  countingNumber,
  displayText,
  exactText,
  keysOf,
  listOf,
  oneOf,
  orNull,
  trueOrFalse,
} from './fields';
import { readText } from './files';
import { duaFingerprint } from './fingerprint';
import { type ItemFolder, itemFolder } from './item-folder';
import { type Recording, readRecordings } from './recording';
import { editorialKeys } from './standing';
import { lineOfValue, parseYamlRecord } from './yaml-record';

export const DUA_FILE_NAME = 'dua.yaml';

// A du'a's Arabic is refused rather than tidied: normalising would reorder its marks.
const arabic = exactText
  .regex(ARABIC_SCRIPT, 'may hold only Arabic script and plain spaces')
  .regex(/^[^\u0653-\u0655]*$/, 'has a hamzah or maddah split from its letter; paste it again');

const phraseSchema = keysOf({
  arabic,
  // Not `displayText`, which would lose the difference between ‘ (ayn) and ’ (hamzah).
  transliteration: composedText,
  phonemes: composedText,
  count: orNull(countingNumber),
});

const duaSchema = keysOf({
  title: displayText,
  order: countingNumber,
  free: trueOrFalse,
  occasion: oneOf(duaOccasions),
  when: displayText,
  arabic,
  count: orNull(countingNumber),
  source: displayText,
  meaning: displayText,
  phrases: listOf(phraseSchema),
  checksum: orNull(exactText),
  ...editorialKeys,
}).superRefine((dua, context) => {
  const stray = firstStrayPhrase(dua.arabic, dua.phrases);
  if (stray === -1) return;
  const message = 'of the phrases, joined by spaces, stops matching the whole du’a here';
  context.addIssue({ code: 'custom', path: ['phrases', stray, 'arabic'], message });
});

export type Phrase = z.output<typeof phraseSchema>;

export interface DuaSource extends ItemFolder, z.output<typeof duaSchema> {
  recording: Recording | undefined;
  /** Shared by both of its tracks, which are built from the same source. */
  fingerprint: string;
  /** Where a value stands: `lineOf('phrases', 0)`. */
  lineOf(key: keyof z.output<typeof duaSchema>, ...within: number[]): number;
}

export function readDua(folder: string): DuaSource {
  const item = itemFolder(folder, DUA_FILE_NAME);
  const text = readText(item.file);
  const dua = parseYamlRecord(duaSchema, text, item.file);
  const phraseCounts = new Map([['dua', dua.phrases.length]]);
  const recording = readRecordings(folder, phraseCounts, 'phrase').get('dua');
  const fingerprint = duaFingerprint(dua.phrases, recording);
  return { ...item, ...dua, recording, fingerprint, lineOf: (...path) => lineOfValue(text, path) };
}

function firstStrayPhrase(whole: string, phrases: Phrase[]): number {
  let said = '';
  return phrases.findIndex((phrase, index) => {
    said += `${phrase.arabic} `;
    return index === phrases.length - 1 ? said !== `${whole} ` : !whole.startsWith(said);
  });
}
