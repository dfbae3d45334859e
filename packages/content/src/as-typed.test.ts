import fc from 'fast-check';
import { ContentError, readLibrary, sentencesOf, typeset } from '.';
import { COLLECTION_FILE, DUA_FILE, STORY_FILE, sampleContent } from './test/sample-content';
import { plain } from './typography';

const SOUNDSCAPE_FILE = 'soundscapes/wind/soundscape.yaml';
const LABEL_FILE = 'duas/rain/recordings/dua.txt';
const MARKS = [
  ...`'"‘’“”#*&!|>%@\`[]{},:-?~\\_/=.—\u00A0\t`,
  ' #',
  ': ',
  '- ',
  '---',
  '&nbsp;',
  '1. ',
];

const strayed = fc
  .array(fc.oneof(fc.constantFrom(...MARKS), fc.constantFrom('ship', ' kulli ', 'ā', ' ')), {
    minLength: 1,
    maxLength: 6,
  })
  .map((pieces) => pieces.join(''))
  .filter((text) => /\p{L}/u.test(text));
const holds = (property) => fc.assert(fc.property(strayed, property), { seed: 17, numRuns: 120 });

const squeezed = (text) => text.replace(/\s+/g, ' ').trim();
const unquoted = (text) => squeezed(text).replace(/^["“]([^"“”]*)["”]$/, '$1');

/** Types other text in place of `sample`, and gives the library or the problems of that line. */
function typist(file, sample) {
  const content = sampleContent().addCollection();
  content.write(LABEL_FILE, '0\t1\tfirst\n2\t3\t').write(LABEL_FILE.replace('txt', 'wav'), '');
  const lines = content.read(file).toString().split('\n');
  const at = lines.findIndex((line) => line.includes(sample));
  function typeLine(line) {
    content.write(file, lines.with(at, line).join('\n'));
    try {
      return { library: readLibrary(content.dir) };
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      for (const problem of error.problems) {
        expect(problem).toMatchObject({ file: `${content.dir}/${file}`, line: at + 1 });
      }
      return { refusal: error.problems[0].message };
    }
  }
  return { typeLine, type: (text) => typeLine(lines[at].replace(sample, () => text)) };
}

const VALUES = {
  title: [STORY_FILE, "Nuh's Ship", ({ stories }) => stories[0].title],
  summary: [STORY_FILE, 'A ship is built on dry land.', ({ stories }) => stories[0].summary],
  value: [STORY_FILE, 'Patience', ({ stories }) => stories[0].value],
  question: [STORY_FILE, "What's worth waiting for?", ({ stories }) => stories[0].question],
  source: [STORY_FILE, "Qur'an 11:37-44", ({ stories }) => stories[0].sources.join('\n')],
  transliteration: [DUA_FILE, 'Allāhumma', ({ duas }) => duas[0].phrases[0].transliteration],
  soundscape: [SOUNDSCAPE_FILE, 'Wind', ({ soundscapes }) => soundscapes[0].name],
  collection: [COLLECTION_FILE, 'At Sea', ({ collections }) => collections[0].title],
};

/** The value as it is published, after typing what the refusal advises if there is one. */
function valueTypist(name) {
  const [file, sample, valueIn] = VALUES[name];
  const { type, typeLine } = typist(file, sample);
  return (text) => {
    const { library, refusal } = type(text);
    if (library) return { published: valueIn(library) };
    const advice = /^this would not be read as typed.*?write: (.*)/.exec(refusal)?.[1] ?? refusal;
    const indent = { source: '  ', transliteration: '    ' }[name] ?? '';
    const retyped = typeLine(indent + advice);
    expect({ advice, refusal: retyped.refusal }).toEqual({ advice });
    return { advice, published: valueIn(retyped.library) };
  };
}

test.each([
  ['question', 'What is your #1 wish?', 'question: "What is your #1 wish?"'],
  ['question', 'What is your\n  #1 wish?', 'question: "What is your #1 wish?"'],
  ['transliteration', "'alā kulli shay'", `transliteration: "'alā kulli shay'"`],
  ['value', '*Patience*', 'value: "*Patience*"'],
  ['value', '&Patience too', 'value: "&Patience too"'],
  ['title', "'Uthman and the Well", `title: "'Uthman and the Well"`],
  ['title', 'Nuh: a ship', 'title: "Nuh: a ship"'],
  ['title', '[Ship]', 'title: "[Ship]"'],
  ['summary', '"Build a ship," he was told.', 'summary: "\\"Build a ship,\\" he was told."'],
  ['source', "Qur'an 11: 37-44", `- "Qur'an 11: 37-44"`],
  ['source', 'Muslim: 899', '- "Muslim: 899"'],
])('the %s %j is refused with the line to type, which gives it whole', (name, text, line) => {
  const { advice, published } = valueTypist(name)(text);
  expect([advice, plain(published)]).toEqual([line, plain(text)]);
});

test.each([
  'A ship\n  is built.',
  '\n  A ship is built.',
  '>-\n  A ship\n\n  is built.',
  '"A ship\n  is built."',
  'A ship is built.\n# a note',
])('a value may be laid out as %j', (text) => {
  expect(valueTypist('summary')(text)).toEqual({ published: 'A ship is built.' });
});

describe('with stray quotes and marks, text is kept whole or refused at its own line', () => {
  test.each(Object.keys(VALUES))('in a %s', (name) => {
    const type = valueTypist(name);
    holds((text) => {
      const { advice, published } = type(text);
      expect([plain(text), !advice && plain(unquoted(text))]).toContain(plain(published));
    });
  });

  const chapterOf = ({ stories }) => stories[0].chapters[0];
  const lastParagraph = (library) => sentencesOf(chapterOf(library)).slice(2);
  test.each([
    [
      'a script',
      STORY_FILE,
      'Can you hear the hammer?',
      (library) =>
        lastParagraph(library)
          .map(({ text }) => text)
          .join(' '),
    ],
    ['a heading', STORY_FILE, 'Planks and Nails', (library) => chapterOf(library).title],
  ])('in %s', (_, file, sample, textIn) => {
    const { type } = typist(file, sample);
    holds((text) => {
      const { library } = type(text);
      if (!library) return;
      expect(textIn(library)).toBe(typeset(text));
      expect(text).not.toMatch(/[*_~`]|&nbsp;/);
    });
  });

  test('in the glossary, where no other row is touched', () => {
    const { type } = typist('glossary.tsv', 'after a prophet');
    const [, ...others] = type('').library.glossary.values();
    holds((text) => {
      fc.pre(!text.includes('\t'));
      const { library } = type(text);
      if (!library) return;
      const [{ note }, ...rest] = library.glossary.values();
      expect([plain(text), plain(unquoted(text))]).toContain(note);
      expect(rest).toEqual(others);
    });
  });

  test.each(['first', '0\t1\tfirst'])('in a label file, in place of %j', (sample) => {
    const { type } = typist(LABEL_FILE, sample);
    holds((text) => {
      const ends = type(text).library?.duas[0].recording.labels.map(({ endMs }) => endMs);
      expect(ends).toEqual(sample === 'first' ? [1000, 3000] : undefined);
    });
  });
});
