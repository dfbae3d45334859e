import { storyStep } from '@/domain/routine/steps/story';
import { seriesOf } from '@/domain/routine/test/evening';
import { storiesToPlay } from './collections';
import { playAll } from './play-all';
import { otherTellings } from './shelves';
import { addStory, browsing, collectionOf, ids } from './test/browsing';

test('Again holds a child’s favourites, then what they lately finished, as they heard it', async () => {
  const { phone, shelves, love, finish, skipTo } = await browsing();
  await phone.play(phone.story('milk'));
  await phone.pass(12);
  expect(shelves().again).toEqual([]);
  await phone.play(phone.story('milk', 'micro'));
  await phone.pass(21);
  finish('gift');
  love('ship');
  await phone.settle();
  await phone.launch();
  expect(shelves().again.map(({ story, kind }) => `${story.id} ${kind}`)).toEqual([
    'ship full',
    'gift full',
    'milk micro',
  ]);
  expect(shelves(1).again).toEqual([]);

  love('milk');
  love('ship', false);
  expect(ids(shelves().again)).toEqual(['milk', 'gift']);
  await skipTo('2027-02-08T12:00');
  expect(ids(shelves().again)).toEqual(['milk']);
});

test('padlocks stand on one shelf of Home, and a favourite outlasts a lapse', async () => {
  const { phone, shelves, love, publish } = await browsing();
  await publish((manifest) => {
    manifest.collections = [
      collectionOf('wells', 'well'),
      collectionOf('ships', 'ship'),
      collectionOf('mixed', 'well', 'ship', 'gift', 'unpublished'),
    ];
  });
  love('well');
  phone.app.progress.save(phone.childId(), 'well-1', 4000, false);
  const { again, underWay, little, reader, sleepy, locked, collections } = shelves();
  expect(ids([...again, ...underWay, ...little, ...reader, ...sleepy])).not.toContain('well');
  expect(ids(locked)).toEqual(['well']);
  expect(ids(collections)).toEqual(['mixed', 'ships']);
  expect(ids(collections[0].stories)).toEqual(['gift', 'ship', 'well']);

  await phone.set({ subscription: 'yearly' });
  expect(shelves().locked).toEqual([]);
  expect(ids(shelves().again)).toEqual(['well']);
});

test('a tale’s tellings lead to each other, and lists have the child’s own first', async () => {
  const { shelves, publish, phone } = await browsing({ child: { age: 9 } });
  await publish((manifest) => {
    manifest.stories[0].taleId = 'ship';
    addStory(manifest, { id: 'boat', taleId: 'ship' });
    addStory(manifest, { id: 'ark', taleId: 'ship', isFree: false });
    manifest.collections = [collectionOf('sea', 'boat', 'ship')];
  });
  const { storyById } = phone.app.library.getState();
  expect(ids(otherTellings(storyById.get('ship'), shelves()))).toEqual(['boat']);
  expect(otherTellings(storyById.get('milk'), shelves())).toEqual([]);
  expect(ids(shelves().pages[0].stories)).toEqual(['ship', 'boat']);
  expect(ids(shelves(1).pages[0].stories)).toEqual(['boat', 'ship']);
});

test('a series goes on from its next night', async () => {
  const { shelves, publish, finish } = await browsing();
  await publish((manifest) => manifest.collections.push(seriesOf('ship', 'gift', 'milk')));
  finish('ship');
  const [page] = shelves().pages;
  expect(ids(page.stories)).toEqual(['ship', 'gift', 'milk']);
  expect(page.nextNight.id).toBe('gift');
  expect(ids(storiesToPlay(page))).toEqual(['gift', 'milk']);
});

test('only a story published after the first run is an arrival, whoever is deleted', async () => {
  const { phone, shelves, publish, skipTo } = await browsing();
  await publish((manifest) => {
    addStory(manifest, { id: 'old', addedOn: '2027-01-06' });
    addStory(manifest, { id: 'fresh', addedOn: '2027-01-09' });
  });
  expect(phone.app.finding.arrivals.ids.getState()).toEqual([]);
  await skipTo('2027-01-12T12:00');
  const elders = phone.app.profiles.all.getState();
  for (const elder of elders) await phone.app.profiles.add(elder);
  for (const { id } of elders) await phone.app.profiles.remove(id);
  phone.app.profiles.choose(phone.childId());
  await phone.settle();
  const { arrivals } = (await phone.launch()).finding;
  expect(arrivals.ids.getState()).toEqual(['fresh']);
  expect(ids(shelves().little)[0]).toBe('fresh');

  await phone.play(phone.story('fresh'));
  const opened = [0, 1].map((child) => arrivals.opened(phone.childId(child)).getState());
  expect(opened).toEqual([['fresh'], []]);
});

test('a routine takes the favourites in turn, and something new while there are none', async () => {
  const { planned, love, finish } = await browsing({ steps: [storyStep('micro', 'favourite')] });
  expect(planned()).toEqual(['milk-micro']);
  for (const id of ['gift', 'ship', 'well']) love(id);
  for (const id of ['ship', 'gift', 'ship']) {
    expect(planned()).toEqual([`${id}-micro`]);
    finish(id, 'micro');
  }
});

describe('Play all', () => {
  async function playing(storyIds, { isPastBedtime = false, ...options } = {}) {
    const family = await browsing(options);
    const { library, circumstances } = family.phone.app;
    const stories = storyIds.map((id) => ({
      story: library.getState().storyById.get(id),
      kind: 'full',
    }));
    const playlist = playAll(stories, circumstances.getState(), isPastBedtime);
    return { ...family, refusal: await family.phone.play(playlist) };
  }

  test('runs story after story, past a padlock, and then stops', async () => {
    const { phone, booked } = await playing(['milk', 'well', 'gift']);
    await phone.pass(65);
    const heard = booked().map(([id]) => id);
    expect(heard.join(' ')).toBe('milk-1 milk-2 milk-3 gift-1 gift-2 gift-3');
    expect(phone.playback.phase).toBe('ended');
    expect((await playing(['well'])).refusal).toBe('premium');
  });

  test('keeps within the timer, and within the limit', async () => {
    const options = { chapterSec: 80, child: { dailyLimitMin: 10 }, isPastBedtime: true };
    const { phone } = await playing(['milk', 'gift', 'ship'], options);
    expect(phone.app.player.sleepTimer.getState().choice).toBe(30);
    phone.app.player.setTimer(5);
    await phone.pass(310);
    expect(phone.bookedSeconds()).toBe(300);
    phone.app.player.resume();
    await phone.pass(320);
    expect(phone.bookedSeconds()).toBe(605);
    expect(phone.app.stage.getState()).toBe('goodnight');
  });

  test('a story that is hidden meanwhile leaves the queue, and the sound goes on', async () => {
    const { phone, booked, hide } = await playing(['milk', 'gift', 'ship']);
    await phone.pass(3);
    await hide('gift');
    await phone.pass(62);
    expect(booked().join(' ')).toBe('milk-1,10 milk-2,10 milk-3,10 ship-1,10 ship-2,10 ship-3,10');
  });
});

test('at bedtime a finished micro chapter makes way, but not for the other layer', async () => {
  const { shelves, finish } = await browsing();
  expect(ids(shelves().sleepy)).toEqual(['milk', 'gift', 'ship']);
  finish('milk', 'micro');
  expect(ids(shelves().sleepy)).toEqual(['gift', 'milk', 'ship']);
});
