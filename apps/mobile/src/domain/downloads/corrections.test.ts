import { duaPlaylist, soundscapePlaylist } from '@/domain/playlist/playlist';
import { storyStep } from '@/domain/routine/steps/story';
import { filesOn, holdBack, packEverything, publish, subscriber } from './test/subscriber';

const libraryOf = (phone) => phone.app.library.getState();
const titlesOf = (phone) => phone.story().steps.map(({ track }) => track.title);

const correct = (phone, index = 0, changes = {}) =>
  publish(phone, ({ stories, chapters }) => {
    const paths = { audioPath: 'mended.30s.wav', transcriptPath: 'mended.30s.json' };
    Object.assign(chapters[index], { ...paths, title: 'Mended', ...changes });
    Object.assign(stories[0], { title: 'The Ark', coverPath: 'mended.svg' });
  });

function unlist(manifest, id) {
  manifest.stories = manifest.stories.filter((story) => story.id !== id);
  manifest.chapters = manifest.chapters.filter(({ storyId }) => storyId !== id);
  manifest.duas = manifest.duas.filter((dua) => dua.id !== id);
}

const withdraw = (phone, id) =>
  publish(phone, (manifest) => {
    unlist(manifest, id);
    manifest.withdrawn.push(id);
  });

/** What is heard after a cold start with no internet. */
async function heardOffline(phone, playlistOf = () => phone.story()) {
  await phone.set({ host: 'offline' });
  await phone.launch();
  await phone.play(playlistOf(libraryOf(phone)));
  await phone.pass(0.4);
  const heard = phone.main.isSounding && phone.main.uri.split('/').at(-1);
  phone.app.player.stop();
  await phone.set({ host: 'healthy' });
  return heard;
}

test('a correction arrives unasked, and the old copy plays until the new one is whole', async () => {
  const phone = await subscriber();
  await phone.download();
  const release = holdBack(phone, /mended.30s.json/);
  await correct(phone);
  expect(await heardOffline(phone)).toBe('ship-1.30s.wav');
  expect(titlesOf(phone)[0]).toBe('Part 1');

  await release();
  expect(filesOn(phone, /ship-1|ship.svg|mended/)).toEqual([
    'mended.30s.json',
    'mended.30s.wav',
    'mended.svg',
  ]);
  expect(await heardOffline(phone)).toBe('mended.30s.wav');
  expect(phone.story().steps[0].track).toMatchObject({ title: 'Mended', subtitle: 'The Ark' });
});

test('the old files stay until the new record is saved', async () => {
  const phone = await subscriber();
  await phone.download();
  phone.storage.fails = (action) => action === 'set';
  await correct(phone);
  expect(await heardOffline(phone)).toBe('ship-1.30s.wav');
});

test('a story that is playing keeps its old files to its end', async () => {
  const phone = await subscriber();
  await phone.download();
  await phone.play();
  await correct(phone, 1);
  await phone.set({ host: 'offline' });
  await phone.pass(32);
  expect(phone.playback).toMatchObject({ index: 1, phase: 'playing' });
  phone.app.player.stop();
  await phone.settle();
  expect(filesOn(phone, /ship-2/)).toEqual([]);
});

test('a whole story that is cut anew gains and loses chapters with the catalog', async () => {
  const phone = await subscriber();
  for (const kind of ['full', 'micro']) await phone.download(phone.story('ship', kind));
  phone.manifest.stories[0].chapterIds[2] = 'ship-end';
  await correct(phone, 2, { id: 'ship-end' });
  expect(titlesOf(phone)).toEqual(['Part 1', 'Part 2', 'Mended']);
  expect(filesOn(phone, /(ship-3|mended).*wav/)).toEqual(['mended.30s.wav']);
});

test('on mobile data and without Premium a free story is corrected, unless that is large', async () => {
  const phone = await subscriber();
  await phone.download();
  await phone.set({ isOnMobileData: true, subscription: null });
  await correct(phone);
  expect(titlesOf(phone)[0]).toBe('Mended');
  await correct(phone, 1, { audioPath: 'large.30s.wav', bytes: 11_000_000 });
  expect(phone.requests.filter(({ url }) => url.includes('large'))).toEqual([]);
});

