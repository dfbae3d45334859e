import { Phone } from '@/test/phone';

async function withRain(options) {
  const phone = await Phone.withFamily([{}], options);
  phone.app.profiles.prefer({ ambienceId: 'rain' });
  await phone.play();
  phone.clock.timersFrozen = true;
  return phone;
}

describe.each(['android', 'ios'])('with every JS timer frozen on %s', (platform) => {
  test('45 minutes run across chapters, fade linearly and stop on time', async () => {
    const phone = await withRain({ platform, chapterSec: 1000 });
    const startedAt = phone.clock.monotonic();
    phone.app.player.setTimer(45);
    await phone.pass(46 * 60);

    const story = phone.sounded.filter(({ main }) => main);
    expect(new Set(story.map(({ main }) => main.uri)).size).toBe(3);
    expect(Math.abs(phone.sounded.at(-1).at - startedAt - 45 * 60_000)).toBeLessThanOrEqual(500);
    expect(story.at(-51).main.volume).toBe(1);
    story.slice(-50).forEach(({ main, ambience }, step) => {
      expect(main.volume).toBeCloseTo(1 - step / 50);
      expect(ambience.volume).toBeCloseTo(0.4 * main.volume);
    });
    expect(phone.place('ship-3').positionMs).toBe(700_000);
    expect(phone.bookedSeconds()).toBe(45 * 60);
  });

  test('story and rain stay at zero until the pause is confirmed, and Play is normal again', async () => {
    const phone = await withRain({ platform, chapterSec: 1000 });
    phone.app.player.setTimer(5);
    const pause = jest.spyOn(phone.main, 'pause').mockImplementation(() => {});
    await phone.pass(302);
    expect(phone.main.isSounding).toBe(true);
    expect([phone.main.volume, phone.ambience.volume]).toEqual([0, 0]);

    pause.mockRestore();
    await phone.pass(1);
    expect(phone.main.isSounding).toBe(false);
    expect(phone.sounded.at(-1).main.volume).toBe(0);

    phone.main.setPlaying(true);
    await phone.pass(1);
    expect(phone.sounded.at(-5).main.volume).toBe(1);
    expect(phone.sounded.at(-1).ambience.volume).toBe(0.4);
  });

  test('"end of chapter" and a seek to 2 s before the end never sound the next chapter', async () => {
    const phone = await withRain({ platform });
    phone.app.player.setTimer('chapter');
    phone.app.player.seek(298_000);
    await phone.pass(20);

    expect(phone.sounded.every(({ main }) => main.uri.includes('ship-1'))).toBe(true);
    expect(phone.sounded.at(-1).main.volume).toBe(1);
    expect(phone.sounded.at(-1).ambience.volume).toBeLessThan(0.02);
    expect(phone.playback).toMatchObject({ phase: 'paused', index: 1, positionMs: 0 });
  });
});

test('the place is on the device before the pause that lets iOS suspend the app', async () => {
  const phone = await withRain({ platform: 'ios', chapterSec: 1000 });
  phone.app.player.setTimer(5);
  let storedAtPause = null;
  jest.spyOn(phone.main, 'pause').mockImplementation(() => {
    storedAtPause ??= phone.storage.data.get(`child/${phone.childId()}/progress`);
  });
  await phone.pass(301);
  expect(storedAtPause).toContain('"positionMs":300000');
});

test('cancelling in mid-fade restores the volume', async () => {
  const phone = await withRain({ chapterSec: 1000 });
  phone.app.player.setTimer(5);
  await phone.pass(295);
  expect(phone.main.volume).toBeCloseTo(0.5);
  phone.app.player.setTimer('off');
  await phone.pass(20);
  expect(phone.sounded.at(-1)).toMatchObject({ main: { volume: 1 }, ambience: { volume: 0.4 } });
});

test('the timer outlasts a long call, and a relaunch', async () => {
  const phone = await withRain({ chapterSec: 1000 });
  phone.app.player.setTimer(5);
  await phone.pass(60);
  await phone.startCall();
  phone.clock.advance(50 * 60_000);
  await phone.endCall();
  await phone.pass(60);
  phone.app.player.pause();
  await phone.settle();
  await phone.launch();
  expect(phone.app.player.sleepTimer.getState()).toMatchObject({ choice: 5, leftMs: 180_000 });
});

test.each([
  [29, 5],
  [31, null],
])('opened after %i minutes of pause, the timer is %s', async (minutes, choice) => {
  const phone = await withRain();
  phone.app.player.setTimer(5);
  phone.app.player.pause();
  phone.clock.advance(minutes * 60_000);
  phone.foreground.fire();
  expect(phone.app.player.sleepTimer.getState().choice).toBe(choice);
});

