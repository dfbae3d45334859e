import { sampleStories } from '../test/sample-stories';
import { checkHonorifics } from './honorifics';

const faultyLines = (story) =>
  sampleStories({ story })
    .flatMap(checkHonorifics)
    .map(({ line }) => line);

test('the honorific is needed again in each chapter, at the first mention only', () => {
  const full = ["Nuh, 'alayhis-salam, called. Nuh built.", 'It rained.\n\nNuh sailed.'];
  expect(faultyLines({ full })).toEqual([26]);
});

test.each([
  ['Anas ibn Malik', 'Anas ran.', [20]],
  ['Anas', 'Anas ibn Malik ran.', [20]],
  ['Anas', 'Hasan ran.', []],
  ['Hasan and Husayn', "Hasan and Husayn, radiyallahu 'anhu, came. Husayn sat.", []],
  ['Hasan and Husayn', 'Hasan and Husayn came.', [20]],
  ['Hasan and Husayn', "Hasan, radiyallahu 'anhu, came.\nHusayn came too.", [21]],
])('in a story of %s, %j is faulted at lines %j', (figure, text, lines) => {
  expect(faultyLines({ figure, full: [text] })).toEqual(lines);
});

test('a figure who has no honorific needs none', () => {
  expect(faultyLines({ honorific: '', full: ['Nuh built.'] })).toEqual([]);
});