describe.each([
  ['soundscapes', 'loopPath', ({ soundscapes }) => soundscapePlaylist(soundscapes[0])],
  ['duas', 'audioPath', ({ duas }) => duaPlaylist(duas[0])],
])('one of the %s', (list, field, playlistOf) => {
  test.each([
    ['heard', (phone) => phone.play(playlistOf(libraryOf(phone)))],
    ['packed', packEverything],
  ])('that was %s follows the catalog with no gap', async (_, get) => {
    const phone = await subscriber();
    await get(phone);
    phone.app.player.stop();
    const old = phone.manifest[list][0][field];
    const release = holdBack(phone, /mended/);
    await publish(phone, (manifest) =>
      Object.assign(manifest[list][0], { [field]: `mended-${old}` }),
    );
    expect(await heardOffline(phone, playlistOf)).toBe(old);
    await release();
    expect(filesOn(phone)).not.toContain(old);
    expect(await heardOffline(phone, playlistOf)).toBe(`mended-${old}`);
  });
});

test('offline, Say it with me plays for a du’a that was only heard', async () => {
  const phone = await subscriber();
  await phone.set({ subscription: null });
  await phone.play(phone.dua('lying-down'));
  expect(await heardOffline(phone, ({ duas }) => duaPlaylist(duas[0], 'practice'))).toMatch(
    /^lying-down/,
  );
});

test.each(['ship', 'lying-down'])(
  '%s stays when it is only unlisted, and goes when withdrawn',
  async (id) => {
    const phone = await subscriber();
    const isListed = () =>
      [...libraryOf(phone).stories, ...libraryOf(phone).duas].some((item) => item.id === id);
    await packEverything(phone);
    const files = filesOn(phone);
    await publish(phone, (manifest) => unlist(manifest, id));
    await phone.launch();
    expect([isListed(), filesOn(phone)]).toEqual([true, files]);

    const removal = jest.spyOn(phone.files.recordings, 'remove');
    await withdraw(phone, id);
    expect([isListed(), filesOn(phone)]).toEqual([
      false,
      files.filter((name) => !name.startsWith(id)),
    ]);
    expect(removal).not.toHaveBeenCalled();
    await phone.set({ host: 'offline' });
    await phone.launch();
    expect(isListed()).toBe(false);
  },
);

test('a soundscape that shares a withdrawn du’a’s id plays on', async () => {
  const phone = await subscriber();
  await phone.play(phone.soundscape('wind'));
  await withdraw(phone, 'wind');
  await phone.pass(1);
  expect(phone.main.isSounding).toBe(true);
  expect(filesOn(phone)).toContain('wind.20s.wav');
});

test('a story that is withdrawn as it plays stops, and keeps its minutes', async () => {
  const phone = await subscriber();
  await phone.download();
  await phone.play();
  await phone.pass(20);
  await withdraw(phone, 'ship');
  await phone.pass(1);
  expect([phone.main.isSounding, phone.playback.playlist]).toEqual([false, null]);
  expect([filesOn(phone), phone.bookedSeconds()]).toEqual([[], 20]);
});

test('a routine goes on past a withdrawn story, and tells another the next night', async () => {
  const phone = await subscriber();
  const { bedtime, profiles } = phone.app;
  const child = profiles.active.getState();
  const steps = [storyStep('full', 'fixed', 'ship'), storyStep('micro', 'fixed', 'gift')];
  await bedtime.tonight.save(child, { steps, hasLightsOut: true });
  bedtime.play(child);
  await phone.pass(2);
  await withdraw(phone, 'ship');
  await phone.pass(1);
  expect(phone.main).toMatchObject({
    isSounding: true,
    uri: expect.stringContaining('gift-micro'),
  });

  phone.clock.setTime('2027-01-07T20:00');
  bedtime.play(child);
  expect(phone.playback.playlist.steps[0].track.id).toBe('milk-1');
});
