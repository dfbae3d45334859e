import { briefly, sampleStories } from '../test/sample-stories';
import { checkOpeningsAndEndings, checkTitles } from './repeats';

test('a title belongs to one story, whatever its capitals', () => {
  const stories = sampleStories({ a: { title: 'The Ship' }, b: {}, c: { title: 'The ship' } });
  expect(briefly(checkTitles(stories))).toEqual([
    'c:2: a has this title already; give this story one of its own',
  ]);
});

test('a story may repeat its own opening or ending, but not another’s', () => {
  const stories = sampleStories({
    a: { full: ['Night fell. All slept.', 'Night fell. All slept.'] },
    b: { full: ['Night fell. All slept. Day came.', 'Rain fell. All slept.'] },
  });
  expect(briefly(checkOpeningsAndEndings(stories))).toEqual([
    'b:20: a chapter of a opens with this same sentence; write another',
    'b:24: a chapter of a closes with this same sentence; write another',
  ]);
});
