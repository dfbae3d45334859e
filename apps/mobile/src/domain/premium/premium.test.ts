import { DAY } from '@/lib/numbers';
import { plans } from '@/services/purchases';
import { Phone } from '@/test/phone';
import { benefitsOf, canBuy } from './offer-rules';

const hasPremium = ({ app }) => app.hasPremium.getState();

test.each(plans)('buying %s opens a locked story, and offers no second bill', async (plan) => {
  const phone = await Phone.withFamily();
  expect(await phone.app.premium.buy(plan)).toBe('purchased');
  expect(await phone.play(phone.story('well'))).toBeNull();
  const owned = phone.app.premium.entitlement.getState();
  expect(plans.filter((other) => canBuy(other, { owned, waiting: [] }))).toEqual(
    plan === 'lifetime' ? [] : ['lifetime'],
  );
});

test.each(['cancelled', 'failed'])('a %s purchase changes nothing', async (outcome) => {
  const phone = await Phone.withFamily();
  phone.confirmsPurchase = outcome === 'failed';
  await phone.set({ store: 'failing' });
  const before = phone.app.premium.entitlement.getState();
  expect(await phone.app.premium.buy('yearly')).toBe(outcome);
  expect(phone.app.premium.entitlement.getState()).toBe(before);
});

test.each([
  ['weekly', 13, true],
  ['weekly', 15, false],
  ['lifetime', 900, true],
])('with the store unreachable, %s after %i days: %s', async (plan, days, expected) => {
  const phone = await Phone.withFamily();
  await phone.app.premium.buy(plan);
  await phone.set({ store: 'unreachable' });
  phone.clock.advance(days * DAY);
  await phone.launch();
  expect(await phone.app.premium.restore()).toBe('unreachable');
  expect(hasPremium(phone)).toBe(expected);
});

test('a lapse lets the chapter finish and locks premium downloads, and Restore opens them', async () => {
  const phone = await Phone.withFamily([{}], { chapterSec: 30 });
  await phone.set({ subscription: 'monthly' });
  for (const id of ['well', 'ship']) await phone.download(phone.story(id));
  await phone.play(phone.story('well'));
  const files = [...phone.files.downloads.data.keys()];
  await phone.set({ subscription: null, host: 'offline' });
  await phone.pass(40);

  expect(phone.bookedSeconds()).toBe(30);
  expect(phone.playback).toMatchObject({ index: 1, phase: 'paused', problem: 'premium' });
  expect(await phone.play(phone.story('well'))).toBe('premium');
  expect(await phone.play(phone.story('ship'))).toBeNull();
  expect([...phone.files.downloads.data.keys()]).toEqual(files);

  await phone.set({ lifetime: 'shared' });
  expect(await phone.app.premium.restore()).toBe('restored');
  expect(await phone.play(phone.story('well'))).toBeNull();
});

test('a lapse stops a premium soundscape, which has no end of its own', async () => {
  const phone = await Phone.withFamily();
  await phone.set({ subscription: 'monthly' });
  await phone.play(phone.soundscape('ocean'));
  await phone.pass(2);
  await phone.set({ subscription: null });
  expect(phone.main.isSounding).toBe(false);
});

test('what Premium adds is counted from the catalog', async () => {
  const library = (await Phone.withFamily([{}], { chapterSec: 3500 })).app.library.getState();
  expect(benefitsOf(library)).toMatchObject({
    stories: [{ id: 'well' }],
    extras: ['2 more hours', '1 soundscape', '1 du’a', 'Offline downloads'],
  });
  expect(benefitsOf(library, { id: 'well' }).stories).toEqual([]);
});

test('Restore stands over a recheck that the store’s sign-in set off', async () => {
  const phone = await Phone.withFamily();
  const { purchases } = phone.services;
  purchases.restore = async () => {
    phone.foreground.fire();
    await phone.set({ lifetime: 'shared' });
    return purchases.getEntitlement();
  };
  expect(await phone.app.premium.restore()).toBe('restored');
});

test('a purchase that can’t be read back is not passed off as failed', async () => {
  const phone = await Phone.withFamily();
  phone.services.purchases.getEntitlement = () => Promise.reject(new Error('Offline'));
  expect(await phone.app.premium.buy('yearly')).toBe('unconfirmed');
});

test('a lapse locks a chapter that has already ended', async () => {
  const phone = await Phone.withFamily();
  await phone.set({ subscription: 'monthly' });
  await phone.play(phone.story('well', 'micro'));
  await phone.pass(25);
  await phone.set({ subscription: null });
  phone.app.player.seek(0);
  expect(phone.app.player.resume()).toBe('premium');
});
