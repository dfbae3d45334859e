import { briefly, sampleStories } from '../test/sample-stories';
import { checkDuaLinks, checkFreeStories, checkSources } from './front-matter';

const alike = (ids, story) => Object.fromEntries([...ids].map((id) => [id, story]));

test('a source needs its number', () => {
  const [story] = sampleStories({ ship: { sources: ["Qur'an 11:37", 'Sahih Muslim'] } });
  expect(briefly(checkSources(story))).toEqual([
    'ship:15: give the verse or hadith number of "Sahih Muslim"',
  ]);
});

test('a du’a serves five stories at most, and any number may have none', () => {
  const stories = sampleStories({ ...alike('abcdef', { dua: 'rain' }), ...alike('ghijkl', {}) });
  expect(briefly(checkDuaLinks(stories))).toEqual([
    'f:14: "rain" already serves 5 stories (a, b, c, d, e); link another du’a, or none',
  ]);
});

test('each category and layer that has stories has a free one, or several', () => {
  const stories = sampleStories({
    ...alike('ab', { free: true }),
    c: { free: false },
    ...alike('de', { free: false, layer: 'reader' }),
    f: { free: false, category: 'women' },
  });
  expect(briefly(checkFreeStories(stories))).toEqual([
    'd:8: no reader story in prophets is free; make this one free, or another',
    'f:8: no little story in women is free; make this one free, or another',
  ]);
});
