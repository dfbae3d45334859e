import fc from 'fast-check';
import { MOST_READY_BYTES } from '@/domain/media/ready-cache';
import { duaStep } from '@/domain/routine/steps/dua';
import { soundscapeStep } from '@/domain/routine/steps/soundscape';
import { storyStep } from '@/domain/routine/steps/story';
import { evening } from '@/domain/routine/test/evening';
import { audioRequests, readied, slowLine } from './test/slow-line';

const steps = [duaStep(), storyStep('full'), soundscapeStep(5)];
const TONIGHT = ['lying-down', 'milk-1', 'milk-2', 'milk-3', 'rain'];

const openPage = (phone, id) => phone.app.readying.expect(phone.story(id).steps[0].track);
const allOf = (phone, ...ids) => ({
  origin: 'play-all',
  timer: null,
  steps: ids.flatMap((id) => phone.story(id).steps),
});

test('the open page comes first, then what each tap on Home starts with, then the rest', async () => {
  const { phone } = await evening({ steps });
  phone.app.progress.save(phone.childId(), 'ship-2', 9000, false);
  const redraw = jest.fn();
  phone.app.circumstances.subscribe(redraw);
  openPage(phone, 'gift');
  await phone.pass(1);
  expect(audioRequests(phone)).toEqual(['gift-1', 'lying-down', 'ship-2', ...TONIGHT.slice(1)]);
  expect(redraw).not.toHaveBeenCalled();
});

test('a readied routine plays from files, keeps its du’a and rain, and asks for nothing twice', async () => {
  const { phone, play } = await evening({ steps });
  await phone.pass(1);
  await phone.launch();
  await phone.pass(1);
  await play(30);
  expect(phone.sounded.filter(({ main }) => !main.uri.startsWith('file:'))).toEqual([]);
  expect(audioRequests(phone)).toEqual(TONIGHT);
  await phone.set({ host: 'offline' });
  await phone.launch();
  expect(await phone.play(phone.dua('lying-down'))).toBeNull();
  expect(await phone.play(phone.soundscape('rain'))).toBeNull();
});

test('readied rain is kept from its first play, though the Wi-Fi goes as it begins', async () => {
  const { phone } = await evening({ steps });
  await phone.pass(1);
  phone.app.media.traffic.expect('cover');
  phone.app.player.play(phone.soundscape('rain'));
  await phone.set({ host: 'offline' });
  await phone.pass(0.2);
  await phone.launch();
  expect(await phone.play(phone.soundscape('rain'))).toBeNull();
});

test('another story for tonight, and the next night’s, are readied in their turn', async () => {
  const { phone, who, play, skipTo } = await evening({ steps: [storyStep('micro')] });
  phone.app.bedtime.tonight.swap(who(), 0, 'gift');
  await play(25);
  expect(readied(phone)).toEqual(['gift-micro']);
  await skipTo('2027-01-07T19:00');
  await phone.pass(1);
  expect(readied(phone)).toEqual(['gift-micro', 'milk-micro']);
});

test.each([
  ['on mobile data', (phone) => phone.set({ isOnMobileData: true })],
  ['in the background', (phone) => phone.background.fire()],
  ['in the Parent Zone', (phone) => phone.app.gate.tryPin('1234')],
  ['on a phone that is nearly full', (phone) => Object.assign(phone.files, { free: 40e6 })],
])('%s nothing is fetched on a guess', async (_, arrange) => {
  const { phone } = await evening({ steps });
  await arrange(phone);
  openPage(phone, 'gift');
  await phone.pass(30);
  expect(audioRequests(phone)).toEqual([]);
});

test('nothing is fetched for a story that is locked or hidden', async () => {
  const { phone } = await evening({ steps: [storyStep('micro')] });
  await phone.app.finding.hiding.hideStory(phone.childId(), 'milk', true);
  openPage(phone, 'well');
  await phone.pass(5);
  expect(audioRequests(phone)).toEqual(['gift-micro']);
});

test('mobile data pays for all of a routine, and for one step ahead of anything else', async () => {
  const { phone, play } = await evening({ steps });
  await phone.set({ isOnMobileData: true });
  await phone.play(allOf(phone, 'ship', 'gift'));
  await phone.pass(5);
  expect(audioRequests(phone)).toEqual(['ship-2', 'ship-1']);
  await play(5);
  expect(audioRequests(phone).slice(2).sort()).toEqual(TONIGHT);
});

