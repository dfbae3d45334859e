import { missedStory } from '@/domain/playback/passing-over';
import { duaStep } from '@/domain/routine/steps/dua';
import { soundscapeStep } from '@/domain/routine/steps/soundscape';
import { storyStep } from '@/domain/routine/steps/story';
import { evening } from '@/domain/routine/test/evening';
import { Phone } from '@/test/phone';
import { readied, slowLine } from './test/slow-line';

const steps = [duaStep(), storyStep('full'), soundscapeStep(5)];

const cuts = {
  'is turned off': (phone) => phone.set({ host: 'offline' }),
  'goes silent': (phone) =>
    Object.assign(phone, { isStalled: true, host: () => new Promise(() => {}) }),
};

describe.each(['android', 'ios'])('on a locked %s phone', (platform) => {
  const lock = (phone) => {
    phone.background.fire();
    phone.clock.timersFrozen = platform === 'android';
  };

  test.each(Object.entries(cuts))(
    'a routine plays to its end when the Wi-Fi %s',
    async (_, cut) => {
      const { phone, play, booked } = await evening({ steps, platform });
      slowLine(phone);
      await play();
      lock(phone);
      await phone.pass(10);
      await cut(phone);
      await phone.pass(400);
      expect(phone.playback).toMatchObject({ phase: 'ended', passedOver: [] });
      expect(booked()).toEqual([
        ['lying-down', 8],
        ['milk-1', 30],
        ['milk-2', 30],
        ['milk-3', 30],
        ['rain', 300],
      ]);
    },
  );

  test.each(Object.entries(cuts))(
    'a stream goes on from its file when the Wi-Fi %s',
    async (_, cut) => {
      const phone = await Phone.withFamily([{}], { platform, chapterSec: 30 });
      await phone.play();
      lock(phone);
      await phone.pass(10);
      expect(phone.main.uri).toMatch(/^https/);
      await cut(phone);
      phone.sounded = [];
      await phone.pass(3);
      expect(phone.main).toMatchObject({ uri: expect.stringMatching(/^file/), volume: 1 });
      expect(phone.main.positionMs).toBeGreaterThan(10_500);
      expect(phone.main.positionMs).toBeLessThanOrEqual(13_000);
      await phone.pass(90);
      expect(phone.playback.phase).toBe('ended');
      expect(phone.bookedSeconds()).toBeGreaterThanOrEqual(89);
    },
  );
});

test('offline, Pause, Play and Next go on within the story that was started', async () => {
  const phone = await Phone.withFamily([{}], { chapterSec: 30 });
  await phone.play();
  await phone.pass(10);
  phone.app.player.pause();
  await phone.set({ host: 'offline' });
  expect(phone.app.player.resume()).toBeNull();
  await phone.pass(1);
  expect(phone.playback).toMatchObject({ phase: 'playing', positionMs: 10_800 });
  expect(phone.app.player.next()).toBeNull();
  await phone.pass(1);
  expect(phone.playback).toMatchObject({ phase: 'playing', index: 1 });
});

describe('readied audio is not a download', () => {
  test('offline, a story that has ended, or that a kill cut short, needs internet', async () => {
    const phone = await Phone.withFamily([{}], { chapterSec: 30 });
    await phone.play();
    await phone.set({ host: 'offline' });
    await phone.pass(95);
    expect(phone.playback.phase).toBe('ended');
    expect(phone.app.player.resume()).toBe('offline');
    await phone.launch();
    expect(readied(phone).sort()).toEqual(['ship-1', 'ship-2', 'ship-3']);
    expect(await phone.play()).toBe('offline');
  });

  test('a routine that starts offline says that its story needs internet', async () => {
    const { phone, play, sounding } = await evening({ steps });
    await phone.play(phone.soundscape('rain'));
    await phone.pass(1);
    expect(readied(phone)).toContain('milk-1');
    await phone.set({ host: 'offline' });
    await play(1);
    expect([sounding(), missedStory(phone.playback).step.track.id]).toEqual(['rain', 'milk-1']);
  });

  test('a lapse still stops a Premium story at the end of its chapter', async () => {
    const phone = await Phone.withFamily([{}], { chapterSec: 30 });
    await phone.set({ subscription: 'yearly' });
    await phone.play(phone.story('well'));
    await phone.set({ subscription: null });
    await phone.pass(35);
    expect(readied(phone)).toContain('well-2');
    expect(phone.playback).toMatchObject({ index: 1, phase: 'paused', problem: 'premium' });
  });
});
