import { createHash } from 'node:crypto';
import { hashedPath } from '@fanoos/catalog';
import { Phone } from '@/test/phone';
import { toneFile } from '../../../../../dev/stand-ins/tone';
import { filesOn, holdBack, states } from './test/subscriber';

const AUDIO = Buffer.from(toneFile(30));
const AUDIO_PATH = hashedPath('ship-1.30s.wav', createHash('sha256').update(AUDIO).digest('hex'));
const CUT_AT = Math.round(AUDIO.length * 0.3);

async function subscriber() {
  const phone = await Phone.withFamily([{}], { chapterSec: 30 });
  await release(phone, { audioPath: AUDIO_PATH });
  await phone.set({ subscription: 'yearly' });
  return phone;
}

async function release(phone, firstChapter) {
  Object.assign(phone.manifest.chapters[0], firstChapter);
  phone.manifest.version += 1;
  await phone.app.catalog.refresh();
}

const download = (phone, count = 1) =>
  phone.download({ steps: phone.story().steps.slice(0, count) });

/** The next request for audio gets this reply. */
function replyOnce(phone, reply) {
  phone.host = async (url, init) => {
    if (!url.endsWith('.wav')) return phone.healthyHost(url, init);
    phone.host = phone.healthyHost;
    return reply();
  };
}

const thirtyPercentThen = (next) => () =>
  new Response(
    new ReadableStream(
      { start: (stream) => stream.enqueue(AUDIO.subarray(0, CUT_AT)), pull: next },
      { highWaterMark: 0 },
    ),
  );
const breaks = (stream) => stream.error(new TypeError('Connection lost'));
const hangs = () => new Promise(() => {});

const savedAudio = (phone) => phone.files.downloads.data.get(AUDIO_PATH);
const lastAudioRequest = (phone) => phone.requests.findLast(({ url }) => url.endsWith('.wav'));

test.each([
  ['breaks', breaks],
  ['ends', (stream) => stream.close()],
  ['hangs', hangs],
])('a download that %s at 30%% fails, and Retry asks only for the rest', async (_, next) => {
  const phone = await subscriber();
  replyOnce(phone, thirtyPercentThen(next));
  await download(phone);
  await phone.pass(11);
  expect(states(phone)).toEqual(['interrupted']);

  await download(phone);
  expect(lastAudioRequest(phone).Range).toBe(`bytes=${CUT_AT}-`);
  expect(states(phone)).toEqual(['done']);
  expect(AUDIO.equals(savedAudio(phone))).toBe(true);
});

test('a relaunch goes on from the bytes already held', async () => {
  const phone = await subscriber();
  replyOnce(phone, thirtyPercentThen(hangs));
  await download(phone);
  await phone.launch();
  expect(lastAudioRequest(phone).Range).toBe(`bytes=${CUT_AT}-`);
  expect(AUDIO.equals(savedAudio(phone))).toBe(true);
});

test('a server that ignores the range gives the whole file once', async () => {
  const phone = await subscriber();
  replyOnce(phone, thirtyPercentThen(breaks));
  await download(phone);
  replyOnce(phone, () => new Response(AUDIO));
  await download(phone);
  expect(AUDIO.equals(savedAudio(phone))).toBe(true);
});

test('a retry never joins bytes from two releases', async () => {
  const phone = await subscriber();
  replyOnce(phone, thirtyPercentThen(breaks));
  await download(phone);
  await release(phone, { audioPath: 'ship-retold.30s.wav' });
  await download(phone);
  expect(lastAudioRequest(phone)).toEqual({ url: expect.stringContaining('ship-retold') });
  expect([...phone.files.downloads.data.keys()].filter((name) => name.includes('.wav'))).toEqual([
    'ship-retold.30s.wav',
  ]);
});

test.each([
  ['a 404 of the right size', () => new Response(AUDIO, { status: 404 })],
  ['a sign-in page', () => new Response('<html>', { headers: { 'Content-Type': 'text/html' } })],
  ['nothing', () => new Response(null)],
  ['other bytes of the right size', () => new Response(Buffer.alloc(AUDIO.length))],
  ['one byte too many', () => new Response(Buffer.concat([AUDIO, Buffer.alloc(1)]))],
  [
    'an endless body',
    () => new Response(new ReadableStream({ pull: (stream) => stream.enqueue(AUDIO) })),
  ],
  [
    'another range',
    () => new Response(AUDIO, { status: 206, headers: { 'Content-Range': 'bytes 5-9/10' } }),
  ],
])('%s never becomes done', async (_, reply) => {
  const phone = await subscriber();
  replyOnce(phone, reply);
  await download(phone);
  expect(states(phone)).toEqual([expect.stringMatching(/server|wrong-file|interrupted/)]);
  expect(savedAudio(phone)).toBeUndefined();
  await download(phone);
  expect(AUDIO.equals(savedAudio(phone))).toBe(true);
});

test('a 10 MB file with 59 MB free is refused, and the queue moves on', async () => {
  const phone = await subscriber();
  await release(phone, { bytes: 10_000_000 });
  phone.files.free = 59_000_000;
  await download(phone, 2);
  expect(states(phone)).toEqual(['no-space', 'done']);
});

