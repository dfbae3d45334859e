import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { readBuiltLibrary } from '..';
import { sampleContent } from '../test/sample-content';
import { checkMediaSize } from './media-size';

const check = ({ dir }) => checkMediaSize(readBuiltLibrary(dir), dir);

test('all that lies in a media folder counts towards 200 MB', () => {
  const stray = 'collections/sea/media/stray.wav';
  const content = sampleContent().addCollection().build().write(stray, '');
  truncateSync(join(content.dir, stray), 199e6);
  expect(check(content)).toEqual([]);
  truncateSync(join(content.dir, stray), 201e6);
  expect(check(content)).toEqual([
    { file: content.dir, message: 'all media comes to 201.0 MB; keep it under 200' },
  ]);
});

test('narration that is too heavy for its length is refused', () => {
  expect(check(sampleContent().build(30_000))).toMatchObject([
    { message: expect.stringMatching(/^narration takes 38\.\d MB an hour; keep it to 20$/) },
  ]);
});
