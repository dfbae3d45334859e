import { readBuiltLibrary, readLibrary } from '.';
import { COLLECTION_FILE, sampleContent } from './test/sample-content';
import { STORY } from './test/samples';

test('a collection keeps its stories in the order listed', () => {
  const content = sampleContent()
    .addStory('ark', STORY)
    .addCollection()
    .edit(COLLECTION_FILE, '- ship', '- ship\n  - ark\nseries: true');
  expect(readLibrary(content.dir).collections).toMatchObject([
    { id: 'sea', title: 'At Sea', series: true, stories: ['ship', 'ark'] },
  ]);
});

test.each([
  ['- ship', '- ship\n  - ark', ':6: stories "ark" is not the name of a folder in stories'],
  ['- ship', '- ship\n  - ship', ':6: stories lists "ship" twice'],
  ['\n  - ship', ' []', ':4: stories is empty'],
  [/summary.*\n/, '', ':1: summary is missing'],
])('changing %p to %j is named with its file and line', (from, to, complaint) => {
  const content = sampleContent().addCollection().edit(COLLECTION_FILE, from, to);
  expect(() => readLibrary(content.dir)).toThrow(`collection.yaml${complaint}`);
});

test('a collection whose picture is not exported is unfit to publish', () => {
  const content = sampleContent().build().addCollection();
  expect(() => readBuiltLibrary(content.dir)).toThrow(/sea.media.art\.json: .*`npm run art`$/);
});
