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
