import { withFirstMentions } from './first-mentions';
import { piecesOf } from './pieces';
import { indexAt } from './timing';

const shown = (segment) =>
  piecesOf(segment).map(({ latin, arabic, closing }) => latin + arabic + closing);

test('Arabic stands beside its term, with the punctuation after it', () => {
  const words = [
    { text: '“Come,' },
    { text: 'Abu Bakr!”', arabic: 'أَبُو بَكْر' },
    { text: 'Nuh’s', arabic: 'نُوح' },
  ];
  expect(shown({ words })).toEqual(['“Come,', 'Abu', 'Bakr', 'أَبُو بَكْر!”', 'Nuh’s', 'نُوح']);
  expect(piecesOf({ words }).map(({ wordIndex }) => wordIndex)).toEqual([0, 1, 1, 1, 2, 2]);
});

test('a sentence without word times still shows its Arabic, and lights no word', () => {
  const segment = { text: 'Nuh smiled.', arabic: 'نُوح' };
  expect(shown(segment)).toEqual(['Nuh', 'smiled.', 'نُوح']);
  expect(piecesOf(segment).every(({ wordIndex }) => wordIndex === null)).toBe(true);
});

test('the mark stays on a sentence through the pause after it', () => {
  const spans = [
    { startMs: 100, endMs: 900 },
    { startMs: 2000, endMs: 3000 },
  ];
  expect([0, 100, 1500, 2000, 9000].map((ms) => indexAt(spans, ms))).toEqual([-1, 0, 0, 1, 1]);
});

test('a term’s Arabic shows at its first mention only', () => {
  const nuh = { text: 'Nuh', arabic: 'نُوح' };
  const chapter = [
    { words: [nuh, { ...nuh, text: 'Nuh.' }] },
    { text: 'Nuh, Musa.', arabic: 'نُوح، مُوسَى' },
  ];
  expect(withFirstMentions(chapter).map(shown)).toEqual([
    ['Nuh', 'نُوح', 'Nuh.'],
    ['Nuh,', 'Musa.', 'مُوسَى'],
  ]);
});