describe('on a slow line', () => {
  async function readyingMilk() {
    const { phone } = await evening({ steps: [storyStep('full')], chapterSec: 300 });
    const onLine = slowLine(phone);
    await phone.pass(2);
    expect(onLine()).toEqual(['milk-1']);
    return { phone, onLine };
  }

  test('a tap has the line to itself until it sounds, and no byte is fetched twice', async () => {
    const { phone, onLine } = await readyingMilk();
    phone.isStalled = true;
    phone.app.player.play(phone.story('milk'));
    expect(onLine()).toEqual([]);
    await phone.pass(1);
    expect(onLine()).toEqual([]);
    phone.isStalled = false;
    await phone.pass(0.2);
    expect(onLine()).toEqual(['milk-2']);
    await phone.pass(13);
    expect(onLine()).toEqual(['milk-1']);
    expect(phone.requests.findLast(({ url }) => url.includes('milk')).Range).toBe('bytes=320000-');
  });

  test('a picture has it until it comes, but not for ever', async () => {
    const { phone, onLine } = await readyingMilk();
    const { traffic } = phone.app.media;
    traffic.expect('cover');
    await phone.pass(1);
    expect(onLine()).toEqual([]);
    traffic.settle('cover');
    await phone.pass(0.2);
    expect(onLine()).toEqual(['milk-1']);
    traffic.expect('out of sight');
    await phone.pass(2.2);
    expect(onLine()).toEqual(['milk-1']);
  });

  test('a stream that starves whenever it shares the line is soon left alone', async () => {
    const { phone, onLine } = await readyingMilk();
    await phone.play();
    phone.clock.timersFrozen = true;
    let stalls = 0;
    for (let step = 0; step < 600; step++) {
      phone.isStalled = onLine().length > 0;
      stalls += Number(phone.isStalled);
      await phone.pass(0.2);
    }
    expect(stalls).toBe(6);
  });
});

test('a file that the host has lost holds up no other, and is asked for less and less', async () => {
  const { phone } = await evening({ steps });
  phone.host = (url, init) =>
    url.includes('milk-1') ? new Response(null, { status: 404 }) : phone.healthyHost(url, init);
  await phone.pass(300);
  expect(readied(phone)).toEqual(['lying-down', 'milk-2', 'milk-3', 'rain']);
  expect(audioRequests(phone).filter((name) => name === 'milk-1')).toHaveLength(8);
});

test('a corrected chapter takes the old one’s place, and a withdrawn story goes', async () => {
  const { phone, publish } = await evening({ steps: [storyStep('micro')] });
  await phone.pass(1);
  await publish(({ chapters }) => {
    chapters.find(({ id }) => id === 'milk-micro').audioPath = 'mended.20s.wav';
  });
  await phone.pass(1);
  expect(readied(phone)).toEqual(['mended']);
  await publish(({ withdrawn }) => withdrawn.push('milk'));
  await phone.pass(1);
  expect(readied(phone)).toEqual(['gift-micro']);
});

test('when the system has emptied the folder, the story streams', async () => {
  const { phone, play } = await evening({ steps: [storyStep('full')] });
  await phone.pass(1);
  phone.files.ready.data.clear();
  await play(1);
  expect(phone.playback).toMatchObject({ index: 0, phase: 'playing', passedOver: [] });
});

test('whatever is played, the folder stays within 50 MB and holds what comes next', async () => {
  const ids = fc.shuffledSubarray(['ship', 'milk', 'gift'], { minLength: 1 });
  let mostBytes = 0;
  const property = fc.asyncProperty(
    fc.array(ids, { minLength: 3, maxLength: 3 }),
    async (lists) => {
      const { phone } = await evening({ steps, chapterSec: 1000 });
      const { data, append } = phone.files.ready;
      phone.files.ready.append = async (...piece) => {
        await append(...piece);
        mostBytes = Math.max(
          mostBytes,
          [...data.values()].reduce((sum, file) => sum + file.length, 0),
        );
      };
      for (const list of lists) {
        await phone.play(allOf(phone, ...list));
        await phone.pass(1);
        expect(readied(phone)).toEqual(
          expect.arrayContaining([1, 2, 3].map((n) => `${list[0]}-${n}`)),
        );
        phone.requests = [];
        await phone.pass(5);
        expect(audioRequests(phone)).toEqual([]);
      }
    },
  );
  await fc.assert(property, { seed: 1448, numRuns: 4 });
  expect(mostBytes).toBeGreaterThan(0.9 * MOST_READY_BYTES);
  expect(mostBytes).toBeLessThanOrEqual(MOST_READY_BYTES);
});
