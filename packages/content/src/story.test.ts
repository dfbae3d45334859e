import { readLibrary, sentencesOf } from '.';
import { STORY_FILE, sampleContent } from './test/sample-content';
import { STORY } from './test/samples';

const storyOf = (content) => readLibrary(content.dir).stories[0];
const withoutLines = (story) => JSON.stringify(story, (key, value) => (key === 'line' ? 0 : value));

test('a story reads as its details and chapters, with typographic quotes', () => {
  const story = storyOf(sampleContent());
  expect(story).toMatchObject({
    id: 'ship',
    title: 'Nuh’s Ship',
    figure: { english: 'Nuh', arabic: 'نُوح' },
    honorific: { english: "'alayhis-salam" },
    question: 'What’s worth waiting for?',
    sources: ['Qur’an 11:37-44'],
    dua: 'rain',
    chapters: [
      { id: 'ship-full-1', track: 'full-1', kind: 'full', order: 1, title: 'Planks and Nails' },
      { id: 'ship-full-2', track: 'full-2', kind: 'full', order: 2, title: 'The Rain' },
      { id: 'ship-micro', track: 'micro', kind: 'micro', order: 1, title: 'At Rest' },
    ],
  });
  expect(story.chapters[0].paragraphs.map(({ line }) => line)).toEqual([19, 22]);
  expect(sentencesOf(story.chapters[0]).map(({ text }) => text)).toEqual([
    'Nuh, ‘alayhis-salam, built a ship.',
    'It was wider than a café.',
    'Can you hear the hammer?',
  ]);
});

test.each([
  ['CRLF', STORY.replaceAll('\n', '\r\n')],
  ['a BOM', `\uFEFF${STORY}`],
  ['curly quotes', STORY.replace(/"(.*)"/g, '“$1”').replaceAll("'", '’')],
  ['decomposed accents', STORY.normalize('NFD')],
  ['extra blank lines', `\n${STORY.replaceAll('\n\n', '\n\n \n\n')}\n\n`],
  ['trailing spaces', STORY.replaceAll('\n', '  \n')],
  ['doubled and no-break spaces', STORY.replaceAll('. ', '.\u00A0 ')],
  ['an unquoted honorific', STORY.replace(`"'alayhis-salam"`, "'alayhis-salam")],
  ['loosely typed values', STORY.replace('little', 'Little').replace('true', 'Yes')],
  ['a quoted number after a no-break space', STORY.replace('order: 1', 'order:\u00A0"1"')],
  ['invisible characters', STORY.replace('hammer', 'ham\u00ADmer\u200B\0')],
  ['loosely typed headings', STORY.replace('## Micro: ', '##micro:')],
])('a script saved with %s gives the same story and fingerprints', (_, text) => {
  const content = sampleContent();
  const clean = withoutLines(storyOf(content));
  expect(text).not.toBe(STORY);
  expect(withoutLines(storyOf(content.write(STORY_FILE, text)))).toBe(clean);
});

