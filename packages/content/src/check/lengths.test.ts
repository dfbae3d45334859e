import { briefly, sampleStories } from '../test/sample-stories';
import { checkChapterCount, checkLengths, checkNarratorsPace } from './lengths';

/** A story whose chapters, the micro one last, were spoken in these minutes at this pace. */
function spoken(layer, minutes, wordsAMinute, recording?) {
  const texts = minutes.map((length) => 'Hush. '.repeat(length * wordsAMinute));
  const [story] = sampleStories({ a: { layer, full: texts.slice(0, -1), micro: texts.at(-1) } });
  const chapters = story.chapters.map((each, at) => ({
    ...each,
    recording,
    durationMs: minutes[at] * 60_000,
  }));
  return { ...story, chapters };
}

test.each([
  ['little', 2, []],
  ['little', 4, ['a:7: a little story has 2 full chapters, but this has 4']],
  ['reader', 1, ['a:7: a reader story has 2 to 3 full chapters, but this has 1']],
  ['reader', 3, []],
  ['reader', 7, []],
  ['reader', 8, ['a:7: a long telling has 4 to 7 full chapters, but this has 8']],
])('a %s story of %i chapters gives %j', (layer, count, problems) => {
  const [story] = sampleStories({ a: { layer, full: Array(count).fill('Hush.') } });
  expect(briefly(checkChapterCount(story))).toEqual(problems);
});

test.each([
  ['little', [2, 2, 1], 105],
  ['little', [3, 4, 2], 125],
  ['reader', [3, 3, 1.5], 120],
  ['reader', [4, 4, 5, 2.5], 140],
  ['reader', [3, 4, 4, 4, 2], 130],
  ['reader', [5, 5, 5, 5, 5, 2], 130],
])('a %s story of %j minutes at %i words a minute is within bounds', (...story) => {
  expect(checkLengths(spoken(...story))).toEqual([]);
});

test.each([
  [
    'little',
    [4, 4, 1],
    'a:18: the full version runs to 8.00 minutes, but a little story needs 4 to 7',
  ],
  [
    'little',
    [2, 2, 3],
    'a:26: the micro version runs to 3.00 minutes, but a little story needs 1 to 2',
  ],
  ['reader', [2, 3, 2], '5.00 minutes, but a reader story needs 6 to 13'],
  ['reader', [5, 5, 5, 2], '15.00 minutes, but a reader story needs 6 to 13'],
  ['reader', [3, 3, 3, 3, 2], '12.00 minutes, but a long telling needs 15 to 25'],
])('a %s story of %j minutes is refused', (layer, minutes, problem) => {
  expect(briefly(checkLengths(spoken(layer, minutes, 120)))).toEqual([
    expect.stringContaining(problem),
  ]);
});

test('a reader’s pace is too quick for a little story', () => {
  expect(briefly(checkLengths(spoken('little', [2, 2, 1], 136)))).toEqual([
    'a:18: the full version runs to 136.00 words a minute, but a little story needs 105 to 125',
    'a:26: the micro version runs to 136.00 words a minute, but a little story needs 105 to 125',
  ]);
});

test('a person’s pace is only advised on, as is a length that comes of it', () => {
  const story = spoken('little', [4, 4, 3], 100, { audioFile: 'take.wav' });
  expect(briefly(checkNarratorsPace(story))).toEqual([
    'a:18: the full version runs to 8.00 minutes, but a little story is best at 4 to 7',
    'a:18: the full version runs to 100.00 words a minute, but a little story is best at 105 to 125',
    'a:26: the micro version runs to 100.00 words a minute, but a little story is best at 105 to 125',
  ]);
  expect(briefly(checkLengths(story))).toEqual([
    'a:26: the micro version runs to 3.00 minutes, but a little story needs 1 to 2',
  ]);
});
