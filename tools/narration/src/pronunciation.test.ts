import fc from 'fast-check';
import { pronounce } from './pronunciation';
import { splitIntoWords } from './word-breaks';

/** Answers as eSpeak does. */
const espeak = (answers) => ({ phonemise: async (text) => answers[text] ?? 'nˈʌ' });

test('words are said in context, in Kokoro’s notation, with their punctuation', async () => {
  const voice = espeak({
    'For a little, child?': 'fɚɹə lˈɪɾəl tʃˈaɪld',
    For: 'fɔːɹ',
    a: 'ˈeɪ',
    'little,': 'lˈɪɾəl',
    'child?': 'tʃˈaɪld',
  });
  const words = ['“For', 'a', 'little,', 'child?”'].map((text) => ({ text, line: 1 }));
  expect(await pronounce(words, voice)).toEqual(['fəɹ', 'ə', 'lˈɪTᵊl,', 'ʧˈIld?']);
});

test.each([
  ['Abu Bakr', 'ˌɑbu bˈʌkəɹ', ',”', 'ˌɑbu bˈʌkəɹ,'],
  ['Musa', 'mˈusɑ', '’s', 'mˈusɑz'],
  ['Yusuf', 'jˈusʊf', '’s.', 'jˈusʊfs.'],
  ['Anas', 'ˈænæs', '’s', 'ˈænæsᵻz'],
  ['Muslim', 'mˈʊslɪm', 's’', 'mˈʊslɪmz'],
  ['Makkah', 'mˈækə', '-bound', 'mˈækə bˈWnd'],
])('%s is said as %s, and with %s after it as %s', async (english, phonemes, trailing, said) => {
  const term = { entry: { english, phonemes }, leading: '', trailing };
  const words = [{ text: english + trailing, line: 1, term }];
  expect(await pronounce(words, espeak({ '-bound': 'bˈaʊnd' }))).toEqual([said]);
});

test.each([
  ['ˈɛʤ əvə ɹˈuf', 'ˈɛʤ|ʌv|ˈA|ɹˈuf', 'ˈɛʤ|əv|ə|ɹˈuf'],
  ['ðɛɹwˌʌz ɐ wˈɛl', 'ðˈɛɹ|wʌz|ˈA|wˈɛl', 'ðɛɹ|wˌʌz|ɐ|wˈɛl'],
  ['fɔɹ nˈIn hˈʌndɹɪd jˈɪɹz', 'fɔɹ|nˈIn hˈʌndɹɪd|jˈɪɹz', 'fɔɹ|nˈIn hˈʌndɹɪd|jˈɪɹz'],
])('"%s" is cut where its words end', (sentence, alone, expected) => {
  expect(splitIntoWords(sentence, alone.split('|')).join('|')).toBe(expected);
});

test('cutting never loses, adds or moves a sound', () => {
  const words = fc.array(fc.stringMatching(/^[aiubdkms]{1,6}$/), { minLength: 1 });
  const keepsSounds = fc.property(words, words, (said, alone) => {
    const pieces = splitIntoWords(said.join(' '), alone);
    expect(pieces).toHaveLength(alone.length);
    expect(pieces.join('').replaceAll(' ', '')).toBe(said.join(''));
  });
  fc.assert(keepsSounds, { seed: 1 });
});
