import fc from 'fast-check';
import { buildLibrary } from '@/domain/catalog/library';
import { fixedCatalog } from '../../../../../dev/stand-ins/fixed-catalog';
import { search } from './search';
import { addStory, ids } from './test/browsing';

const manifest = fixedCatalog();
for (const [id, title, figure, figureArabic, value, ...otherNames] of [
  ['nuh', 'The Great Ark', 'Prophet Nuh', 'نُوح عَلَيْهِ السَّلَام', 'Patience', 'Noah'],
  ['ismail', 'Isma‘il Carries the Stones', 'Prophet Isma‘il', 'إِسْمَاعِيل', 'Helping'],
  ['aishah', 'The Lost Necklace', 'Aishah', 'عَائِشَة', 'Gratitude'],
  ['musa', 'At the Well', 'Prophet Musa', 'مُوسَى', 'Kindness'],
  ['yusuf', 'Good Will', 'Prophet Yusuf', 'يُوسُف', 'Forgiveness'],
  ['sulayman', 'The Little Ant', 'Prophet Sulayman', 'سُلَيْمَان', 'Mercy'],
  ['muhammad', 'The Camel', 'Prophet Muhammad', 'مُحَمَّد', 'Mercy'],
]) {
  addStory(manifest, { id, title, figure, figureArabic, value, otherNames });
}
manifest.stories.splice(0, 4);
manifest.duas.splice(1);
const library = buildLibrary(manifest);

function found(query) {
  const { stories, duas } = search(library, query);
  return ids([...stories, ...duas]);
}

test.each([
  [
    'nuh',
    'Nuh|NUH|Nūḥ|Nooh|Nouh|Noah|نوح|نُوحٌ|نـوح|\u200fنوح|patience|great ar|the story of prophet nuh',
  ],
  ['ismail', "Ismail|Isma'il|Isma’il|Ismāʿīl|Ismaeel|اسماعيل|إسماعیل"],
  ['aishah', 'Aisha|Ayesha|‘A’ishah|عائشة|عايشه|neklace'],
  ['musa', 'Moosa|Moussa|موسى|موسي|well'],
  ['yusuf', 'Yousef|Yoosuf|Youssef|forgive'],
  ['sulayman', 'Suleiman|Sulaiman|ant'],
  ['muhammad', 'Mohammed|Mohamad|محمد|camel mercy'],
  ['lying-down', "lie down|dua for lying down|Du'a|bismillah|بسم الله"],
])('%s is found however it is typed', (id, queries) => {
  for (const query of queries.split('|')) expect([query, found(query)]).toEqual([query, [id]]);
});

test('a query with no words, or no match, finds nothing', () => {
  for (const query of ['', '  ', '?!', '’', 'dinosaur', 'ark camel', 'x'.repeat(100_000)]) {
    expect(found(query)).toEqual([]);
  }
});

test('any text can be searched for, and finds no item twice', () => {
  const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
    expect(found(query)).toEqual([...new Set(found(query))]);
  });
  fc.assert(property, { seed: 16 });
});
