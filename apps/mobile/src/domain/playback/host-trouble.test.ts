import { Phone } from '@/test/phone';

async function streamingLocked(platform) {
  const phone = (await Phone.withFamily([{}], { platform })).streamOnly();
  await phone.play();
  await phone.pass(60);
  phone.clock.timersFrozen = platform === 'android';
  return phone;
}

describe.each(['android', 'ios'])('on a locked %s phone', (platform) => {
  test('after 15 s without Wi-Fi, the reason stays and the lock screen’s Play goes on', async () => {
    const phone = await streamingLocked(platform);
    await phone.set({ host: 'offline' });
    await phone.pass(15);
    await phone.set({ host: 'healthy' });
    await phone.pass(2);
    expect(phone.playback).toMatchObject({ phase: 'paused', problem: 'interrupted' });

    phone.main.setPlaying(true);
    await phone.pass(2);
    expect(phone.main).toMatchObject({ isSounding: true, volume: 1, positionMs: 62_000 });
    expect(phone.playback.problem).toBeNull();
  });

  test('a scrub to the very end leads to the next chapter', async () => {
    const phone = await streamingLocked(platform);
    // The ending is reported before the new position.
    phone.main.finish();
    await phone.pass(2);
    expect(phone.playback).toMatchObject({ index: 1, phase: 'playing', problem: null });
  });

  test('a stream that starves and then claims its end is not an ending', async () => {
    const phone = await streamingLocked(platform);
    phone.isStalled = true;
    await phone.pass(3);
    phone.main.finish();
    await phone.pass(1);
    expect(phone.playback).toMatchObject({ index: 0, positionMs: 60_000, problem: 'offline' });
  });
});

test('the lock screen’s Play goes on even when nothing told the app that the host is back', async () => {
  const phone = await streamingLocked('android');
  phone.failsToStream = () => true;
  phone.host = () => Promise.reject(new TypeError('Network request failed'));
  await phone.pass(15);
  Object.assign(phone, { failsToStream: () => false, host: phone.healthyHost });
  phone.main.setPlaying(true);
  await phone.pass(245);
  expect(phone.playback).toMatchObject({ index: 1, phase: 'playing' });
  expect(phone.bookedSeconds()).toBe(300);
});

test('offline, a downloaded chapter scrubbed to its end leads to the next', async () => {
  const phone = await Phone.withFamily([{}], { chapterSec: 30 });
  await phone.set({ subscription: 'yearly' });
  await phone.download();
  await phone.set({ host: 'offline' });
  await phone.play();
  await phone.pass(2);
  phone.main.finish();
  await phone.pass(2);
  expect(phone.playback).toMatchObject({ index: 1, phase: 'playing' });
});

test('rain that the host fails to send comes back by itself', async () => {
  const phone = await streamingLocked('android');
  phone.failsToStream = (uri) => uri.includes('rain');
  phone.host = async () => new Response(null, { status: 500 });
  phone.app.profiles.prefer({ ambienceId: 'rain' });
  await phone.pass(1);
  expect(phone.ambience.isSounding).toBe(false);
  Object.assign(phone, { failsToStream: () => false, host: phone.healthyHost });
  await phone.pass(3);
  expect(phone.ambience).toMatchObject({ isSounding: true, volume: 0.4 });
});
