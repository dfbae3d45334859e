import { duaStep } from './steps/dua';
import { soundscapeStep } from './steps/soundscape';
import { storyStep } from './steps/story';
import { evening } from './test/evening';

const sixSteps = [
  duaStep('practice'),
  storyStep('full', 'fixed', 'well'),
  soundscapeStep(5, 'ocean'),
  storyStep('micro'),
  duaStep('listen', 'last-words'),
  soundscapeStep(5),
];

const whole = [
  ['lying-down', 12],
  ['well-1', 30],
  ['well-2', 30],
  ['well-3', 30],
  ['ocean', 300],
  ['milk-micro', 20],
  ['last-words', 8],
  ['rain', 300],
];
const WHOLE_SEC = 730;

async function locked(options) {
  const night = await evening({ steps: sixSteps, ...options });
  await night.phone.set({ subscription: 'yearly' });
  night.phone.clock.timersFrozen = true;
  return night;
}

describe.each(['android', 'ios'])('on %s with timers frozen, a six-step routine', (platform) => {
  test('plays through with each step’s volume and fade, and books every second once', async () => {
    const { phone, play, booked } = await locked({ platform });
    await play(WHOLE_SEC + 20);

    expect(booked()).toEqual(whole);
    expect(phone.sounded.length / 5).toBe(WHOLE_SEC);
    for (const [id] of whole) {
      const volumes = phone.sounded.flatMap(({ main }) =>
        main.uri.includes(id) ? main.volume : [],
      );
      const isLoop = id === 'ocean' || id === 'rain';
      const expected = (at) => (isLoop ? 0.4 * Math.min(1, (volumes.length - at) / 50) : 1);
      expect(volumes.filter((volume, at) => Math.abs(volume - expected(at)) > 1e-6)).toEqual([]);
    }
    expect(phone.playback.phase).toBe('ended');
  });

  test('waits for a call, and loses nothing to it', async () => {
    const { phone, play } = await locked({ platform });
    await play(200);
    await phone.startCall();
    await phone.pass(60);
    await phone.endCall();
    await phone.pass(WHOLE_SEC - 190);
    expect(phone.playback.phase).toBe('ended');
    expect(WHOLE_SEC - phone.bookedSeconds()).toBeLessThanOrEqual(1);
  });
});

test.each([
  ['its story', 65, 'well-2'],
  ['a soundscape', 250, 'ocean'],
])('after a kill in %s, one tap goes on and repeats under 10 s', async (_, seconds, id) => {
  const { phone, play, sounding } = await locked();
  await play(seconds);
  await phone.launch();
  await play(1);
  expect(sounding()).toBe(id);
  await phone.pass(WHOLE_SEC - seconds + 15);
  expect(phone.playback.phase).toBe('ended');
  expect(phone.sounded.length / 5 - WHOLE_SEC).toBeGreaterThanOrEqual(0);
  expect(phone.sounded.length / 5 - WHOLE_SEC).toBeLessThan(10);
});

test('a second tap leaves it playing, and a swap or an hour’s break begins it anew', async () => {
  const { phone, who, play, skipTo, sounding } = await evening();
  await play(40);
  await play(1);
  expect(sounding()).toBe('rain');
  phone.app.bedtime.tonight.swap(who(), 1, 'gift');
  await play(10);
  expect(sounding()).toBe('gift-micro');
  phone.app.player.pause();
  await skipTo('2027-01-06T21:05');
  await play(1);
  expect(sounding()).toBe('lying-down');
});

test('midnight splits the booking, and changes nothing that is heard', async () => {
  const { phone, play } = await locked({ time: '2027-01-06T23:56' });
  await play(WHOLE_SEC + 20);
  expect(phone.sounded.length / 5).toBe(WHOLE_SEC);
  const ocean = phone.sessions().filter(({ itemId }) => itemId === 'ocean');
  expect(ocean.map(({ day, seconds }) => [day, seconds])).toEqual([
    ['2027-01-06', 137],
    ['2027-01-07', 163],
  ]);
});

test('a lapse lets the chapter finish, and the free steps go on', async () => {
  const { phone, play, booked } = await locked();
  await play(20);
  await phone.set({ subscription: null });
  await phone.pass(360);
  expect(booked().map(([id]) => id)).toEqual(['lying-down', 'well-1', 'milk-micro', 'rain']);
  expect(phone.bookedSeconds()).toBe(12 + 30 + 20 + 300);
});

test('the limit fades it; a parent can grant the rest once, and then the limit is back', async () => {
  const { phone, who, play, sounding } = await locked({ child: { dailyLimitMin: 10 } });
  const { bedtime, stage } = phone.app;
  await play(WHOLE_SEC);
  expect([phone.bookedSeconds(), stage.getState()]).toEqual([605, 'goodnight']);

  expect(bedtime.minutesToGrant(who())).toBe(3);
  bedtime.grant(who());
  await phone.pass(120);
  expect([sounding(), stage.getState()]).toEqual(['rain', 'listening']);
  await phone.pass(10);
  expect([phone.bookedSeconds(), stage.getState()]).toEqual([WHOLE_SEC, 'goodnight']);
  expect((await phone.launch()).bedtime.minutesToGrant(who())).toBeNull();
});

test('a timer chosen on the chip ends it, and the automatic 30 minutes doesn’t', async () => {
  const { phone, play } = await locked();
  const { player } = phone.app;
  await phone.play(phone.soundscape('wind'));
  expect(player.sleepTimer.getState().choice).toBe(30);
  await play();
  expect(player.sleepTimer.getState().choice).toBeNull();
  player.setTimer(5);
  await phone.pass(320);
  expect(phone.bookedSeconds()).toBe(300);
});

test('after its end, the lock screen’s Play brings back the soundscape alone', async () => {
  const { phone, play, booked } = await locked({ steps: [duaStep(), soundscapeStep(5)] });
  await play(320);
  phone.sounded = [];
  phone.main.setPlaying(true);
  await phone.pass(320);
  expect(booked().slice(2)).toEqual([['rain', 300]]);
  expect(Math.max(...phone.sounded.map(({ main }) => main.volume))).toBe(0.4);
});

describe.each(['2027-01-06T20:00', '2027-01-07T02:00'])('at %s, as at noon', (time) => {
  test('a 10-minute limit fades a soundscape', async () => {
    const { phone } = await evening({ time, child: { dailyLimitMin: 10 } });
    await phone.play(phone.soundscape('rain'));
    await phone.pass(620);
    expect([phone.bookedSeconds(), phone.app.stage.getState()]).toEqual([605, 'goodnight']);
    expect(phone.sounded.at(-1).main.volume).toBeLessThan(0.05);
  });

  test('a 5-minute timer fades a story, and its place is kept', async () => {
    const { phone } = await evening({ time, chapterSec: 400 });
    await phone.play();
    phone.app.player.setTimer(5);
    await phone.pass(320);
    expect(phone.sounded.at(-25).main.volume).toBeCloseTo(0.5);
    await phone.launch();
    await phone.play();
    expect(phone.playback.positionMs).toBe(300_000);
  });
});
