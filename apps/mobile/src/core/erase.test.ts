import { Phone } from '@/test/phone';
import { eraseEverything } from './erase';

async function livedIn() {
  const phone = await Phone.withFamily();
  await phone.set({ subscription: 'yearly' });
  await phone.download(phone.story('well', 'micro'));
  await phone.play(phone.soundscape('rain'));
  await phone.pass(20);
  expect([phone.files.downloads.data.size, phone.files.cache.data.size]).toEqual([3, 1]);
  expect(phone.files.ready.data.size).toBeGreaterThan(0);
  await phone.app.close();
  return phone;
}

const leftovers = ({ secrets, files }) =>
  [secrets, files.downloads, files.cache, files.ready].flatMap(({ data }) => [...data.keys()]);

test('Delete all data leaves nothing, and Premium comes back from the store', async () => {
  const phone = await livedIn();
  await eraseEverything(phone.services);
  await phone.pass(20);
  expect([
    ...phone.storage.data.keys(),
    ...phone.files.catalog.data.keys(),
    ...leftovers(phone),
  ]).toEqual([]);
  expect(phone.files.hasCachedImages).toBe(false);
  expect(phone.main.lockScreenCard).toBeNull();

  const app = await phone.launch();
  expect(app.stage.getState()).toBe('welcome');
  expect(app.hasPremium.getState()).toBe(true);
});

test('cut short, it is finished by the next launch', async () => {
  const phone = await livedIn();
  phone.storage.fails = (action) => action === 'remove';
  await expect(eraseEverything(phone.services)).rejects.toThrow();
  phone.storage.fails = () => false;

  expect((await phone.launch()).stage.getState()).toBe('welcome');
  expect(leftovers(phone)).toEqual([]);
  expect([...phone.storage.data.keys()].sort()).toEqual(['catalog', 'entitlement']);
});

test('a PIN that the secure store won’t let go opens nothing, and goes when it can', async () => {
  const phone = await livedIn();
  phone.secrets.fails = (action) => action === 'remove';
  await eraseEverything(phone.services);
  for (const _launch of [1, 2]) expect((await phone.launch()).stage.getState()).toBe('welcome');
  expect(await phone.app.gate.tryPin('1234')).toBe('missing');

  phone.secrets.fails = () => false;
  expect((await phone.launch()).stage.getState()).toBe('welcome');
  expect(leftovers(phone)).toEqual([]);
  expect([...phone.storage.data.keys()].sort()).toEqual(['catalog', 'entitlement']);
});
