import { Phone } from '@/test/phone';

const latest = ({ app }) => app.storeVisits.latest.getState();

test('a purchase gives up when the store can’t say what is held, and one visit runs at a time', async () => {
  const phone = await Phone.withFamily();
  await phone.set({ store: 'hanging' });
  void phone.app.storeVisits.buy('paywall', 'monthly');
  await phone.pass(9.8);
  expect(await phone.app.storeVisits.restore('elsewhere')).toBeNull();
  expect(latest(phone)).toMatchObject({ from: 'paywall', isUnderWay: true });
  await phone.pass(0.6);
  expect(latest(phone)).toMatchObject({ isUnderWay: false, outcome: 'failed' });
});

test('a Restore whose sign-in takes a minute still counts', async () => {
  const phone = await Phone.withFamily();
  const { purchases } = phone.services;
  const signIn = new Promise((done) => phone.clock.after(60_000, done));
  purchases.restore = () => signIn.then(purchases.getEntitlement);
  await phone.set({ lifetime: 'shared' });
  void phone.app.storeVisits.restore('paywall');
  await phone.pass(11);
  expect(latest(phone).outcome).toBe('unreachable');
  await phone.pass(50);
  expect(latest(phone).outcome).toBe('restored');
  expect(phone.app.hasPremium.getState()).toBe(true);
});

test('an outcome goes when it stops being true, and not at a mere recheck', async () => {
  const phone = await Phone.withFamily();
  await phone.set({ subscription: 'yearly' });
  await phone.app.storeVisits.restore('paywall');
  await phone.pass(5);
  await phone.app.premium.recheck();
  expect(latest(phone).outcome).toBe('restored');
  await phone.set({ isOnHold: true });
  expect(latest(phone).outcome).toBeNull();
});

test('a store page that won’t open is reported, and can be tried again', async () => {
  const phone = await Phone.withFamily();
  await phone.set({ subscription: 'yearly', isOnHold: true, store: 'unreachable' });
  expect(await phone.app.storeVisits.manage('paywall')).toBe('unreachable');
  await phone.set({ store: 'healthy' });
  await latest(phone).retry();
  await phone.settle();
  expect(phone.app.hasPremium.getState()).toBe(true);
});
