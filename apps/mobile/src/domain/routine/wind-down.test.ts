import { Phone } from '@/test/phone';
import { describeWindDown, planWindDown } from './wind-down';

function plan({ app, childId }, listener = {}) {
  return planWindDown(
    app.library.getState(),
    {
      layer: 'little',
      places: app.progress.places(childId()).getState(),
      learned: {},
      ...listener,
    },
    app.circumstances.getState(),
  );
}

const ids = ({ steps }) => steps.map(({ track }) => track.id);

test.each(['android', 'ios'])(
  'on %s with timers frozen, one tap runs from du’a to silence',
  async (platform) => {
    const phone = await Phone.withFamily([{}], { platform, time: '2027-01-06T20:00' });
    phone.clock.timersFrozen = true;
    phone.app.player.play(plan(phone));
    await phone.pass(35 * 60);

    expect(phone.sessions().map(({ itemId, seconds }) => [itemId, seconds])).toEqual([
      ['lying-down', 8],
      ['milk-micro', 20],
      ['rain', 30 * 60 - 28],
    ]);
    expect(phone.sounded.at(-1).main.volume).toBeLessThan(0.02);
    expect(phone.main.isSounding).toBe(false);
  },
);

test('the wind-down obeys the daily limit', async () => {
  const phone = await Phone.withFamily([{ dailyLimitMin: 10 }]);
  phone.app.player.play(plan(phone));
  await phone.pass(12 * 60);
  expect(phone.bookedSeconds()).toBe(605);
});

test('it takes the child’s layer, their soundscape, and the story heard longest ago', async () => {
  const phone = await Phone.withFamily();
  expect(ids(plan(phone, { layer: 'reader', soundscapeId: 'wind' }))).toEqual([
    'lying-down',
    'ship-micro',
    'wind',
  ]);
  await phone.play(phone.story('milk', 'micro'));
  await phone.pass(25);
  const tonight = plan(phone, { soundscapeId: 'ocean' });
  expect(ids(tonight)).toEqual(['lying-down', 'gift-micro', 'rain']);
  expect(describeWindDown(tonight)).toBe('A du’a, a short story, then rain');
});

test('when the Wi-Fi goes off, it goes on with what is on the device', async () => {
  const phone = await Phone.withFamily();
  phone.app.player.play(plan(phone));
  await phone.pass(12);
  await phone.set({ host: 'offline' });
  await phone.pass(5);
  expect(phone.sounded.at(-1).main.uri).toMatch(/^file:.*rain/);
  expect(ids(plan(phone))).toEqual(['lying-down', 'rain']);
});

test('its rain gets no louder when its story ends', async () => {
  const phone = await Phone.withFamily();
  await phone.play(plan(phone));
  await phone.pass(35);
  expect(phone.sounded.at(-1).main).toEqual({ uri: expect.stringContaining('rain'), volume: 0.4 });
});

test('a story picked from last night’s wind-down brings no rain after it', async () => {
  const phone = await Phone.withFamily();
  await phone.play(plan(phone));
  await phone.pass(14);
  phone.app.player.pause();
  await phone.play(phone.story('milk', 'micro'));
  await phone.pass(30);
  expect(phone.playback.phase).toBe('ended');
});
