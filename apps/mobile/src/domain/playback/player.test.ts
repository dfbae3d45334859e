import { Phone } from '@/test/phone';

describe.each(['android', 'ios'])('on %s', (platform) => {
  const family = (children = [{}], options = {}) =>
    Phone.withFamily(children, { platform, ...options });

  test('chapters run on, and the sound stops at the story’s end', async () => {
    const phone = await family([{}], { chapterSec: 30 });
    phone.app.profiles.prefer({ ambienceId: 'rain' });
    await phone.play();
    await phone.pass(120);

    expect(phone.playback.phase).toBe('ended');
    expect([phone.main.isSounding, phone.ambience.isSounding]).toEqual([false, false]);
    expect(phone.sessions().map(({ itemId, seconds }) => [itemId, seconds])).toEqual([
      ['ship-1', 30],
      ['ship-2', 30],
      ['ship-3', 30],
    ]);
    expect(phone.main.lockScreenCard).toMatchObject({ title: 'Part 3', artist: 'The Ship' });
  });

  test.each([3, 9.6, 10, 17, 59.8, 299.8, 304])(
    'killed after %s s, at most 10 s is lost',
    async (seconds) => {
      const phone = await family();
      await phone.play();
      await phone.pass(seconds);
      const { index, positionMs } = phone.playback;
      await phone.launch();

      expect(positionMs - (phone.place(`ship-${index + 1}`)?.positionMs ?? 0)).toBeLessThanOrEqual(
        10_000,
      );
      expect(seconds - phone.bookedSeconds()).toBeLessThanOrEqual(10);
      expect(phone.bookedSeconds()).toBeLessThanOrEqual(seconds);
    },
  );

  test('a resumed chapter sounds nothing from its start, and saves no 0 while it loads', async () => {
    const phone = (await family()).streamOnly();
    await phone.play();
    await phone.pass(100);
    phone.app.player.stop();
    phone.isStalled = true;
    await phone.play();
    phone.app.player.pause();
    expect(phone.place('ship-1').positionMs).toBe(100_000);

    phone.app.player.resume();
    expect(phone.main.volume).toBe(0);
    phone.isStalled = false;
    await phone.pass(1.2);
    expect(phone.main).toMatchObject({ positionMs: 101_000, volume: 1 });
  });

  test.each(['an error', 'a false ending'])(
    'a connection lost at 40%% with %s stays at 40%%',
    async (how) => {
      const phone = (await family()).streamOnly();
      await phone.play();
      await phone.pass(120);
      if (how === 'a false ending') phone.main.finish();
      await phone.set({ host: 'offline' });
      await phone.pass(5);

      expect(phone.playback).toMatchObject({
        phase: 'paused',
        index: 0,
        positionMs: 120_000,
        problem: 'offline',
      });
      expect(phone.place('ship-1')).toMatchObject({ positionMs: 120_000, finishedOn: [] });

      await phone.set({ host: 'healthy' });
      await phone.pass(5);
      expect(phone.main.isSounding).toBe(false);
      phone.app.player.resume();
      await phone.pass(1);
      expect(phone.playback).toMatchObject({
        phase: 'playing',
        positionMs: 121_000,
        problem: null,
      });
    },
  );

  test('a stall adds no time, and a long one gives up', async () => {
    const phone = (await family()).streamOnly();
    await phone.play();
    await phone.pass(20);
    phone.isStalled = true;
    await phone.pass(4);
    expect(phone.playback.phase).toBe('loading');
    phone.isStalled = false;
    await phone.pass(10.2);
    expect(phone.main.hasAudioFocus).toBe(true);

    phone.isStalled = true;
    await phone.pass(12);
    expect(phone.playback).toMatchObject({ phase: 'paused', problem: 'offline' });
    expect(phone.bookedSeconds()).toBe(30);
  });

  test('60 s, a seek of 2 minutes and 60 s more count as 120 s', async () => {
    const phone = await family();
    await phone.play();
    await phone.pass(60);
    phone.app.player.seek(180_000);
    await phone.settle();
    await phone.pass(60);
    phone.app.player.pause();
    await phone.settle();
    expect(phone.bookedSeconds()).toBe(120);
    expect(phone.place('ship-1').positionMs).toBe(240_000);
  });

  test('a call pauses both channels and saves, and both come back', async () => {
    const phone = await family();
    phone.app.profiles.prefer({ ambienceId: 'rain' });
    await phone.play();
    await phone.pass(7);
    await phone.startCall();
    expect(phone.playback.phase).toBe('paused');
    expect([phone.main.isSounding, phone.ambience.isSounding]).toEqual([false, false]);
    expect(phone.place('ship-1').positionMs).toBe(7000);
    expect(phone.bookedSeconds()).toBe(7);

    await phone.endCall();
    expect([phone.main.isSounding, phone.ambience.isSounding]).toEqual([true, true]);
  });

  test('the lock screen’s Pause stops the rain too, and its Play regains audio focus', async () => {
    const phone = await family();
    phone.app.profiles.prefer({ ambienceId: 'rain' });
    await phone.play();
    await phone.pass(2);
    expect(phone.ambience.isSounding).toBe(true);
    phone.main.setPlaying(false);
    await phone.settle();
    expect(phone.ambience.isSounding).toBe(false);
    phone.main.setPlaying(true);
    await phone.settle();
    expect(phone.main.hasAudioFocus).toBe(true);
  });

  test('ten fast taps on different stories leave the last one playing', async () => {
    const phone = await family();
    await phone.play();
    await phone.pass(200);
    const taps = ['gift', 'milk', 'ship'].flatMap((id) => [2, 1, 0].map((index) => [id, index]));
    for (const [id, index] of taps) phone.app.player.play(phone.story(id), index);
    await phone.play(phone.story('milk', 'micro'));
    phone.sounded = [];
    await phone.pass(6);

    expect(phone.sounded.filter(({ main }) => main.uri.includes('milk-micro'))).toHaveLength(30);
    expect(phone.playback).toMatchObject({ phase: 'playing', positionMs: 6000 });
    expect(Object.keys(phone.app.progress.places(phone.childId()).getState())).toEqual(['ship-1']);
  });

  test.each([3, 4])('%i fast taps on Play and Pause end as the last one asked', async (taps) => {
    const phone = await family();
    await phone.play();
    await phone.pass(1);
    for (let tap = 0; tap < taps; tap++) phone.app.player[tap % 2 ? 'resume' : 'pause']();
    await phone.pass(1);
    expect(phone.main.isSounding).toBe(taps === 4);
    expect(phone.playback.phase).toBe(taps === 4 ? 'playing' : 'paused');
  });
});

