import { Phone } from '@/test/phone';

async function withRain(options) {
  const phone = await Phone.withFamily([{}], options);
  phone.app.player.prefer({ layerId: 'rain' });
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
    story.slice(-50).forEach(({ main, layer }, step) => {
      expect(main.volume).toBeCloseTo(1 - step / 50);
      expect(layer.volume).toBeCloseTo(0.4 * main.volume);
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
    expect([phone.main.volume, phone.layer.volume]).toEqual([0, 0]);

    pause.mockRestore();
    await phone.pass(1);
    expect(phone.main.isSounding).toBe(false);
    expect(phone.sounded.at(-1).main.volume).toBe(0);

    phone.main.setPlaying(true);
    await phone.pass(1);
    expect(phone.sounded.at(-5).main.volume).toBe(1);
    expect(phone.sounded.at(-1).layer.volume).toBe(0.4);
  });

  test('"end of chapter" and a seek to 2 s before the end never sound the next chapter', async () => {
    const phone = await withRain({ platform });
    phone.app.player.setTimer('chapter');
    phone.app.player.seek(298_000);
    await phone.pass(20);

    expect(phone.sounded.every(({ main }) => main.uri.includes('ship-1'))).toBe(true);
    expect(phone.sounded.at(-1).main.volume).toBe(1);
    expect(phone.sounded.at(-1).layer.volume).toBeLessThan(0.02);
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
  expect(phone.sounded.at(-1)).toMatchObject({ main: { volume: 1 }, layer: { volume: 0.4 } });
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
  expect(phone.app.player.sleepTimer.getState()).toEqual({ choice: 5, leftMs: 180_000 });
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
