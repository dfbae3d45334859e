import { readLibrary } from '..';
import { DUA_FILE, sampleContent } from '../test/sample-content';
import { briefly } from '../test/sample-stories';
import { checkDua, checkFreeDuas } from './duas';

const duasOf = (content) => readLibrary(content.dir).duas;
const problemsOf = (content) => briefly(duasOf(content).flatMap(checkDua));

test.each([
  ['one mark changed', /بًا/g, 'بَا', 'has changed since it was checked'],
  ['no checksum', /checksum.*/, 'checksum:', 'has not been checked yet'],
])('Arabic with %s is refused until the editor has checked it', (_, from, to, state) => {
  const content = sampleContent().edit(DUA_FILE, from, to);
  const [problem] = problemsOf(content);
  expect(problem).toContain(`rain:6: this Arabic ${state}`);
  content.edit(DUA_FILE, /checksum.*/, problem.split('write: ')[1]);
  expect(problemsOf(content)).toEqual([]);
});

test.each([
  [' 1032', '', 'rain:7: end the source with its hadith number'],
  ['When it rains', 'When it rains all night long', 'rain:1: shorten this title to 26 characters'],
  [/نَافِعًا/g, '$& $& $& $&', 'rain:13: a child repeats 4 words at most; split this phrase'],
])('changing %p to %j breaks a rule', (from, to, problem) => {
  expect(problemsOf(sampleContent().edit(DUA_FILE, from, to))).toContain(problem);
});

test('a routine needs a du’a for sleep that is free', () => {
  const content = sampleContent();
  const count = () => checkFreeDuas(duasOf(content), content.dir).length;
  expect(count()).toBe(1);
  content.edit(DUA_FILE, 'weather', 'sleep');
  expect(count()).toBe(0);
  content.edit(DUA_FILE, 'true', 'false');
  expect(count()).toBe(1);
});
