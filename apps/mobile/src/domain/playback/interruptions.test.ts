import { Phone } from '@/test/phone';

async function withRain(platform, options = {}) {
  const phone = await Phone.withFamily([{}, {}], { platform, chapterSec: 30, ...options });
  phone.streamOnly();
  phone.app.profiles.prefer({ ambienceId: 'rain' });
  phone.clock.timersFrozen = platform === 'android';
  await phone.play();
  return phone;
}

test.each(['android', 'ios'])(
  'on %s, the lock screen’s Pause holds between two chapters',
  async (platform) => {
    const phone = await withRain(platform);
    await phone.pass(30);
    expect(phone.playback).toMatchObject({ index: 1, phase: 'loading' });
    phone.main.setPlaying(false);
    await phone.pass(0.2);
    phone.sounded = [];
    await phone.pass(60);
    expect(phone.sounded).toEqual([]);
    expect(phone.playback).toMatchObject({ phase: 'paused', problem: null });
  },
);

test('rain doesn’t go on under a story that has stalled, and returns with it', async () => {
  const phone = await withRain('android');
  await phone.pass(5);
  phone.isStalled = true;
  phone.sounded = [];
  await phone.pass(120);
  expect(phone.sounded.length).toBeLessThanOrEqual(11);
  phone.isStalled = false;
  await phone.pass(1);
  expect(phone.ambience.isSounding).toBe(true);
});

test('a long call that ends back in the app keeps the timer', async () => {
  const phone = await withRain('ios');
  phone.app.player.setTimer(5);
  await phone.startCall();
  phone.clock.advance(50 * 60_000);
  phone.foreground.fire();
  await phone.endCall();
  expect(phone.app.player.sleepTimer.getState().choice).toBe(5);
});

test('one failed refresh doesn’t stop the story on a locked Android phone', async () => {
  const phone = await withRain('android');
  phone.host = async () => new Response(null, { status: 503 });
  await phone.app.catalog.refresh();
  phone.host = phone.healthyHost;
  await phone.pass(35);
  expect(phone.playback).toMatchObject({ index: 1, phase: 'playing' });
});

test('the next child gets the whole timer', async () => {
  const phone = await withRain('android', { chapterSec: 300 });
  phone.app.player.setTimer(5);
  await phone.pass(295);
  phone.app.profiles.choose(phone.childId(1));
  await phone.play();
  await phone.pass(60);
  expect(phone.main).toMatchObject({ isSounding: true, volume: 1 });
});

test('Next chapter resumes that chapter’s own place', async () => {
  const phone = await withRain('android');
  await phone.play(phone.story(), 1);
  await phone.pass(20);
  await phone.play();
  phone.app.player.next();
  expect(phone.playback).toMatchObject({ index: 1, positionMs: 20_000 });
});
