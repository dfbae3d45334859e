import type { Term, Word } from '@fanoos/content';
import type { Voice } from './voice';
import { splitIntoWords } from './word-breaks';

/** From eSpeak's American IPA to the notation that Kokoro's English voices were trained on. */
const NOTATION: [RegExp, string][] = [
  [/ʔˌ?n\u0329/g, 'tᵊn'],
  [/(\S)\u0329/g, 'ᵊ$1'],
  [/aɪ/g, 'I'],
  [/aʊ/g, 'W'],
  [/eɪ?/g, 'A'],
  [/oʊ/g, 'O'],
  [/ɔɪ/g, 'Y'],
  [/dʒ/g, 'ʤ'],
  [/tʃ/g, 'ʧ'],
  [/(?<=[bdfɡkmnpstvzɾʃʤ])əl(?![ˈˌ])/g, 'ᵊl'],
  [/ɚɹ?/g, 'əɹ'],
  [/ɜːɹ?/g, 'ɜɹ'],
  [/ɪə/g, 'iə'],
  [/o/g, 'ɔ'],
  [/r/g, 'ɹ'],
  [/[xç]/g, 'k'],
  [/ɬ/g, 'l'],
  [/ɾ/g, 'T'],
  [/ɐ(?!n?(?: |$))/g, 'ə'],
  [/ː|ʲ|\u0303/g, ''],
  [/(?<=(?:^| )ˈɛ(?:n|vɹ))ɪ|(?<=ð)ɪ(?= )/g, 'i'],
];

/** English words that eSpeak gets wrong. */
const CORRECTIONS = new Map([
  ['drowsiest', 'dɹˈWziᵻst'],
  ['husband', 'hˈʌzbᵊnd'],
  ['merciful', 'mˈɜɹsəfᵊl'],
  ['paths', 'pˈæðz'],
  ['shone', 'ʃˈOn'],
]);

const PAUSE_MARK = /[,.;:!?—…](?=[^\p{L}\p{N}]*$)/u;
const TERM_ENDING = /^’?s(?!\p{L})/u;

type Phonemiser = Pick<Voice, 'phonemise'>;

/** One string of phonemes a word, ending in the punctuation that shapes how it is said. */
export async function pronounce(words: Word[], voice: Phonemiser): Promise<string[]> {
  const texts = words.map(({ text }) => text);
  // The whole sentence is read, because "a", "the" and "to" depend on their neighbours.
  const sentence = await english(texts.join(' '), voice);
  const alone = await Promise.all(texts.map((text) => english(text, voice)));
  const inContext = splitIntoWords(sentence, alone);

  return Promise.all(
    words.map(async ({ text, term }, index) => {
      const corrected = CORRECTIONS.get(text.toLowerCase().replace(/\P{L}/gu, ''));
      const sounds = term
        ? await termPhonemes(term, voice)
        : corrected || inContext[index] || alone[index];
      return `${sounds}${PAUSE_MARK.exec(text)?.[0] ?? ''}`;
    }),
  );
}

async function english(text: string, voice: Phonemiser): Promise<string> {
  if (!/[\p{L}\p{N}]/u.test(text)) return '';
  const ipa = await voice.phonemise(text.replace(/’/g, "'").replace(/[‘“”()]/g, ''));
  return NOTATION.reduce((result, [from, to]) => result.replace(from, to), ipa).trim();
}

/** The glossary's phonemes, with any English joined to the term: "Nuh’s", "Makkah-bound". */
async function termPhonemes({ entry, leading, trailing }: Term, voice: Phonemiser) {
  const ending = TERM_ENDING.test(trailing) ? soundOfS(entry.phonemes) : '';
  const before = await english(leading, voice);
  const after = await english(trailing.replace(TERM_ENDING, ''), voice);
  return `${before} ${entry.phonemes}${ending} ${after}`.trim();
}

function soundOfS(stem: string): string {
  if (/[szʃʒʧʤ]$/.test(stem)) return 'ᵻz';
  return /[ptkfθh]$/.test(stem) ? 's' : 'z';
}
