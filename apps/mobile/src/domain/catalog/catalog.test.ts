import { Phone } from '@/test/phone';

const titles = ({ app }) => app.library.getState().stories.map(({ title }) => title);
const isOnline = ({ app }) => app.catalog.online.getState();

test('a hanging host shows the cache at once, is given up after 10 s, and is found again', async () => {
  const phone = (await Phone.withFamily()).streamOnly();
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
  ['a 404', 'offline', () => new Response('{}', { status: 404 })],
  ['a 500', 'offline', () => new Response(null, { status: 500 })],
  ['a web page', null, () => new Response('<html>')],
  ['other JSON', null, () => Response.json({ version: 2 })],
  ['too much', null, () => new Response('', { headers: { 'Content-Length': '9000000' } })],
  [
    'no readable story',
    null,
    () => Response.json({ version: 2, stories: [{}], chapters: [], soundscapes: [], duas: [] }),
  ],
])('%s never replaces the cache, and a stream’s refusal is %s', async (_, refusal, reply) => {
  const phone = await Phone.withFamily();
  phone.host = async () => reply();
  await phone.launch();
  expect(await phone.play()).toBe(refusal);
  await phone.launch();
  expect(titles(phone)).toHaveLength(4);
});

test('with no cache, a release that can’t be used is read once, and the next is found unasked', async () => {
  const phone = new Phone();
  const { stories } = phone.manifest;
  phone.manifest.stories = [];
  await phone.launch();
  await phone.pass(3);
  expect(phone.requests.map((request) => request['If-None-Match'])).toEqual([
    undefined,
    '"fixed-1"',
  ]);
  Object.assign(phone.manifest, { stories, version: 2 });
  await phone.pass(5);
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
