import { fixedCatalog } from '../../../../dev/stand-ins/fixed-catalog';
import stored from './test/release-1.1.json';
import { restored } from './test/restored';

test('what release 1.1 stored opens whole', async () => {
  const phone = restored(stored);
  const { catalog, family } = stored.storage;
  const id = family.data.activeProfileId;
  phone.manifest = fixedCatalog(30);
  phone.files.catalog.data.set(catalog.data.copy.fileName, JSON.stringify(phone.manifest));
  for (const { data } of Object.values(stored.storage))
    if (data.file) phone.files.recordings.data.set(data.file, [0]);
  const app = await phone.launch();
  const child = app.profiles.active.getState();

  expect(app.profiles.all.getState().map(({ name }) => name)).toEqual(['Amina', 'Yusuf']);
  expect(app.bedtime.situations(id).getState()).toMatchObject({
    favourites: ['gift'],
    learned: { 'last-words': { isMarked: true } },
    places: { 'gift-1': { finishedOn: ['2027-01-06'] } },
    library: { stories: [{ id: 'ship' }, { id: 'gift' }, { id: 'well' }] },
    circumstances: { hasPremium: true },
  });
  expect(app.history.week(id, '2027-01-04').getState()).toHaveLength(3);
  expect(app.history.folded(id).getState()['2026-01-05'].chapter[1]).toBe(600);
  expect(app.profiles.preferences(id).getState().textSize).toBe('large');
  expect(app.downloads.stock.getState().orders.pack.chapterIds).toHaveLength(4);
  const { takes, stories, narrated } = app.voices.shelf;
  expect(Object.keys({ ...takes.getState(), ...stories.getState() })).toEqual([
    'recitation/passage',
    'camel',
  ]);
  expect(narrated.getState()).toEqual(['ship']);

  await phone.set({ host: 'healthy', isOnMobileData: true });
  expect(app.bedtime.logs(id).getState().bookmark).toMatchObject({
    trackId: 'gift-2',
    positionMs: 17_600,
  });
  expect(app.bedtime.tonight.stored(id).getState().picks).toEqual({ 0: 'lying-down', 1: 'gift' });
  expect(app.bedtime.tracksAhead(child).slice(-3)).toMatchObject([
    { id: 'gift-3' },
    { speaker: 'Mama' },
    { id: 'wind' },
  ]);
  expect(app.player.sleepTimer.getState().choice).toBe(15);
  await phone.set({ host: 'offline' });
  expect(await phone.play(phone.story('ship', 'micro'))).toBeNull();
  expect(await app.gate.tryPin('1234')).toBe('right');
  expect(app.losses.getState()).toEqual([]);
});
