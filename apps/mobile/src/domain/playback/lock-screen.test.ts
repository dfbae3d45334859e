import { Phone } from '@/test/phone';

const coverOf = (phone) => phone.main.lockScreenCard.artworkUrl;
const coverRequests = (phone) => phone.requests.filter(({ url }) => url.endsWith('.svg'));

test('a streamed story gets its cover as a file, once its sound has begun', async () => {
  const phone = await Phone.withFamily([{}], { platform: 'ios', chapterSec: 30 });
  phone.app.player.play(phone.story());
  await phone.settle();
  expect([coverOf(phone), coverRequests(phone)]).toEqual([undefined, []]);

  await phone.pass(0.2);
  expect(phone.files.exists(coverOf(phone))).toBe(true);

  phone.manifest = { ...phone.manifest, version: 2 };
  await phone.app.catalog.refresh();
  await phone.pass(35);
  expect(phone.main.lockScreenCard.title).toBe('Part 2');
  expect(phone.files.exists(coverOf(phone))).toBe(true);
  expect(coverRequests(phone)).toHaveLength(1);
});

test('offline, a cached soundscape whose cover has gone asks for nothing', async () => {
  const phone = await Phone.withFamily([{}], { platform: 'ios' });
  await phone.play(phone.soundscape('rain'));
  await phone.files.cache.remove('picture.svg');
  await phone.set({ host: 'offline' });
  await phone.launch();
  const media = jest.spyOn(phone.services.content, 'media');

  await phone.play(phone.soundscape('rain'));
  await phone.pass(30);
  expect(phone.main).toMatchObject({ isSounding: true, failedCoverRequests: 0 });
  expect(media).not.toHaveBeenCalled();
});

test('a cover that is deleted leaves the lock screen', async () => {
  const phone = await Phone.withFamily([{}], { platform: 'ios' });
  await phone.play();
  await phone.files.cache.remove('picture.svg');
  await phone.app.media.rescan();
  await phone.pass(5);
  expect(coverOf(phone)).toBeUndefined();
  expect(phone.main.failedCoverRequests).toBe(0);
});

test.each([
  ['android', null],
  ['ios', { title: 'Fanoos', artist: '' }],
])('on %s, switching child clears the card until the next story', async (platform, cleared) => {
  const phone = await Phone.withFamily([{}, {}], { platform });
  for (const child of [1, 0]) {
    await phone.play();
    expect(phone.main.lockScreenCard.title).toBe('Part 1');
    phone.app.profiles.choose(phone.childId(child));
    await phone.pass(1);
    expect(phone.main.lockScreenCard).toEqual(cleared);
  }
});
