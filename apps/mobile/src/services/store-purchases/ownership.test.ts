import fc from 'fast-check';
import { plans } from '../purchases';
import { DAY, held, NOTHING, NOW, storeHolding } from './test/stand-in-store';

const entitlement = (...purchases) => storeHolding(...purchases).service.getEntitlement();
const subscribed = (plan, expiresAt) => ({
  plan,
  active: true,
  expiresAt,
  subscription: plan,
  pending: [],
});

test('a subscription carries its expiry where the store tells one', async () => {
  expect(await entitlement(held('weekly', { expiresAt: NOW + DAY }))).toEqual(
    subscribed('weekly', NOW + DAY),
  );
  expect(await entitlement(held('weekly'))).toEqual(subscribed('weekly', null));
});

test('a date that crosses the bridge as undefined reads as no date', async () => {
  const dateless = { expiresAt: undefined, graceExpiresAt: undefined, revokedAt: undefined };
  expect(await entitlement(held('weekly', dateless))).toEqual(subscribed('weekly', null));
});

test('a grace period keeps access until its own end', async () => {
  const inGrace = held('monthly', { expiresAt: NOW - DAY, graceExpiresAt: NOW + 15 * DAY });
  expect(await entitlement(inGrace)).toEqual(subscribed('monthly', NOW + 15 * DAY));
});

test.each([
  ['an expired subscription', held('monthly', { expiresAt: NOW })],
  ['an ended grace period', held('monthly', { expiresAt: NOW - 9 * DAY, graceExpiresAt: NOW - 1 })],
  ['an unverified purchase', held('lifetime', { state: 'unverified' })],
  ['an unknown product', held('stickers')],
])('%s grants nothing', async (_, purchase) => {
  expect(await entitlement(purchase)).toEqual(NOTHING);
});

test.each(plans)('a refund ends %s', async (plan) => {
  const { store, service } = storeHolding(held(plan));
  expect(await service.getEntitlement()).toMatchObject({ active: true });
  store.announce({ revokedAt: NOW });
  expect(await service.getEntitlement()).toEqual(NOTHING);
});

test('the plan left behind by an upgrade is ignored, whatever its date', async () => {
  const old = held('yearly', { upgraded: true, expiresAt: NOW + 200 * DAY });
  expect(await entitlement(old, held('monthly', { expiresAt: NOW + DAY }))).toEqual(
    subscribed('monthly', NOW + DAY),
  );
});

test('a subscription on hold is named but grants nothing', async () => {
  const onHold = held('yearly', { state: 'suspended', expiresAt: NOW - DAY });
  expect(await entitlement(onHold)).toEqual({ ...subscribed('yearly', null), active: false });
});

test.each(['lifetime', 'yearly'])(
  'a family-shared %s counts, with nothing to cancel',
  async (plan) => {
    expect(await entitlement(held(plan, { familyShared: true }))).toEqual({
      ...NOTHING,
      plan,
      active: true,
    });
  },
);

describe('whatever else the store lists', () => {
  const time = fc.option(fc.integer({ min: NOW - 9 * DAY, max: NOW + 9 * DAY }), { freq: 2 });
  const details = fc.record({
    state: fc.constantFrom('purchased', 'pending', 'suspended', 'unverified'),
    upgraded: fc.boolean(),
    familyShared: fc.boolean(),
    expiresAt: time,
    graceExpiresAt: time,
    revokedAt: time,
  });
  const subscription = fc
    .tuple(fc.constantFrom('weekly', 'monthly', 'yearly'), details)
    .map((parts) => held(...parts));
  const forAnyListing = (check) =>
    fc.assert(fc.asyncProperty(fc.array(subscription), check), { seed: 1 });

  test('Lifetime outranks it', () =>
    forAnyListing(async (listed) => {
      expect(await entitlement(held('lifetime'), ...listed)).toMatchObject({
        plan: 'lifetime',
        active: true,
        expiresAt: null,
      });
    }));

  test('its order changes nothing', () =>
    forAnyListing(async (listed) => {
      expect(await entitlement(...listed)).toEqual(await entitlement(...[...listed].reverse()));
    }));

  test('no expiry in the past is reported', () =>
    forAnyListing(async (listed) => {
      const { expiresAt } = await entitlement(...listed);
      expect(expiresAt ?? Number.POSITIVE_INFINITY).toBeGreaterThan(NOW);
    }));
});
