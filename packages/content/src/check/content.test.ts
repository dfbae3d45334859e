import { ContentError, checkContent } from '..';
import { CONTENT_DIR } from '../test/content-dir';
import { STORY_FILE, sampleContent } from '../test/sample-content';
import { briefly } from '../test/sample-stories';

test('the library in content/ breaks no rule', () => {
  expect(new ContentError(...checkContent(CONTENT_DIR)).message).toBe('');
});

test('a file that cannot be read is a problem like any other', () => {
  const { dir } = sampleContent().edit(STORY_FILE, 'little', 'tiny');
  expect(briefly(checkContent(dir))).toEqual(['ship:7: layer must be one of little, reader']);
});

test('one run names the faults of scripts, of missing media and of lengths', () => {
  const { dir } = sampleContent().build().edit(STORY_FILE, 'true', 'false').addCollection();
  expect(briefly(checkContent(dir))).toEqual(
    expect.arrayContaining([
      expect.stringContaining('ship:8: no little story in prophets is free'),
      expect.stringContaining('this file has not been built; run `npm run art`'),
      expect.stringContaining('ship:17: the full version runs to 0.10 minutes'),
    ]),
  );
});
