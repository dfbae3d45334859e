import { Phone } from '@/test/phone';
import formatOne from './test/format-1.json';

async function restored() {
  const phone = new Phone({ time: formatOne.time });
  for (const name of ['storage', 'secrets']) {
    for (const [key, value] of Object.entries(formatOne[name]))
      phone[name].data.set(key, JSON.stringify(value));
  }
  phone.files.downloads.data.set('ship-micro.20s.wav', [0]);
  phone.switches.setState({ host: 'offline', store: 'unreachable' });
  return phone;
}

/** Records are parsed on first use. */
function readEverything({ app }) {
  return app.profiles.all.getState().map(({ id, name }) => ({
    name,
    places: app.progress.places(id).getState(),
    learned: Object.keys(app.progress.learned(id).getState()),
    preferences: app.profiles.preferences(id).getState(),
    seconds: app.history
      .week(id, '2027-01-04')
      .getState()
      .map(({ seconds }) => seconds),
    folded: app.history.folded(id).getState(),
  }));
}

test('format 1 opens whole', async () => {
  const phone = await restored();
  const app = await phone.launch();
  expect(readEverything(phone)).toMatchObject([
    {
      name: 'Amina',
      places: { 'ship-1': { completedAt: expect.any(Number) }, 'ship-2': { positionMs: 18_000 } },
      learned: ['lying-down'],
      preferences: { layerId: 'rain', textSize: 'large' },
      seconds: [300, 18],
      folded: { '2026-01-05': [0, 600, 0, 0, 0, 0, 0] },
    },
    { name: 'يوسف' },
  ]);
  await phone.settle();
  expect(app.hasPremium.getState()).toBe(true);
  expect(app.player.sleepTimer.getState().choice).toBe(15);
  expect(await phone.play(phone.story('ship', 'micro'))).toBeNull();
  expect(await app.gate.tryPin('1234')).toBe('right');
  expect([...phone.storage.data.keys()].filter((key) => key.includes('damaged'))).toEqual([]);
});

describe.each(Object.keys(formatOne.storage))('the record %s', (key) => {
  const childrenLeft = key.startsWith('profile/') ? 1 : 2;

  test.each(['{"v":1,"data":', '{"v":1,"data":7}', '{"v":99,"data":{}}'])(
    'damaged as %s is kept aside',
    async (damage) => {
      const phone = await restored();
      phone.storage.data.set(key, damage);
      const { gate } = await phone.launch();
      expect(readEverything(phone)).toHaveLength(childrenLeft);
      await phone.settle();

      expect(phone.storage.data.get(`${key}#damaged`)).toBe(damage);
      const others = Object.keys(formatOne.storage).filter(
        (other) => other !== key && !other.includes('/open-'),
      );
      expect([...phone.storage.data.keys()]).toEqual(expect.arrayContaining(others));
      expect(gate.state.getState()).toEqual({ hasPin: true, isOpen: false });
      expect(await gate.tryPin('0000')).toBe('wrong');
    },
  );

  test('is not written over when it can’t be read', async () => {
    const phone = await restored();
    const written = [];
    phone.storage.fails = (action, at) => {
      if (action === 'set') written.push(at);
      return action === 'get' && at === key;
    };
    const { gate } = await phone.launch();
    expect(readEverything(phone)).toHaveLength(childrenLeft);
    expect(await gate.tryPin('0000')).toBe('wrong');
    expect(written).not.toContain(key);
  });
});

test('a damaged PIN opens nothing and can’t be replaced', async () => {
  const phone = await restored();
  phone.secrets.data.set('parent-pin', '{');
  const { gate } = await phone.launch();
  expect(await gate.tryPin('1234')).toBe('unreadable');
  expect(await gate.setPin('1111')).toBe(false);
});

test('a damaged record stays where it is until its copy is safe', async () => {
  const phone = await restored();
  phone.storage.data.set('family', 'damaged');
  phone.storage.fails = (_, key) => key.includes('#damaged');
  (await phone.launch()).profiles.choose(phone.childId());
  await phone.settle();
  expect(phone.storage.data.get('family')).toBe('damaged');
});

test('with writes failing, the app plays and locks as usual, says so, and catches up', async () => {
  const phone = await Phone.withFamily();
  phone.storage.fails = (action) => action !== 'get';
  const { gate, player, storageHealth } = await phone.launch();
  await phone.play();
  await phone.pass(30);
  player.pause();
  for (let tries = 0; tries < 5; tries++) await gate.tryPin('0000');
  expect(await gate.tryPin('1234')).toBe('locked');
  expect(storageHealth.getState().failing).toBe(true);

  phone.storage.fails = () => false;
  player.prefer({ textSize: 'large' });
  await phone.settle();
  expect(storageHealth.getState().failing).toBe(false);
  await phone.launch();
  expect(phone.place('ship-1').positionMs).toBe(30_000);
  expect(phone.bookedSeconds()).toBe(30);
});
