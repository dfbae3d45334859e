import { Phone } from '@/test/phone';

const titles = ({ app }) => app.library.getState().stories.map(({ title }) => title);
const isOnline = ({ app }) => app.catalog.online.getState();

test('a hanging host shows the cache at once, is given up after 10 s, and is found again', async () => {
  const phone = await Phone.withFamily();
  phone.host = () => new Promise(() => {});
  await phone.launch();
  expect(titles(phone)).toHaveLength(4);
  await phone.pass(9.8);
  expect(isOnline(phone)).toBe(true);
  await phone.pass(0.2);
  expect(await phone.play()).toBe('offline');

  phone.host = phone.healthyHost;
  await phone.pass(3);
  expect(isOnline(phone)).toBe(true);
  expect(phone.requests.at(-1)['If-None-Match']).toBe('"fixed-1"');
});

test.each([
  ['a 404', () => new Response('{}', { status: 404 })],
  ['a 500', () => new Response(null, { status: 500 })],
  ['a sign-in page', () => new Response('<html>')],
  ['other JSON', () => Response.json({ version: 2 })],
  [
    'no readable story',
    () => Response.json({ version: 2, stories: [{}], chapters: [], soundscapes: [], duas: [] }),
  ],
])('%s never replaces the cache', async (_, reply) => {
  const phone = await Phone.withFamily();
  phone.host = async () => reply();
  await phone.launch();
  expect(isOnline(phone)).toBe(false);
  await phone.launch();
  expect(titles(phone)).toHaveLength(4);
});

test('a newer server’s fields are ignored, and a record that can’t be read is skipped', async () => {
  const phone = new Phone();
  const [ship, milk, gift] = phone.manifest.stories;
  Object.assign(ship, { mood: 'calm' });
  Object.assign(milk, { category: 'angels' });
  Object.assign(gift, { coverPath: '../../outside.webp' });
  await phone.launch();
  expect(titles(phone)).toEqual(['The Ship', 'The Well']);
});

test('the cache is the host’s own text, with what this version skips', async () => {
  const phone = new Phone();
  phone.manifest.stories[1].category = 'angels';
  await phone.launch();
  phone.manifest.version += 1;
  await phone.launch();
  const copies = [...phone.files.catalog.data.values()].map(String);
  expect(copies).toEqual([JSON.stringify(phone.manifest)]);
});

test('a copy that release 1.0 filtered is not passed off as current', async () => {
  const phone = new Phone();
  const manifest = { ...phone.manifest, stories: phone.manifest.stories.slice(0, 2) };
  const data = { manifest, etag: '"fixed-1"', fetchedAt: 0 };
  phone.storage.data.set('catalog', JSON.stringify({ v: 1, data }));
  await phone.launch();
  expect(titles(phone)).toHaveLength(4);
});

test('a cache file that is damaged is fetched whole again', async () => {
  const phone = await Phone.withFamily();
  const [[name, bytes]] = phone.files.catalog.data;
  phone.files.catalog.data.set(name, bytes.subarray(0, 100));
  await phone.launch();
  expect(titles(phone)).toHaveLength(4);
  expect(phone.files.catalog.data.size).toBe(1);
});

test.each([
  ['says its size', { 'Content-Length': '400000000' }, 0],
  ['doesn’t say', {}, 9],
])('a 400 MB manifest that %s is refused before it is read', async (_, headers, megabytes) => {
  const phone = await Phone.withFamily();
  const pull = jest.fn((stream) => stream.enqueue(Buffer.alloc(1_000_000, ' ')));
  const body = new ReadableStream({ pull }, { highWaterMark: 0 });
  phone.host = async () => new Response(body, { headers });
  await phone.launch();
  expect(pull).toHaveBeenCalledTimes(megabytes);
  expect(titles(phone)).toHaveLength(4);
});
