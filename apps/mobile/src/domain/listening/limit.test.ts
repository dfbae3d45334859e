import { Phone } from '@/test/phone';

async function limited(options) {
  const phone = await Phone.withFamily([{ dailyLimitMin: 10 }], { chapterSec: 1000, ...options });
  await phone.play();
  return phone;
}

const stageOf = (phone) => phone.app.stage.getState();
const audible = (phone) => phone.sounded.filter(({ main }) => main?.volume > 0);

test.each(['android', 'ios'])(
  'on %s with timers frozen, the fade starts at 600 s and takes 5',
  async (platform) => {
    const phone = await limited({ platform });
    const startedAt = phone.clock.monotonic();
    phone.clock.timersFrozen = true;
    await phone.pass(603);
    expect(stageOf(phone)).toBe('listening');
    await phone.pass(20);

    const fade = phone.sounded.filter(({ main }) => main.volume < 1);
    expect(Math.abs(fade[0].at - startedAt - 600_000)).toBeLessThanOrEqual(500);
    expect(fade.at(-1).at - startedAt).toBe(605_000);
    expect(stageOf(phone)).toBe('goodnight');
  },
);

test('after the limit, the lock screen, Play and a relaunch all stay silent until the next day', async () => {
  const phone = await limited();
  await phone.pass(610);
  phone.sounded = [];

  phone.main.setPlaying(true);
  await phone.pass(2);
  expect(phone.main.isSounding).toBe(false);
  expect(phone.app.player.resume()).toBe('limit');
  await phone.launch();
  expect(stageOf(phone)).toBe('goodnight');
  expect(await phone.play(phone.soundscape('rain'))).toBe('limit');
  expect(audible(phone)).toEqual([]);

  phone.clock.setTime('2027-01-07T00:00:00');
  await phone.pass(1);
  expect(stageOf(phone)).toBe('listening');
});

test('force-quitting every minute wins at most 10 s each time', async () => {
  const phone = await limited();
  let quits = 0;
  for (await phone.pass(58); stageOf(phone) === 'listening'; await phone.pass(58)) {
    await phone.launch();
    await phone.play();
    quits += 1;
  }
  expect(quits).toBeGreaterThanOrEqual(10);
  expect(audible(phone).length / 5).toBeLessThanOrEqual(605 + 10 * quits);
});

test('a limit lowered below today’s use holds at once, and ten more minutes last for today only', async () => {
  const phone = await Phone.withFamily([{}], { chapterSec: 3000 });
  await phone.play();
  await phone.pass(25 * 60);
  phone.app.player.pause();
  await phone.app.profiles.edit(phone.childId(), { dailyLimitMin: 10 });
  expect(stageOf(phone)).toBe('goodnight');

  phone.app.limit.giveMoreToday(phone.app.profiles.active.getState());
  expect(stageOf(phone)).toBe('listening');
  await phone.play();
  await phone.pass(11 * 60);
  expect(phone.bookedSeconds()).toBe(35 * 60 + 5);

  phone.clock.setTime('2027-01-07T12:00:00');
  await phone.play();
  await phone.pass(11 * 60);
  expect(phone.sessions().at(-1)).toMatchObject({ day: '2027-01-07', seconds: 605 });
});

test('a soundscape counts toward the limit', async () => {
  const phone = await limited();
  await phone.play(phone.soundscape('rain'));
  await phone.pass(610);
  expect(stageOf(phone)).toBe('goodnight');
});

test('setting the date months ahead and back wins no time', async () => {
  const phone = await limited();
  await phone.pass(610);
  phone.clock.setTime('2027-06-01T12:00');
  await phone.launch();
  phone.clock.setTime('2027-01-06T13:00');
  await phone.launch();
  expect(stageOf(phone)).toBe('goodnight');
});

test('a limit changed afterwards outranks ten more minutes', async () => {
  const phone = await Phone.withFamily([{ dailyLimitMin: 15 }], { chapterSec: 1000 });
  await phone.play();
  await phone.pass(910);
  phone.app.limit.giveMoreToday(phone.app.profiles.active.getState());
  await phone.app.profiles.edit(phone.childId(), { dailyLimitMin: 10 });
  expect(stageOf(phone)).toBe('goodnight');
});

test('ten more minutes stay when the limit is raised afterwards', async () => {
  const phone = await Phone.withFamily([{}], { chapterSec: 3000 });
  await phone.play();
  await phone.pass(25 * 60);
  phone.app.player.pause();
  await phone.app.profiles.edit(phone.childId(), { dailyLimitMin: 15 });
  phone.app.limit.giveMoreToday(phone.app.profiles.active.getState());
  await phone.app.profiles.edit(phone.childId(), { dailyLimitMin: 20 });
  expect(stageOf(phone)).toBe('listening');
  await phone.play();
  await phone.pass(11 * 60);
  expect(phone.bookedSeconds()).toBe(35 * 60 + 5);
});

test('after midnight the lock screen’s Play works, though no timer has fired', async () => {
  const phone = await limited();
  phone.clock.timersFrozen = true;
  await phone.pass(610);
  expect(phone.app.limit.reached.getState()).toEqual([phone.childId()]);
  phone.clock.setTime('2027-01-07T07:00:00');
  phone.main.setPlaying(true);
  await phone.pass(2);
  expect(phone.main).toMatchObject({ isSounding: true, volume: 1 });
});
