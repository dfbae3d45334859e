import { Phone } from '@/test/phone';

const platforms = ['android', 'ios'];

async function lockedWithRain(platform, chapterSec = 30) {
  const phone = await Phone.withFamily([{}], { platform, chapterSec });
  phone.audio.podcast = 'playing';
  phone.app.profiles.prefer({ ambienceId: 'rain' });
  await phone.play();
  phone.clock.timersFrozen = platform === 'android';
  await phone.pass(5);
  expect(phone.audio.sounding).toHaveLength(2);
  return phone;
}

async function expectPausedAt(phone, positionMs) {
  await phone.settle();
  phone.sounded = [];
  await phone.pass(15);
  expect(phone.sounded).toEqual([]);
  expect(phone.playback).toMatchObject({ index: 0, phase: 'paused', problem: null, positionMs });
  expect(phone.place('ship-1').positionMs).toBe(positionMs);
}

test('a podcast that Fanoos interrupted stays silent after the sleep timer', async () => {
  const phone = await lockedWithRain('android');
  phone.app.player.setTimer('chapter');
  await phone.pass(30);
  expect(phone.audio).toMatchObject({ sounding: [], podcast: 'stopped' });
});

test.each(platforms)('on %s, losing the headphones pauses both sounds', async (platform) => {
  const phone = await lockedWithRain(platform);
  phone.audio.unplugHeadphones();
  await expectPausedAt(phone, 5000);
});

describe.each(platforms)('during a call on %s', (platform) => {
  test.each([
    ['the app', (phone) => phone.app.player.resume()],
    ['the lock screen', (phone) => phone.main.setPlaying(true)],
  ])('Play from %s waits for the call to end', async (_, pressPlay) => {
    const phone = await lockedWithRain(platform);
    await phone.startCall();
    pressPlay(phone);
    await expectPausedAt(phone, 5000);
    await phone.endCall();
    expect(phone.audio.sounding).toHaveLength(2);
  });
});

describe('a headset’s button that reaches Android’s second player', () => {
  test('pauses both sounds, and starts both again', async () => {
    const phone = await lockedWithRain('android');
    for (const positionMs of [5000, 7000]) {
      phone.ambience.setPlaying(false);
      await expectPausedAt(phone, positionMs);
      phone.ambience.setPlaying(true);
      await phone.settle();
      await phone.pass(2);
      expect(phone.audio.sounding.filter(({ volume }) => volume > 0)).toHaveLength(2);
    }
  });

  test('is not confused with changing the soundscape or turning it off', async () => {
    const phone = await lockedWithRain('android');
    for (const ambienceId of ['wind', null, 'rain']) {
      phone.app.profiles.prefer({ ambienceId });
      await phone.pass(1);
    }
    expect(phone.playback).toMatchObject({ phase: 'playing', positionMs: 8000 });
  });
});

describe('at a chapter’s end on an iPhone', () => {
  test.each([
    ['before', true],
    ['after', false],
  ])('the story runs on when "not playing" comes %s the ending', async (_, stopsBeforeEnding) => {
    const phone = await lockedWithRain('ios');
    phone.main.stopsBeforeEnding = stopsBeforeEnding;
    phone.sounded = [];
    await phone.pass(60);
    expect(phone.playback).toMatchObject({ index: 2, phase: 'playing' });
    expect(phone.place('ship-1').finishedOn).toHaveLength(1);
    expect(phone.sounded.filter(({ ambience }) => ambience)).toHaveLength(300);
  });

  test('a real Pause in the last moment holds', async () => {
    const phone = await lockedWithRain('ios');
    await phone.pass(24.8);
    phone.main.setPlaying(false);
    await phone.pass(2);
    await expectPausedAt(phone, 29_800);
  });
});
