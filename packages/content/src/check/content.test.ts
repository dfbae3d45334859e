import { checkContent, describeProblem } from '..';
import { CONTENT_DIR } from '../test/content-dir';
import { DUA_FILE, publishableContent, STORY_FILE, sampleContent } from '../test/sample-content';
import { briefly } from '../test/sample-stories';

test('the library in content/ breaks no rule', () => {
  expect(checkContent(CONTENT_DIR).warnings.map(describeProblem)).toEqual([]);
});

test('a file that cannot be read is a problem like any other', () => {
  const { dir } = sampleContent().edit(STORY_FILE, 'little', 'tiny');
  expect(() => checkContent(dir)).toThrow(/^\S+story\.md:7: layer must be one of little, reader$/);
});

test('one run names the faults of scripts, of lengths and of missing media', () => {
  const { dir } = sampleContent().build().edit(STORY_FILE, ' 11:37-44', '').addCollection();
  expect(() => checkContent(dir)).toThrow(
    /:14: give the verse.*:17: the full version runs to 0.10 minutes.*run `npm run art`$/s,
  );
});

test('a shelf with no free story is only a warning', () => {
  const { dir } = publishableContent().build().edit(STORY_FILE, 'true', 'false');
  expect(briefly(checkContent(dir).warnings)).toContainEqual(
    expect.stringContaining('ship:8: no little story in prophets is free'),
  );
});

test.each([STORY_FILE, DUA_FILE])('%s can name no narrator for a synthetic voice', (file) => {
  const { dir } = publishableContent().build().edit(file, 'order:', 'narrator: Amina\norder:');
  expect(() => checkContent(dir)).toThrow(/:[23]: recordings\/ holds no reading by Amina/);
});

test('a story and a du’a can’t share an id', () => {
  const { dir } = publishableContent().addFullStory('rain').build();
  expect(() => checkContent(dir)).toThrow('rain: a story and a du’a have this name');
});
