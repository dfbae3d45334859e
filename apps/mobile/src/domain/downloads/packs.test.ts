import { range } from '@/lib/numbers';
import { toneBytes } from '../../../../../dev/stand-ins/tone';
import { downloadedStories } from './overview';
import { childPack, collectionPack } from './packs';
import {
  filesOn,
  holdBack,
  packEverything,
  packStatus,
  publish,
  states,
  stockOf,
  subscriber,
} from './test/subscriber';

const mediaRequests = (phone) => phone.requests.filter(({ url }) => url.includes('/media/'));
const storiesOn = (phone) => [...stockOf(phone).stories.keys()].sort();

test('everything is every file that the catalog names, fetched once', async () => {
  const phone = await subscriber();
  await packEverything(phone);
  const named = [...JSON.stringify(phone.manifest).matchAll(/Path":"(.+?)"/g)].map(
    ([, path]) => path,
  );
  expect(mediaRequests(phone)).toHaveLength(named.length);

  await phone.set({ host: 'offline' });
  await phone.launch();
  expect([...phone.files.downloads.data.keys()].sort()).toEqual(named.sort());
  expect(packStatus(phone)).toBeUndefined();
  for (const playlist of [
    phone.story('well'),
    phone.soundscape('ocean'),
    phone.dua('last-words'),
  ]) {
    expect(await phone.play(playlist)).toBeNull();
    expect(phone.main.uri).toContain('/downloads/');
  }
});

test('a pack waits for the host less than half as long as asking for each file in turn', async () => {
  const phone = await subscriber();
  phone.host = async (url, init) => {
    await new Promise((resolve) => phone.clock.after(200, resolve));
    return phone.healthyHost(url, init);
  };
  await packEverything(phone);
  while (packStatus(phone) === 'coming') await phone.pass(0.2);
  expect(storiesOn(phone)).toHaveLength(4);
  expect(phone.clock.monotonic()).toBeLessThan((mediaRequests(phone).length * 200) / 2);
});

test('a pack waits for Wi-Fi unless the parent says otherwise, and one story doesn’t', async () => {
  const phone = await subscriber();
  const release = holdBack(phone, /media/);
  await packEverything(phone);
  await phone.set({ isOnMobileData: true });
  await release();
  await phone.launch();
  expect([packStatus(phone), filesOn(phone)]).toEqual(['needs-wifi', []]);

  await phone.download(phone.story('milk'));
  expect(storiesOn(phone)).toEqual(['milk']);
  phone.app.downloads.allowMobileData(true);
  await phone.settle();
  expect(new Set(states(phone))).toEqual(new Set(['done']));
});

test('a pack goes on after a relaunch, unless it was paused', async () => {
  const phone = await subscriber();
  const release = holdBack(phone, /(gift|well)-/);
  await packEverything(phone);
  phone.app.downloads.pausePack(true);
  await release();
  await phone.launch();
  expect([packStatus(phone), storiesOn(phone)]).toEqual(['paused', ['milk', 'ship']]);

  holdBack(phone, /well-/);
  phone.app.downloads.pausePack(false);
  await phone.settle();
  Object.assign(phone, { host: phone.healthyHost, requests: [] });
  await phone.launch();
  expect(storiesOn(phone)).toHaveLength(4);
  expect(mediaRequests(phone).filter(({ url }) => !url.includes('well-'))).toEqual([]);
});

test('Cancel keeps what has arrived and asks for no more', async () => {
  const phone = await subscriber();
  const release = holdBack(phone, /(gift|well)-.*wav/);
  await packEverything(phone);
  await phone.app.downloads.cancelPack();
  await release();
  expect(filesOn(phone, /gift-|well-/)).toEqual([]);
  await phone.launch();
  expect([packStatus(phone), storiesOn(phone)]).toEqual([undefined, ['milk', 'ship']]);
  expect(filesOn(phone, /rain/)).toHaveLength(2);
});

test('a file that the host lacks holds up no other, and Retry finishes the pack', async () => {
  const phone = await subscriber();
  phone.host = async (url, init) =>
    url.includes('rain.20s') ? new Response(null, { status: 404 }) : phone.healthyHost(url, init);
  await packEverything(phone);
  expect([packStatus(phone), storiesOn(phone).length]).toEqual(['server', 4]);
  phone.host = phone.healthyHost;
  phone.app.downloads.retry();
  await phone.settle();
  expect(packStatus(phone)).toBeUndefined();
});

test('a child’s pack is their layer and their favourites, without what is hidden', async () => {
  const phone = await subscriber();
  const { bedtime, downloads, finding, profiles } = phone.app;
  const child = profiles.active.getState();
  await finding.hiding.hideStory(child.id, 'gift', true);
  const situation = bedtime.situations(child.id).getState();
  const fixed = { type: 'story', choice: 'fixed', id: 'ship' };
  expect(childPack(child, situation, [fixed]).storyIds).toContain('ship');
  expect(childPack(child, { ...situation, favourites: ['ship', 'gift'] }, []).storyIds).toEqual([
    'ship',
    'milk',
    'well',
  ]);
  downloads.addPack(childPack(child, situation, []));
  await phone.settle();
  expect(storiesOn(phone)).toEqual(['milk', 'well']);
});

test('the list is by title, and offline what is on the device leads', async () => {
  const phone = await subscriber();
  await phone.set({ isOnMobileData: true });
  await phone.download(phone.story('ship'));
  phone.app.downloads.addPack(collectionPack(phone.manifest.collections[0]));
  const listed = () =>
    downloadedStories(stockOf(phone), phone.app.library.getState()).map(({ id }) => id);
  expect(listed()).toEqual(['milk', 'ship', 'well']);
  await phone.set({ host: 'offline' });
  expect(listed()).toEqual(['ship', 'milk', 'well']);
});

test('600 stories arrive without listing a folder or rebuilding the library, in under 1.5 MB', async () => {
  const phone = await subscriber();
  await publish(phone, (manifest) => {
    const [[story], chapters] = [manifest.stories, manifest.chapters.slice(0, 4)];
    const ids = range(1, 600).map((number) => `story-${number}`);
    manifest.chapters = ids.flatMap((storyId) =>
      chapters.map((chapter) => {
        const id = `${storyId}-${chapter.id}`;
        const paths = { audioPath: `${id}.0s.wav`, transcriptPath: `${id}.0s.json` };
        return { ...chapter, ...paths, id, storyId, bytes: toneBytes(0) };
      }),
    );
    manifest.stories = ids.map((id) => ({ ...story, id, coverPath: `${id}.svg` }));
  });
  const listings = jest.spyOn(phone.files.downloads, 'list');
  const [rebuilds, resorts] = [jest.fn(), jest.fn()];
  phone.app.library.subscribe(rebuilds);
  phone.app.circumstances.subscribe(resorts);
  phone.storage.bytesWritten = 0;
  phone.host = (url, init) => {
    phone.clock.advance(2);
    return phone.healthyHost(url, init);
  };

  await packEverything(phone);
  expect(states(phone).filter((state) => state === 'done')).toHaveLength(2400);
  expect([listings, rebuilds].map(({ mock }) => mock.calls.length)).toEqual([0, 0]);
  expect(resorts.mock.calls.length).toBeLessThanOrEqual(Math.ceil(phone.clock.monotonic() / 1000));
  expect(phone.storage.bytesWritten).toBeLessThan(1_500_000);

  phone.storage.bytesWritten = 0;
  await phone.launch();
  phone.foreground.fire();
  await publish(phone, () => {});
  expect(listings).toHaveBeenCalledTimes(1);
  expect(phone.storage.bytesWritten).toBeLessThan(50_000);
});
