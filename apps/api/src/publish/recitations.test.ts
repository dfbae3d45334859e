import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { recitationSchema } from '@fanoos/catalog';
import { readLibrary, readMedia, sha256 } from '@fanoos/content';
import { toRecitations } from './recitations';

const contentDir = join(__dirname, '../../../../content');
const problems = [];
const sources = {
  ...readLibrary(contentDir),
  stories: [],
  duas: [],
  soundscapes: [],
  collections: [],
};
const passages = toRecitations(readMedia(sources, problems), (folder) => `${folder}/picture.webp`);

test('the Arabic is published byte for byte as Tanzil has it', () => {
  const digestOf = ({ lines }) => sha256(lines.map(({ arabic }) => arabic).join(' ')).slice(0, 16);
  // Of Tanzil's own text, with the basmalah before a surah, joined by spaces.
  expect(Object.fromEntries(passages.map((it) => [it.id, digestOf(it)]))).toEqual({
    'al-ikhlas': '9441c641ed0cb828',
    'al-falaq': 'c0d79e1ec9d555ad',
    'an-nas': '5427946cf3fa0340',
    'ayat-al-kursi': 'c072020c49cb3ad8',
    'prayer-of-yunus': '3ed17f644f2aa035',
  });
});

test('each has a picture, a line for every ayah or stop, and Tanzil’s notice', () => {
  expect(problems).toEqual([]);
  expect(passages.map(({ ayat, lines }) => `${ayat} ${lines.length}`)).toEqual([
    '4 5',
    '5 6',
    '6 7',
    'null 9',
    'null 1',
  ]);
  const notice = readFileSync(join(contentDir, 'recitations/NOTICE.txt'), 'utf8').trim();
  expect(notice).toContain('Tanzil Project');
  for (const passage of passages) expect(recitationSchema.parse(passage).notice).toBe(notice);
});
