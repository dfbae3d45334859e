import { duaOccasions } from '@fanoos/catalog';
import { listFolders, readDua, sha256 } from '..';
import { CONTENT_DIR } from '../test/content-dir';

// The start of each text's SHA-256. Change one only after checking the Arabic against its source.
const CHECKSUMS = {
  'adhhibil-bas': '51e42c2e8fbfe25b43a716c1de1fd345',
  'afani-fi-jasadi': 'cf6811200f6fc91f863e640e038b0688',
  'alhamdulillah-ahyana': 'df8c33faf60369797c7a29e3267b7394',
  'allahu-rabbi': '86f3cbe98c330d8798f36f715a9c32d5',
  'amsayna-wa-amsal-mulk': '6405953b8ca568b987a7c4e74a0ddfca',
  'aslamtu-nafsi': '2b33783701321c3a06ad32a0dc1b024a',
  'atamana-wa-saqana': 'aa914ce5a67772d70ca8d464fd968f80',
  'bika-amsayna': 'd405bde621fc79598c998054fb3efcea',
  'bika-asbahna': '7d1989ae0e6abfb6abd6327b180098a7',
  'bismika-amutu-wa-ahya': 'b77f665e4459f3af0053e62ce1381ac1',
  'bismika-rabbi-wadatu-janbi': '081ddcc6519a8bd52666608b34d4549c',
  'bismillah-la-yadurru': 'efa1754c3176775a10943e2ed24481f5',
  'dhahabaz-zama': '4f43920c78e61f4e9a35c8f7d4dce61e',
  'fi-qalbi-nura': 'c914b7c4fed89b402017059fe573981a',
  ghufranak: 'b9c094071a52749920a3e0624d2f9809',
  'hasan-husayn-protection': 'f2f50dac2e62221739d18f5d7186b758',
  'kalimat-tammat': 'beb67eaf2db7de3e18e7d48c9b9de12c',
  'qini-adhabaka': '5f2468501c2f9d051a6bdef87a91a6c7',
  'raditu-billahi': '3988a755142748271f3ccd849dc9d338',
  'sayyiban-nafian': 'e17f52665c114d9a0f33eebf0b1bd1ab',
  'stirring-at-night': '64b60fba7b31e204d145d2d389f0369b',
  'subhanallahi-wa-bihamdih': '01807d3530700f42c32b3ff195ad5756',
  'tasbih-fatimah': 'ce8eb4a4db70d5735c43737b7ec13dbb',
  wind: '81d4d0665ee5895b851cc19fe95ac676',
};

const duas = listFolders(CONTENT_DIR, 'duas').map(readDua);

test('no du’a’s Arabic has changed by a letter or a mark', () => {
  const checksums = duas.map(({ id, arabic }) => [id, sha256(arabic).slice(0, 32)]);
  expect(Object.fromEntries(checksums)).toEqual(CHECKSUMS);
});

test('twelve are free, and every occasion has a free one', () => {
  const free = duas.filter((dua) => dua.free);
  expect(free).toHaveLength(12);
  expect(new Set(free.map(({ occasion }) => occasion))).toEqual(new Set(duaOccasions));
});

test.each(['title', 'order'])('no two have the same %s', (key) => {
  expect(new Set(duas.map((dua) => dua[key])).size).toBe(duas.length);
});

test.each(duas)(
  '$id has a numbered source, a short title and phrases a child can repeat',
  (dua) => {
    expect(dua.source).toMatch(/ \d+$/);
    expect(dua.title.length).toBeLessThanOrEqual(26);
    expect(dua.phrases.filter(({ arabic }) => arabic.split(' ').length > 4)).toEqual([]);
  },
);
