import { chapterToContinue, resumePosition } from './place';

const chapters = ['one', 'two'].map((id) => ({ id, durationSec: 100 }));
const at = (seconds, updatedAt, isComplete = false) => ({
  positionMs: seconds * 1000,
  updatedAt,
  finishedOn: isComplete ? ['2027-01-06'] : [],
});

test.each([
  ['nothing begun', {}, undefined],
  ['half-way through', { one: at(50, 1) }, 'one'],
  ['a chapter heard to its end', { one: at(0, 1, true) }, 'two'],
  ['a timer that ended in the closing seconds', { one: at(97, 1, true) }, 'two'],
  ['a story left in its closing seconds', { two: at(97, 1, true) }, undefined],
  ['the whole story heard', { one: at(0, 1, true), two: at(0, 2, true) }, undefined],
  ['a replay under way', { one: at(30, 3, true), two: at(0, 2, true) }, 'one'],
])('with %s', (_, places, expected) => {
  expect(chapterToContinue(chapters, places)?.id).toBe(expected);
});

test('a place past the end of a shorter new recording starts again', () => {
  expect(resumePosition(chapters[0], at(140, 1))).toBe(0);
});
