import { missedStory } from '@/domain/playback/passing-over';
import { duaPlaylist } from '@/domain/playlist/playlist';
import { duaStep } from './steps/dua';
import { soundscapeStep } from './steps/soundscape';
import { storyStep } from './steps/story';
import { evening } from './test/evening';

async function withRainCached() {
  const night = await evening({ steps: [duaStep(), storyStep('full'), soundscapeStep(5)] });
  night.phone.files.cache.data.set('rain.20s.wav', [0]);
  await night.phone.app.media.rescan();
  return night;
}

const hang = () => new Promise(() => {});
const troubles = {
  'is known to be off': [1, (phone) => phone.set({ host: 'offline' })],
  fails: [1, (phone) => Object.assign(phone, { failsToStream: () => true })],
  hangs: [4.4, (phone) => Object.assign(phone, { isStalled: true, host: hang })],
  'hangs on audio alone': [
    10.4,
    (phone) =>
      Object.assign(phone, {
        isStalled: true,
        host: (url, init) => (url.endsWith('manifest') ? phone.healthyHost(url, init) : hang()),
      }),
  ],
};

test.each(Object.entries(troubles))(
  'when the host %s, the rain soon comes, the story is said to be missed, and it can be heard later',
  async (_, [seconds, begin]) => {
    const { phone, play, sounding, booked } = await withRainCached();
    await begin(phone);
    await play(seconds);
    expect(sounding()).toBe('rain');
    const missed = missedStory(phone.playback);
    expect(missed.step.track.id).toBe('milk-1');

    Object.assign(phone, { isStalled: false, failsToStream: () => false, host: phone.healthyHost });
    await phone.set({ host: 'healthy' });
    expect(phone.app.player.goTo(missed.step)).toBeNull();
    await phone.pass(95);
    expect(booked().map(([id]) => id)).toEqual(['milk-1', 'milk-2', 'milk-3']);
    expect([sounding(), missedStory(phone.playback)]).toEqual(['rain', undefined]);
  },
);

test('a slow line that answers is waited for', async () => {
  const { phone, setSteps, play, sounding } = await withRainCached();
  await setSteps([storyStep('micro'), soundscapeStep(5)]);
  phone.isStalled = true;
  await play(7);
  phone.isStalled = false;
  await phone.pass(1);
  expect(sounding()).toBe('milk-micro');
});

test('with nothing on the device, a hanging host is given up after 10 s in all', async () => {
  const { phone, play } = await evening();
  Object.assign(phone, { isStalled: true, host: hang });
  await play(10);
  expect(phone.playback).toMatchObject({ phase: 'paused', problem: 'offline' });
});

describe.each([
  ['paused in its rain', 60],
  ['played to its end', 340],
])('last night’s routine, %s and left open,', (_, seconds) => {
  async function nextEvening(timersFrozen) {
    const night = await evening({ steps: [duaStep(), storyStep('micro'), soundscapeStep(5)] });
    await night.play(seconds);
    night.phone.app.player.pause();
    night.phone.clock.timersFrozen = timersFrozen;
    await night.skipTo('2027-01-07T20:00');
    return night;
  }

  test('is put away, and the bedtime button plays tonight’s', async () => {
    const { phone, play, sounding } = await nextEvening(false);
    expect(phone.playback.playlist).toBeNull();
    await play(10);
    expect(sounding()).toBe('gift-micro');
  });

  test('isn’t brought back by the lock screen', async () => {
    const { phone, sounding } = await nextEvening(true);
    phone.main.setPlaying(true);
    await phone.settle();
    expect([sounding(), phone.playback.playlist]).toEqual([null, null]);
  });
});

test('rain for the whole night outlasts 05:00 and an alarm', async () => {
  const { phone, play, skipTo, sounding } = await evening({ steps: [soundscapeStep('all-night')] });
  await play(5);
  await skipTo('2027-01-07T05:30');
  await phone.startCall();
  await phone.pass(30);
  await phone.endCall();
  await phone.pass(1);
  expect(sounding()).toBe('rain');
});

test('its rain keeps its level and its minutes through the tile, and so does another tile its level', async () => {
  const { phone, play } = await evening();
  await play(90);
  phone.app.player.pause();
  await phone.play(phone.soundscape('rain'));
  expect(phone.main).toMatchObject({ isSounding: true, volume: 0.4 });
  expect(phone.playback.stepLeftMs).toBeLessThan(29 * 60_000);
  await phone.play(phone.soundscape('wind'));
  await phone.pass(1);
  expect(phone.main).toMatchObject({ uri: expect.stringContaining('wind'), volume: 0.4 });
});

test.each([
  ['on', () => {}, 13],
  ['on and off', (player) => player.leaveStep(), 1],
])('with Say it with me turned %s during its du’a, the story follows', async (_, then, seconds) => {
  const { phone, play, sounding } = await evening();
  await play(2);
  await phone.play(duaPlaylist(phone.manifest.duas[0], 'practice'));
  expect(sounding()).toBe('lying-down-practice');
  then(phone.app.player);
  await phone.pass(seconds);
  expect(sounding()).toBe('milk-micro');
});

test.each([
  ['while it plays keeps', false, 'rain'],
  ['after a pause brings none of', true, null],
])('picking its story %s the rain after it', async (_, isPaused, expected) => {
  const { phone, play, sounding } = await evening();
  await play(14);
  if (isPaused) phone.app.player.pause();
  await phone.play(phone.story('milk', 'micro'));
  await phone.pass(30);
  expect(sounding()).toBe(expected);
});