test.each([
  ['---\ntitle', 'title', ':1: a story begins with its title'],
  ['order: 1', '  order: 1', ':3: keys must line up'],
  ['on dry land', '\non dry land', ':10: this line must read "key: value"'],
  ['37-44', '37-44\n    - Muslim 1', ':15: keys must line up, and so must the items'],
  ['dua: rain', 'order: 2', ':12: this key is given twice'],
  ['dua: rain', 'draft: soon', ':12: draft must be true or false'],
  ['value: Patience\n', '', ':2: value is missing'],
  ['order: 1', 'order:1', ':3: this line must read "key: value"'],
  ['order: 1', 'order: first', ':3: order must be a whole number'],
  ['figure: Nuh', 'figure: Noah', ':4: figure "Noah" is not in the glossary'],
  ['layer: little', 'layer: tiny', ':7: layer must be one of little, reader'],
  ['free: true', 'free: maybe', ':8: free must be true or false'],
  ['value:', 'valeu:', ':10: valeu is not a known key'],
  ['dua: rain', 'dua: snow', ':12: dua "snow" is not the name of a folder in duas'],
  ['dua: rain', 'tale: ark', ':12: tale "ark" is not the name of a folder in stories'],
  ['dua: rain', 'added: 21/03/2026', ':12: added must be a date, written like 2026-03-21'],
  ['dua: rain', 'added: 2026-02-30', ':12: added must be a date'],
  ['## Planks and Nails\n', '\n', ':19: this text needs a "## Title" above it'],
  ['the hammer', 'the *hammer*', ':22: scripts are plain paragraphs'],
  ['the hammer', 'the ~~small~~ hammer', ':22: scripts are plain paragraphs'],
  ['the hammer', 'the&nbsp;hammer', ':22: scripts are plain paragraphs'],
  ['Can you', '1. Can you', ':22: scripts are plain paragraphs'],
  ['Can you', '2) Can you', ':22: scripts are plain paragraphs'],
  ['Can you', '• Can you', ':22: the voice can’t say "•"'],
  ['the hammer', 'saw & hammer', ':22: the voice can’t say "&"'],
  ['the hammer', 'the 🔨', ':22: the voice can’t say "🔨"'],
  ['The Rain', 'The *Rain*', ':24: a chapter’s title is plain text; take out the "*"'],
  ['the hammer', 'نوح', ':22: write Arabic words in English letters'],
  ['## The Rain', '### The Rain', ':24: a chapter heading is written "## Title"'],
  ['## The Rain', '##', ':24: this chapter has no title'],
  [/"Look.*/, '', ':24: this chapter has no text'],
  ['## The Rain', '## Micro: Rain', ':28: a story has only one micro chapter'],
  ['Micro: ', '', ':30: the story needs a chapter headed "## Micro: Title"'],
])('changing %j to %j is named with its file and line', (from, to, complaint) => {
  const content = sampleContent().edit(STORY_FILE, from, to);
  expect(() => storyOf(content)).toThrow(`story.md${complaint}`);
});

test('a title that looks like a number stays text, and a blank du’a is none', () => {
  const content = sampleContent()
    .edit(STORY_FILE, "Nuh's Ship", '1001')
    .edit(STORY_FILE, 'dua: rain', 'dua:');
  expect(storyOf(content)).toMatchObject({ title: '1001', dua: null });
});

test('a script in another encoding is refused, not garbled', () => {
  const content = sampleContent().write(STORY_FILE, Buffer.from(STORY, 'latin1'));
  expect(() => storyOf(content)).toThrow('story.md: this is not UTF-8 text');
});

test.each([
  ['a word', STORY_FILE, 'Down came', 'Down fell', ['full-2']],
  ['a pause', STORY_FILE, 'rest. All', 'rest.\n\nAll', ['micro']],
  ['the layer', STORY_FILE, 'little', 'reader', ['full-1', 'full-2', 'micro']],
  ['the sound of a term it uses', 'glossary.tsv', 'ˈnuːh', 'ˈnuːħ', ['full-1']],
  ['the Arabic of a term it uses', 'glossary.tsv', 'نُوح', 'نوح', ['full-1']],
  ['a term it does not use', 'glossary.tsv', 'ˈmʊslɪm', 'ˈmuslim', []],
  ['a glossary note', 'glossary.tsv', 'after a prophet', 'peace', []],
  ['a chapter title', STORY_FILE, 'The Rain', 'Rain', []],
  ['where a line breaks', STORY_FILE, 'wider\nthan', 'wider than', []],
])('changing %s changes only the fingerprints it should', (_, file, from, to, tracks) => {
  const content = sampleContent();
  const before = storyOf(content).chapters.map(({ fingerprint }) => fingerprint);
  const after = storyOf(content.edit(file, from, to)).chapters;
  const changed = after.filter(({ fingerprint }) => !before.includes(fingerprint));
  expect(changed.map(({ track }) => track)).toEqual(tracks);
});