test('deleting during a download leaves no file', async () => {
  const phone = await subscriber();
  let arrive = null;
  replyOnce(
    phone,
    thirtyPercentThen((stream) => {
      arrive = () => stream.enqueue(AUDIO.subarray(CUT_AT));
    }),
  );
  await download(phone, 2);
  await phone.pass(1);
  expect(states(phone)).toEqual(['coming', 'done']);
  await phone.app.downloads.removeAll();
  arrive();
  await phone.settle();
  expect([...states(phone), ...phone.files.downloads.data.keys()]).toEqual([]);
});

test('deleting one chapter keeps the cover that another needs', async () => {
  const phone = await subscriber();
  await download(phone, 2);
  await phone.app.downloads.remove(['ship-1']);
  expect([...phone.files.downloads.data.keys()].sort()).toEqual([
    'picture.svg',
    'ship-2.30s.json',
    'ship-2.30s.wav',
  ]);
});

test('a download plays offline after the folder moves and the catalog drops its story', async () => {
  const phone = await subscriber();
  await download(phone);
  phone.manifest.stories.shift();
  phone.manifest.chapters.splice(0, 4);
  await release(phone, {});
  phone.files.container = 'after-update';
  await phone.set({ host: 'offline' });
  await phone.launch();
  await phone.play();
  await phone.pass(1);
  expect(phone.sounded.at(-1).main.uri).toContain('after-update');
});

test('a file that has vanished shows as not downloaded, and streams instead', async () => {
  const phone = await subscriber();
  await download(phone);
  phone.files.downloads.data.delete(AUDIO_PATH);
  await phone.play();
  await phone.pass(1);
  expect(states(phone)).toEqual([]);
  expect(phone.sounded.at(-1).main.uri).toMatch(/^https:/);
});

test('downloads need Premium, and wait for a connection', async () => {
  const phone = await Phone.withFamily([{}], { chapterSec: 30 });
  await download(phone);
  expect(states(phone)).toEqual([]);
  await phone.set({ subscription: 'weekly', host: 'offline' });
  await download(phone);
  expect(states(phone)).toEqual(['offline']);
  await phone.set({ host: 'healthy' });
  expect(states(phone)).toEqual(['done']);
});

test('a chapter downloaded while it streams plays on when the Wi-Fi goes off', async () => {
  const phone = await subscriber();
  await phone.play();
  await phone.pass(10);
  await download(phone);
  await phone.set({ host: 'offline' });
  await phone.pass(5.4);
  expect(phone.playback).toMatchObject({ phase: 'playing', positionMs: 15_000 });
});

test('a download cut while the app was in the background goes on by itself', async () => {
  const phone = await subscriber();
  replyOnce(phone, thirtyPercentThen(hangs));
  await download(phone);
  phone.background.fire();
  await phone.pass(11);
  expect(states(phone)).toEqual(['done']);
});

test.each([
  ['Retry at once', (phone) => phone.app.downloads.retry()],
  ['waiting', (phone) => phone.pass(5)],
])('after the host drops in a download and returns, %s finishes the story', async (_, then) => {
  const phone = await subscriber();
  phone.host = () => Promise.reject(new TypeError('Network request failed'));
  await download(phone, 3);
  expect(states(phone)).toEqual(['interrupted', 'offline', 'offline']);
  phone.host = phone.healthyHost;
  await then(phone);
  await phone.settle();
  expect(states(phone)).toEqual(['done', 'done', 'done']);
});

test.each(['append', 'rename'])('a disk that fills at %s is out of storage', async (write) => {
  const phone = await subscriber();
  const full = jest.spyOn(phone.files.downloads, write).mockRejectedValue(new Error('ENOSPC'));
  await download(phone);
  expect(states(phone)).toEqual(['no-space']);
  full.mockRestore();
  phone.foreground.fire();
  await phone.settle();
  expect(states(phone)).toEqual(['done']);
});

test('the space comes back after a kill at each step of Delete all downloads', async () => {
  let stepsLeft = -1;
  let kills = 0;
  for (; stepsLeft < 0; kills++) {
    const phone = await subscriber();
    for (const id of ['milk', 'gift']) await phone.download(phone.story(id, 'micro'));
    stepsLeft = kills;
    const spies = [phone.storage, phone.files.downloads].map((device) => {
      const { remove } = device;
      const dying = (what) => (stepsLeft-- > 0 ? remove(what) : new Promise(() => {}));
      return jest.spyOn(device, 'remove').mockImplementation(dying);
    });
    void phone.app.downloads.removeAll();
    await phone.settle();
    for (const spy of spies) spy.mockRestore();
    await phone.set({ host: 'offline' });
    await phone.launch();
    expect([...states(phone), ...filesOn(phone)]).toEqual([]);
  }
  expect(kills).toBe(8);
});

test('a folder that can’t be listed at launch loses nothing', async () => {
  const phone = await subscriber();
  await download(phone);
  holdBack(phone, /media/);
  jest.spyOn(phone.files.downloads, 'list').mockRejectedValueOnce(new Error('Locked'));
  await phone.launch();
  phone.foreground.fire();
  await phone.settle();
  expect(states(phone)).toEqual(['done']);
});

test('a missing file is asked for once, though the host sends no ETag', async () => {
  const phone = (await subscriber()).streamOnly();
  phone.host = async (url) =>
    url.endsWith('manifest') ? Response.json(phone.manifest) : new Response(null, { status: 404 });
  await download(phone);
  await phone.pass(5);
  expect(phone.requests.filter(({ url }) => url.endsWith('.wav'))).toHaveLength(1);
});
