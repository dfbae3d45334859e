import { stepOf } from '@/domain/playlist/playlist';
import { Phone } from '@/test/phone';

const trackOf = ({ steps }) => steps[0].track;
const playlistOf = (...steps) => ({ origin: 'routine', steps, timer: null });

test.each(['android', 'ios'])(
  'on %s with timers frozen, a mixed playlist plays through',
  async (platform) => {
    const phone = await Phone.withFamily([{}], {
      platform,
      chapterSec: 100,
      time: '2027-01-06T20:00',
    });
    await phone.play();
    await phone.pass(50);
    phone.clock.timersFrozen = true;
    phone.sounded = [];
    await phone.play(
      playlistOf(
        stepOf(trackOf(phone.dua('lying-down'))),
        stepOf(trackOf(phone.story()), { from: 'saved' }),
        stepOf(trackOf(phone.soundscape('rain')), { until: { minutes: 5 }, level: 'quiet' }),
        ...phone.story('milk', 'micro').steps,
      ),
    );
    await phone.pass(7 * 60);

    expect(phone.sessions().map(({ itemId, seconds }) => [itemId, seconds])).toEqual([
      ['ship-1', 50],
      ['lying-down', 8],
      ['ship-1', 50],
      ['rain', 300],
      ['milk-micro', 20],
    ]);
    const volumesOf = (id) =>
      phone.sounded.filter(({ main }) => main.uri.includes(id)).map(({ main }) => main.volume);
    expect(new Set(volumesOf('rain').slice(0, -49))).toEqual(new Set([0.4]));
    expect(volumesOf('rain').at(-25)).toBeCloseTo(0.2);
    expect(new Set(volumesOf('milk'))).toEqual(new Set([1]));
    expect(phone.playback.phase).toBe('ended');
    expect(phone.app.player.sleepTimer.getState().choice).toBeNull();
  },
);

test.each([
  ['skip', { index: 2, phase: 'playing', problem: null }],
  ['stop', { index: 1, phase: 'paused', problem: 'premium' }],
])('a refused step can %s', async (ifRefused, expected) => {
  const phone = await Phone.withFamily();
  const tracks = [phone.dua('lying-down'), phone.story('well'), phone.story()].map(trackOf);
  await phone.play(playlistOf(...tracks.map((track) => stepOf(track, { ifRefused }))));
  await phone.pass(12);
  expect(phone.playback).toMatchObject(expected);
});

test('a device source plays offline, and is never asked of the host', async () => {
  const phone = await Phone.withFamily();
  const own = { ...trackOf(phone.dua('lying-down')), source: { device: 'mama.8s.wav' } };
  await phone.play(playlistOf(stepOf(own)));
  await phone.pass(1);
  expect(phone.playback.problem).toBe('unplayable');
  expect(phone.main.uri).toMatch(/^file:/);

  phone.files.recordings.data.set('mama.8s.wav', [0]);
  await phone.set({ host: 'offline' });
  await phone.play(playlistOf(stepOf(own)));
  await phone.pass(1);
  expect(phone.main.isSounding).toBe(true);
  expect(phone.requests.filter(({ url }) => url.includes('mama'))).toEqual([]);
});

test.each([false, true])(
  'a chapter left in its last seconds starts from 0 (relaunched: %s)',
  async (isRelaunched) => {
    const phone = await Phone.withFamily([{}], { chapterSec: 108 });
    await phone.play();
    await phone.pass(103);
    phone.app.player.pause();
    await phone.settle();
    if (isRelaunched) await phone.launch();
    await phone.play();
    await phone.pass(10);
    expect(phone.playback).toMatchObject({ index: 0, positionMs: 10_000 });
  },
);

test('a chapter that is run on into starts at 0, wherever it was left', async () => {
  const phone = await Phone.withFamily([{}], { chapterSec: 30 });
  await phone.play(phone.story(), 1);
  await phone.pass(15);
  await phone.play();
  await phone.pass(32.2);
  expect(phone.playback).toMatchObject({ index: 1, positionMs: 2000 });
});

describe.each([0, 2])('with the scrubber held as chapter %i ends', (index) => {
  async function held() {
    const phone = await Phone.withFamily([{}], { chapterSec: 30 });
    await phone.play(phone.story(), index);
    await phone.pass(28);
    phone.app.player.setScrubbing(true);
    await phone.pass(15);
    return phone;
  }

  test('letting go plays from that place in that chapter', async () => {
    const phone = await held();
    phone.app.player.seek(10_000);
    phone.app.player.setScrubbing(false);
    await phone.pass(2);
    expect(phone.playback).toMatchObject({ index, phase: 'playing', positionMs: 12_000 });
  });

  test('a gesture that is cut off lets the story go on', async () => {
    const phone = await held();
    phone.background.fire();
    await phone.pass(2);
    expect(phone.playback).toMatchObject(
      index ? { phase: 'ended' } : { index: 1, phase: 'playing' },
    );
  });
});