test('completion takes playback at 95%, and a replay leaves its date alone', async () => {
  const phone = await Phone.withFamily();
  await phone.play();
  phone.app.player.pause();
  phone.app.player.seek(290_000);
  await phone.pass(1);
  expect(phone.place('ship-1').finishedOn).toEqual([]);

  phone.app.player.resume();
  await phone.pass(12);
  expect(phone.place('ship-1').finishedOn).toEqual(['2027-01-06']);

  await phone.play();
  expect(phone.playback).toMatchObject({ index: 0, positionMs: 0 });
  await phone.pass(301);
  expect(phone.place('ship-1').finishedOn).toEqual(['2027-01-06']);
});

test('a session under 5 s is discarded', async () => {
  const phone = await Phone.withFamily();
  await phone.play();
  await phone.pass(4.8);
  phone.app.player.pause();
  await phone.settle();
  expect(phone.sessions()).toEqual([]);
});

test('switching child stops the sound, books it to the listener and silences the lock screen', async () => {
  const phone = await Phone.withFamily([{}, { name: 'Yusuf' }]);
  await phone.play();
  await phone.pass(30);
  phone.app.profiles.choose(phone.childId(1));
  await phone.settle();
  phone.main.setPlaying(true);
  await phone.pass(10);

  expect(phone.sounded.filter(({ main }) => main.volume > 0)).toHaveLength(150);
  expect(phone.main.isSounding).toBe(false);
  expect([phone.bookedSeconds(0), phone.bookedSeconds(1)]).toEqual([30, 0]);
  expect(phone.place('ship-1', 1)).toBeUndefined();
});

test('Play during a call on iOS stays paused', async () => {
  const phone = await Phone.withFamily([{}], { platform: 'ios' });
  await phone.startCall();
  await phone.play();
  expect(phone.playback).toMatchObject({ phase: 'paused', problem: null });
});

test('rain outlasts the Wi-Fi going off, and every turn of the loop counts', async () => {
  const phone = await Phone.withFamily();
  await phone.play(phone.soundscape('rain'));
  await phone.pass(5);
  await phone.set({ host: 'offline' });
  await phone.pass(95.2);
  expect(phone.main.isSounding).toBe(true);
  phone.app.player.pause();
  await phone.settle();
  expect(phone.bookedSeconds()).toBe(100);
});

test('nothing locked plays, and asking leaves what is playing alone', async () => {
  const phone = await Phone.withFamily();
  phone.app.profiles.prefer({ ambienceId: 'ocean' });
  await phone.play();
  for (const playlist of [
    phone.story('well'),
    phone.soundscape('ocean'),
    phone.dua('last-words'),
  ]) {
    expect(await phone.play(playlist)).toBe('premium');
  }
  expect(phone.sounded).toHaveLength(3);
  expect(
    phone.sounded.every(({ main, ambience }) => main.uri.includes('ship-1') && !ambience),
  ).toBe(true);
});
