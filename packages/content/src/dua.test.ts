import { readLibrary } from '.';
import { DUA_FILE, sampleContent } from './test/sample-content';
import { DUA, DUA_ARABIC } from './test/samples';

const duaOf = (content) => readLibrary(content.dir).duas[0];

test('the Arabic keeps the order of its marks, and the transliteration its ayn', () => {
  const dua = duaOf(sampleContent());
  expect(DUA_ARABIC.normalize('NFC')).not.toBe(DUA_ARABIC);
  expect(dua.arabic).toBe(DUA_ARABIC);
  expect(dua.phrases[1]).toMatchObject({ transliteration: 'ṣayyiban nāfi‘ā', count: null });
});

test('CRLF, a BOM, blank lines and decomposed accents change nothing', () => {
  const content = sampleContent();
  const clean = duaOf(content);
  const decomposed = DUA.replace(/transliteration.*/g, (row) => row.normalize('NFD'));
  content.write(DUA_FILE, `\uFEFF${decomposed.replaceAll('\n', '\r\n\r\n')}`);
  expect(duaOf(content)).toEqual({ ...clean, lineOf: expect.any(Function) });
});

test('the fingerprint follows the phonemes, not the meaning', () => {
  const content = sampleContent();
  const { fingerprint } = duaOf(content);
  expect(duaOf(content.edit(DUA_FILE, 'helpful', 'good')).fingerprint).toBe(fingerprint);
  expect(duaOf(content.edit(DUA_FILE, 'jjiban', 'jiban')).fingerprint).not.toBe(fingerprint);
});

test.each([
  ['an unknown occasion', 'weather', 'storm', ':4: occasion must be one of'],
  ['English in the Arabic', /^arabic: /m, 'arabic: x', ':6: arabic may hold only Arabic script'],
  ['a split hamzah', /^arabic: ا/m, 'arabic: ا\u0654', ':6: arabic has a hamzah or maddah split'],
  ['a phrase with another letter', '- arabic: ا', '- arabic: و', ':10: arabic of the phrases'],
  ['a missing last word', / \S+(?=\n.*ṣayyiban)/, '', ':13: arabic of the phrases'],
  ['a phrase without phonemes', /.*jjiban.*/, '', ':13: phonemes is missing'],
])('%s is named with its file and line', (_, from, to, complaint) => {
  const content = sampleContent().edit(DUA_FILE, from, to);
  expect(() => duaOf(content)).toThrow(`dua.yaml${complaint}`);
});
