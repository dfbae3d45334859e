import { parseGlossary } from './glossary';
import { GLOSSARY } from './test/samples';

const entriesOf = (text) => [...parseGlossary(text, 'glossary.tsv').values()];
const withoutLines = (text) => entriesOf(text).map(({ line: _, ...entry }) => entry);

test('each row is an entry', () => {
  expect(entriesOf(GLOSSARY)).toHaveLength(11);
  expect(entriesOf(GLOSSARY)[2]).toEqual({
    english: 'Nuh',
    arabic: 'نُوح',
    phonemes: 'ˈnuːh',
    kind: 'prophet',
    note: '',
    aliases: ['Noah', 'Nooh'],
    line: 4,
  });
});

test('the columns for notes and aliases may be left out', () => {
  const entries = entriesOf(GLOSSARY.replace(/^((?:[^\t\n]*\t){3}[^\t\n]*).*/gm, '$1'));
  expect(entries[2]).toMatchObject({ english: 'Nuh', note: '', aliases: [] });
});

test.each([
  ['curly apostrophes', GLOSSARY.replaceAll("'", '’')],
  ['decomposed letters', GLOSSARY.normalize('NFD')],
  ['blank rows', GLOSSARY.replaceAll('\n', '\n\n\t\t\t\t\n')],
  ['trailing tabs trimmed', GLOSSARY.replaceAll('\t\n', '\n')],
  ['padded cells', GLOSSARY.replaceAll('\t', ' \t ')],
  ['quoted cells', GLOSSARY.replace(/[^\t\n]+/g, '"$&"')],
  ['capitals in the header', GLOSSARY.replace('english', 'English')],
])('a glossary saved with %s reads the same', (_, text) => {
  expect(withoutLines(text)).toEqual(withoutLines(GLOSSARY));
});

test.each([
  [/\t/g, ',', ':1: the first row must name the columns'],
  ['aliases', 'alias', ':1: the column "alias" would not be read'],
  ['aliases', 'note', ':1: the column "note" would not be read'],
  ['Noah, ', 'Noah\t', ':4: "Nooh" is in a column with no name'],
  ['after a', '"after a', ':2: close the quote in "after a prophet'],
  ['ˈnuːh', '', ':4: phonemes is empty'],
  ['نُوح', 'Noah', ':4: arabic must be in Arabic script'],
  ['Anas\t', 'Nuh\t', ':5: "Nuh" is listed twice'],
])('changing %p to %j is named with its line', (from, to, complaint) => {
  expect(() => entriesOf(GLOSSARY.replace(from, to))).toThrow(`glossary.tsv${complaint}`);
});
