import { states } from '@/domain/downloads/test/subscriber';
import { dayOf } from '@/lib/calendar';
import { Phone } from '@/test/phone';
import formatOne from './test/format-1.json';
import { restored } from './test/restored';

/** Records are parsed on first use. */
function readEverything({ app }) {
  return app.profiles.all.getState().map(({ id, name }) => ({
    name,
    places: app.progress.places(id).getState(),
    learned: Object.keys(app.learning.learned(id).getState()),
    preferences: app.profiles.preferences(id).getState(),
    seconds: app.history
      .week(id, '2027-01-04')
      .getState()
      .map(({ seconds }) => seconds),
    folded: app.history.folded(id).getState(),
  }));
}

async function expectWhole(phone) {
  const app = await phone.launch();
  expect(readEverything(phone)).toMatchObject([
    {
      name: 'Amina',
      places: {
        'ship-1': { finishedOn: [dayOf(1799237085200)] },
        'ship-2': { positionMs: 18_000 },
      },
      learned: ['lying-down'],
      preferences: { ambienceId: 'rain', ambienceVolume: 0.4, textSize: 'large' },
      seconds: [300, 18],
      folded: { '2026-01-05': { unsplit: [0, 600, 0, 0, 0, 0, 0] } },
    },
    { name: 'يوسف' },
  ]);
  await phone.settle();
  expect(app.hasPremium.getState()).toBe(true);
  expect(app.player.sleepTimer.getState().choice).toBe(15);
  expect(await phone.play(phone.story('ship', 'micro'))).toBeNull();
  expect(await app.gate.tryPin('1234')).toBe('right');
  expect([...phone.storage.data.keys()].filter((key) => key.includes('damaged'))).toEqual([]);
  expect(app.losses.getState()).toEqual([]);
  expect(app.library.getState().chapterById.size).toBe(4);
}

test('format 1 opens whole offline, and again once it is migrated', async () => {
  const phone = restored(formatOne);
  await expectWhole(phone);
  expect(JSON.parse(phone.storage.data.get('catalog')).data.copy).toEqual({
    fileName: [...phone.files.catalog.data.keys()][0],
  });
  await expectWhole(phone);
});

test('format 1 opens whole after a kill at each write of its migration', async () => {
  let writesLeft = -1;
  let kills = 0;
  for (; writesLeft < 0; kills++) {
    const phone = restored(formatOne);
    writesLeft = kills;
    const spies = [
      [phone.storage, 'set'],
      [phone.storage, 'remove'],
      [phone.files.catalog, 'append'],
      [phone.files.catalog, 'remove'],
    ].map(([device, name]) => {
      const write = device[name];
      const dying = (...what) => (writesLeft-- > 0 ? write(...what) : new Promise(() => {}));
      return jest.spyOn(device, name).mockImplementation(dying);
    });
    await phone.launch();
    readEverything(phone);
    await phone.settle();
    for (const spy of spies) spy.mockRestore();
    await expectWhole(phone);
    expect(phone.files.catalog.data.size).toBe(1);
  }
  expect(kills).toBeGreaterThan(8);
});

test('a download that 1.0 left unfinished is finished', async () => {
  const phone = restored(formatOne);
  const { data } = formatOne.storage['download/ship-micro'];
  const failed = { ...data, state: 'failed', error: 'Not enough storage' };
  phone.storage.data.set('download/ship-micro', JSON.stringify({ v: 1, data: failed }));
  phone.files.downloads.data.clear();
  await phone.launch();
  await phone.launch();
  expect(states(phone)).toEqual(['offline']);
  await phone.set({ host: 'healthy' });
  expect(states(phone)).toEqual(['done']);
});

