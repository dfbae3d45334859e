import fc from 'fast-check';
import { parseGlossary } from './glossary';
import { sentenceReader } from './sentences';
import { GLOSSARY } from './test/samples';
import { plain, typeset } from './typography';

const readSentences = sentenceReader(parseGlossary(GLOSSARY, 'glossary.tsv'));
const read = (...lines) =>
  readSentences(lines.map((text, i) => ({ text: plain(text), line: i + 1 })));
const wordsIn = (...lines) => read(...lines).flatMap(({ words }) => words);
const termsIn = (text) =>
  wordsIn(text).flatMap(({ term }) =>
    term ? [[term.leading, term.entry.english, term.trailing]] : [],
  );

describe('glossary terms', () => {
  test.each([
    ['the longest match', 'Anas ibn Malik ran.', ['', 'Anas ibn Malik', '']],
    ['a shorter match', 'Anas ibn someone ran.', ['', 'Anas', '']],
    ['a capital', "Du'a is asking.", ['', "du'a", '']],
    ['a capital after an ayn', "'Alayhis-salam means peace.", ['', "'alayhis-salam", '']],
    ['a leading ayn', "He, 'alayhis-salam, slept.", ['', "'alayhis-salam", ',']],
    ['a possessive', "It was Nuh's.", ['', 'Nuh', '’s.']],
    ['a plural', 'The Muslims came.', ['', 'Muslim', 's']],
    ['a plural possessive', "The Muslims' well.", ['', 'Muslim', 's’']],
    ['double quotes', 'Say "radiyallahu \'anhu."', ['“', "radiyallahu 'anhu", '.”']],
    ['single quotes', "Say 'salam' softly.", ['‘', 'salam', '’']],
    ['a compound', 'A non-Muslim guide.', ['non-', 'Muslim', '']],
  ])('are found with %s', (_, text, term) => {
    expect(termsIn(text)).toEqual([term]);
  });

  test('are not found inside English words', () => {
    expect(termsIn('Anastasia saw a salamander eat salami.')).toEqual([]);
  });

  test('are found on both sides of a dash, which is no word of its own', () => {
    expect(wordsIn('Nuh—Anas').map(({ text, term }) => [text, term?.entry.english])).toEqual([
      ['Nuh —', 'Nuh'],
      ['Anas', 'Anas'],
    ]);
  });

  test('stay one word across a line break, on the line where they begin', () => {
    expect(wordsIn('Then Anas ibn', 'Malik ran.').map(({ text, line }) => [text, line])).toEqual([
      ['Then', 1],
      ['Anas ibn Malik', 1],
      ['ran.', 2],
    ]);
  });
});

test('a sentence ends after its closing quote, but runs on into who said it', () => {
  expect(
    read('"Is it night?" she asked. "It\'s late." Sleep well').map(({ text }) => text),
  ).toEqual(['“Is it night?” she asked.', '“It’s late.”', 'Sleep well']);
});

test('sentences join back to the paragraph, wherever its lines break', () => {
  const piece = fc.constantFrom(
    ...`Anas ibn Malik, "Nuh's 'alayhis-salam. radiyallahu 'anhu!" the Moon? 'twas du'as`.split(
      ' ',
    ),
  );
  const lines = fc.array(
    fc.array(piece, { minLength: 1 }).map((words) => words.join(' ')),
    { minLength: 1 },
  );
  const textsOf = (sentences) => sentences.map(({ text }) => text);
  fc.assert(
    fc.property(lines, (paragraph) => {
      const texts = textsOf(read(...paragraph));
      expect(texts.join(' ')).toBe(typeset(paragraph.join(' ')));
      expect(texts).toEqual(textsOf(read(paragraph.join(' '))));
    }),
    { seed: 1 },
  );
});
