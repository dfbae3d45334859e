import { briefly, sampleStories } from '../test/sample-stories';
import { checkSharedRuns } from './shared-runs';

const stock = { full: ['The moon rose over the quiet little town.'] };
const besideTwoTales = (c) => briefly(checkSharedRuns(sampleStories({ a: stock, b: stock, c })));

test('the third tale to use a run is named, once for the whole phrase', () => {
  expect(besideTwoTales(stock)).toEqual([
    'c:20: the words "the moon rose over the quiet" are in the tales of a and b too; say it another way',
  ]);
});

test.each([
  ['capitals and punctuation', { full: ['"Look, the Moon rose, over the quiet!"'] }],
  ['a name in its middle', { full: ["The moon rose, Nuh, 'alayhis-salam, over the quiet sea."] }],
  ['the micro chapter', { micro: stock.full[0] }],
])('a run is not hidden by %s', (_, story) => {
  expect(besideTwoTales(story)).toHaveLength(1);
});

test.each([
  ['five words', { full: ['The moon rose over the sea.'] }],
  ['words of two sentences', { full: ['The moon rose. Over the quiet little bay it shone.'] }],
  ['another telling of one of the two', { ...stock, tale: 'a' }],
])('%s may be the same', (_, story) => {
  expect(besideTwoTales(story)).toEqual([]);
});

test('names and honorifics do not count towards the six', () => {
  const story = { full: ["Anas ibn Malik, radiyallahu 'anhu, went to see the Prophet again."] };
  expect(checkSharedRuns(sampleStories({ a: story, b: story, c: story }))).toEqual([]);
});

test('a refrain may come back as often as it likes', () => {
  const refrain = { full: [...stock.full, ...stock.full], micro: stock.full[0] };
  expect(checkSharedRuns(sampleStories({ a: refrain, b: stock }))).toEqual([]);
});