describe.each(Object.keys(formatOne.storage))('the record %s', (key) => {
  test.each(['{"v":1,"data":', '{"v":1,"data":7}', '{"data":{}}'])(
    'damaged as %s is kept aside',
    async (damage) => {
      const phone = restored(formatOne);
      phone.storage.data.set(key, damage);
      const { gate } = await phone.launch();
      expect(readEverything(phone)).toHaveLength(2);
      await phone.settle();

      expect(phone.storage.data.get(`${key}#damaged`)).toBe(damage);
      const others = Object.keys(formatOne.storage)
        .filter((other) => other !== key && !other.includes('/open-'))
        .map((other) => other.replace('download/ship-micro', 'story-copy/ship'));
      expect([...phone.storage.data.keys()]).toEqual(expect.arrayContaining(others));
      expect(gate.state.getState()).toEqual({ hasPin: true, isOpen: false });
      expect(await gate.tryPin('0000')).toBe(key === 'pin-tries' ? 'locked' : 'wrong');
    },
  );

  test('from a later version survives a run untouched', async () => {
    const phone = restored(formatOne);
    const later = '{"v":99,"data":{"unheardOf":true}}';
    phone.storage.data.set(key, later);
    phone.switches.setState({ host: 'healthy', store: 'healthy', subscription: 'yearly' });
    const app = await phone.launch();
    for (const child of app.profiles.all.getState()) {
      app.profiles.choose(child.id);
      app.profiles.prefer({ textSize: 'small' });
      app.learning.mark(child.id, 'last-words', true);
      app.limit.giveMoreToday(child);
      app.player.setTimer(5);
      await app.profiles.edit(child.id, { age: 4 });
      expect(await phone.play()).toBeNull();
      await phone.pass(12);
    }
    readEverything(phone);
    await app.gate.tryPin('0000');
    await phone.download(phone.story('milk', 'micro'));
    await app.close();

    expect(phone.storage.data.get(key)).toBe(later);
    expect(phone.files.downloads.data.has('ship-micro.20s.wav')).toBe(true);
    expect(app.losses.getState()).toMatchObject([{ cause: 'newer' }]);
  });

  test('is not written over when it can’t be read', async () => {
    const phone = restored(formatOne);
    const written = [];
    phone.storage.fails = (action, at) => {
      if (action === 'set') written.push(at);
      return action === 'get' && at === key;
    };
    const { gate } = await phone.launch();
    expect(readEverything(phone)).toHaveLength(2);
    expect(await gate.tryPin('0000')).toBe(key === 'pin-tries' ? 'locked' : 'wrong');
    expect(written).not.toContain(key);
  });
});

test('a damaged PIN opens nothing and can’t be replaced', async () => {
  const phone = restored(formatOne);
  phone.secrets.data.set('parent-pin', '{');
  const { gate } = await phone.launch();
  expect(await gate.tryPin('1234')).toBe('unreadable');
  expect(await gate.setPin('1111')).toBe(false);
});

test('a damaged record stays where it is until its copy is safe', async () => {
  const phone = restored(formatOne);
  phone.storage.data.set('family', 'damaged');
  phone.storage.fails = (_, key) => key.includes('#damaged');
  (await phone.launch()).profiles.choose(phone.childId());
  await phone.settle();
  expect(phone.storage.data.get('family')).toBe('damaged');
});

test('with writes failing, the app plays and locks as usual, says so, and catches up', async () => {
  const phone = await Phone.withFamily();
  phone.storage.fails = (action) => action !== 'get';
  const { gate, player, profiles, storageHealth } = await phone.launch();
  await phone.play();
  await phone.pass(30);
  player.pause();
  for (let tries = 0; tries < 5; tries++) await gate.tryPin('0000');
  expect(await gate.tryPin('1234')).toBe('locked');
  expect(storageHealth.getState().failing).toBe(true);

  phone.storage.fails = () => false;
  profiles.prefer({ textSize: 'large' });
  await phone.settle();
  expect(storageHealth.getState().failing).toBe(false);
  await phone.launch();
  expect(phone.place('ship-1').positionMs).toBe(30_000);
  expect(phone.bookedSeconds()).toBe(30);
});
