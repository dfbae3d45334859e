import { howAllIsMade, howStoriesAreMade, narratorOf } from './credits';

const person = { voice: 'human', narrator: 'Safiyyah', reviewer: 'Dr Idris' };

test.each([
  [[], 'read by a synthetic voice, and not yet reviewed by a scholar'],
  [[{}, {}], 'read by a synthetic voice, and not yet reviewed by a scholar'],
  [[person, {}], 'read by people or by a synthetic voice, and not all reviewed by a scholar yet'],
  [[{ ...person, voice: 'mixed' }], 'or by a synthetic voice, and reviewed by a scholar'],
  [[person, { voice: 'human' }], 'read by people, and not all reviewed'],
  [[person], 'read by people, and reviewed by a scholar'],
])('the notice follows %j', (stories, words) => {
  expect(howStoriesAreMade(stories)).toContain(words);
});

test('the advice about an accent goes only when people read every du’a', () => {
  expect(howAllIsMade({ stories: [person], duas: [person, {}] }).join()).toContain('accent');
  expect(howAllIsMade({ stories: [person], duas: [person] }).join()).not.toMatch(/synthetic|not /);
});

test('a narrator is named, if they wish it', () => {
  expect([{}, person, { voice: 'human' }, { ...person, voice: 'mixed' }].map(narratorOf)).toEqual([
    'A synthetic voice',
    'Safiyyah',
    'A person',
    'Safiyyah, and in parts a synthetic voice',
  ]);
});