test.each([
  ['12:00', null],
  ['20:00', 30],
])('a soundscape started at %s gets the timer %s', async (time, choice) => {
  const phone = await Phone.withFamily([{}], { time: `2027-01-06T${time}` });
  await phone.play(phone.soundscape('rain'));
  expect(phone.app.player.sleepTimer.getState().choice).toBe(choice);
});

test('a soundscape can never run on under "end of chapter"', async () => {
  const phone = await withRain();
  phone.app.player.setTimer('chapter');
  await phone.play(phone.soundscape('wind'));
  await phone.pass(31 * 60);
  expect(phone.main.isSounding).toBe(false);
});

const choiceOf = (phone) => phone.app.player.sleepTimer.getState().choice;

test.each(['android', 'ios'])(
  'on %s, rain outlasts its story until the timer ends',
  async (platform) => {
    const phone = await withRain({ platform, chapterSec: 30 });
    phone.app.player.setTimer(30);
    await phone.pass(31 * 60);

    const rain = phone.sounded.map(({ main, ambience }) => (ambience ?? main).volume);
    expect(new Set(rain.slice(5, -50))).toEqual(new Set([0.4]));
    expect(rain.at(-1)).toBeLessThan(0.02);
    expect(phone.sounded.at(-1).at - phone.sounded[0].at).toBe((phone.sounded.length - 1) * 200);
    expect(phone.bookedSeconds()).toBe(30 * 60);
    expect([phone.main.isSounding, phone.ambience.isSounding]).toEqual([false, false]);
  },
);

async function inMidFade() {
  const phone = await withRain({ chapterSec: 1000 });
  phone.app.player.setTimer(5);
  await phone.pass(296);
  return phone;
}

test.each([
  ['paused in the app', (phone) => phone.app.player.pause()],
  ['paused on the lock screen', (phone) => phone.main.setPlaying(false)],
  ['still playing', () => {}],
])('with 4 s left and %s, another story plays in full', async (_, stop) => {
  const phone = await inMidFade();
  stop(phone);
  expect(phone.main.volume).toBeLessThanOrEqual(0.4);
  await phone.settle();
  phone.sounded = [];
  await phone.play(phone.story('milk'));
  await phone.pass(20);
  expect(phone.sounded.filter(({ main }) => main?.volume === 1)).toHaveLength(100);
  expect(choiceOf(phone)).toBeNull();
});

test('a call in mid-fade doesn’t bring the story back at full volume', async () => {
  const phone = await inMidFade();
  await phone.startCall();
  await phone.pass(60);
  expect(phone.main.volume).toBeCloseTo(0.4);
  phone.sounded = [];
  await phone.endCall();
  await phone.pass(20);
  expect(Math.max(...phone.sounded.map(({ main }) => main.volume))).toBeCloseTo(0.4);
  expect(phone.main.isSounding).toBe(false);
});

test.each([
  ['in the app', 40, 0, (phone) => phone.app.player.pause()],
  ['on the lock screen', 40, 10, (phone) => phone.main.setPlaying(false)],
  ['on the lock screen', 680, 0, (phone) => phone.main.setPlaying(false)],
])(
  'paused %s for %i minutes, a dropped timer stays off for a headset',
  async (_, minutes, seconds, stop) => {
    const phone = await withRain({ chapterSec: 1000, time: '2027-01-06T19:36' });
    phone.app.player.setTimer(5);
    await phone.pass(240);
    stop(phone);
    await phone.settle();
    phone.clock.advance(minutes * 60_000);
    phone.foreground.fire();
    await phone.pass(seconds);
    phone.main.setPlaying(true);
    await phone.pass(90);
    expect(phone.main).toMatchObject({ isSounding: true, volume: 1 });
    expect(choiceOf(phone)).toBeNull();
  },
);

test.each([
  ['20:00', 'off'],
  ['19:20', 30],
])('after Off is chosen at %s, a soundscape at 20:10 has the timer %s', async (time, choice) => {
  const phone = await Phone.withFamily([{}], { time: `2027-01-06T${time}` });
  await phone.play(phone.soundscape('rain'));
  phone.app.player.setTimer('off');
  phone.clock.setTime('2027-01-06T20:10');
  await phone.pass(10);
  await phone.play(phone.soundscape('wind'));
  expect(choiceOf(phone)).toBe(choice);
});
