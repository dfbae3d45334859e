import { ageLayers, categories } from '@fanoos/catalog';
import { readLibrary, sentencesOf, wordsOf } from '..';
import { CONTENT_DIR } from '../test/content-dir';

const { stories } = readLibrary(CONTENT_DIR);
const shelves = categories.flatMap((category) => ageLayers.map((layer) => [category, layer]));

test.each(shelves)('%s has at least four %s stories, one of them free', (category, layer) => {
  const shelf = stories.filter((story) => story.category === category && story.layer === layer);
  expect(shelf.length).toBeGreaterThanOrEqual(4);
  expect(shelf.filter(({ free }) => free).map(({ id }) => id)).toHaveLength(1);
});

test.each([
  ['open', 0],
  ['close', -1],
])('no two stories %s with the same sentence', (_, at) => {
  const sentences = stories.flatMap(({ chapters }) => [
    ...new Set(chapters.map((chapter) => sentencesOf(chapter).at(at).text)),
  ]);
  expect(sentences.filter((text, index) => sentences.indexOf(text) !== index)).toEqual([]);
});

describe.each(stories)('$id', ({ figure, sources, chapters }) => {
  test('gives the verse or hadith number of each source', () => {
    expect(sources.filter((source) => !/\d/.test(source))).toEqual([]);
  });

  test('gives the honorific at its figure’s first mention in each chapter', () => {
    const lacking = chapters.flatMap((chapter) => {
      const words = wordsOf(chapter);
      const first = words.findIndex(({ term }) => term && isSameName(term.entry, figure));
      const isHonoured = first === -1 || words[first + 1]?.term?.entry.kind === 'honorific';
      return isHonoured ? [] : `line ${words[first].line}`;
    });
    expect(lacking).toEqual([]);
  });
});

/** Anas and Anas ibn Malik are one person. */
function isSameName(one, other) {
  const [shorter, longer] = [`${one.english} `, `${other.english} `].sort();
  return longer.startsWith(shorter);
}
