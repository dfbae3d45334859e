import { manifestSchema, receivedManifestSchema } from '@fanoos/catalog';
import { COLLECTION_FILE, publishableContent } from '@fanoos/content/src/test/sample-content';
import { STORY } from '@fanoos/content/src/test/samples';
import { sampleServer } from '../test/sample-server';

const RETELLING = STORY.replace(
  'dua: rain',
  "tale: ship\nnote: Nuh's ship is safe.\nadded: 2026-03-21",
);
const PLAIN = STORY.replace('figure: Nuh', 'figure: Anas').replace(/honorific.*\n/, '');
/** Release 1.0 of the app skips a story that lacks any of these. */
const FIRST_FIELDS = `id title summary figure honorific figureArabic category ageLayer isFree
  chapterIds coverPath tint sources value question duaId`.split(/\s+/);

let server: Awaited<ReturnType<typeof sampleServer>>;
const published = async (id) => (await server.manifest()).stories.find((story) => story.id === id);

beforeAll(async () => {
  const content = publishableContent()
    .addFullStory('planks', RETELLING)
    .addFullStory('plain', PLAIN)
    .addCollection()
    .edit(COLLECTION_FILE, '- ship', '- ship\n  - planks\nseries: true');
  server = await sampleServer(content.build());
});

test('a story carries its tale, note, date and other names', async () => {
  expect(await published('planks')).toMatchObject({
    taleId: 'ship',
    note: 'Nuh’s ship is safe.',
    addedOn: '2026-03-21',
    otherNames: ['Noah', 'Nooh'],
  });
  expect(await published('ship')).toMatchObject({ taleId: 'ship' });
});

test('a story with none of them, and no honorific, has just the fields of release 1.0', async () => {
  const story = await published('plain');
  expect(Object.keys(story)).toEqual(FIRST_FIELDS);
  expect(story).toMatchObject({ figure: 'Anas', honorific: '', figureArabic: 'أَنَس' });
});

test('a collection is listed, and its picture is served', async () => {
  const [collection] = (await server.manifest()).collections;
  expect(collection).toEqual({
    id: 'sea',
    title: 'At Sea',
    summary: 'Tales of ships and water.',
    picturePath: expect.stringMatching(/^collections\/sea\/picture\.\w+\.webp$/),
    storyIds: ['ship', 'planks'],
    isSeries: true,
  });
  expect((await server.send(`/media/${collection.picturePath}`)).body).toEqual(
    server.content.read('collections/sea/media/picture.webp'),
  );
});

test.each([
  ['a reply', receivedManifestSchema],
  ['a stored copy', manifestSchema],
])('the app reads %s whole, and one from before collections as having none', async (_, schema) => {
  const manifest = await server.manifest();
  const { collections: _collections, withdrawn: _withdrawn, ...older } = manifest;
  expect(schema.parse(manifest)).toEqual(manifest);
  expect(schema.parse(older)).toEqual({ ...older, collections: [], withdrawn: [] });
});

test('the app skips a collection that it cannot read', async () => {
  const manifest = await server.manifest();
  const reply = { ...manifest, collections: [{ id: 'newer' }, ...manifest.collections] };
  expect(receivedManifestSchema.parse(reply)).toEqual(manifest);
});
