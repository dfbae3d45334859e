import { plans } from '../purchases';
import { DAY, held, NOTHING, NOW, storeHolding } from './test/stand-in-store';

test.each(plans)('buying %s acknowledges and grants it', async (plan) => {
  const { store, service } = storeHolding();
  expect(await service.buy(plan)).toBe('purchased');
  expect(store.purchases).toEqual([held(plan, { acknowledged: true })]);
  expect(await service.getEntitlement()).toMatchObject({ plan, active: true });
});

test.each([
  ['cancelled', 'cancelled'],
  ['unverified', 'failed'],
  ['owned', 'failed'],
] as const)('a sheet that closes as %s with nothing valid held is %s', async (result, outcome) => {
  const { store, service } = storeHolding();
  store.sheetResult = result;
  expect(await service.buy('monthly')).toBe(outcome);
  expect(await service.getEntitlement()).toEqual(NOTHING);
  expect(store.calls).not.toContain('acknowledge');
});

test('a store error is a failure, and the next try can succeed', async () => {
  const { store, service } = storeHolding();
  store.failing.add('purchase');
  expect(await service.buy('yearly')).toBe('failed');
  expect(await service.getEntitlement()).toEqual(NOTHING);
  store.failing.clear();
  expect(await service.buy('yearly')).toBe('purchased');
});

test('a pending purchase is neither granted nor acknowledged until it is approved', async () => {
  const { store, service } = storeHolding();
  const changed = jest.fn();
  service.onChange(changed);
  store.sheetResult = 'pending';
  const onPending = jest.fn();
  expect(await service.buy('lifetime', onPending)).toBe('cancelled');
  expect(onPending).toHaveBeenCalledTimes(1);
  expect(await service.getEntitlement()).toEqual({ ...NOTHING, pending: ['lifetime'] });
  expect(store.calls).not.toContain('acknowledge');

  store.announce({ state: 'purchased' });
  expect(changed).toHaveBeenCalledTimes(1);
  expect(await service.getEntitlement()).toMatchObject({ plan: 'lifetime', active: true });
  expect(store.purchases).toMatchObject([{ acknowledged: true }]);
});

test('an Ask to Buy request that is never answered blocks nothing', async () => {
  const { store, service } = storeHolding();
  store.sheetResult = 'pending';
  await service.buy('monthly');
  store.purchases = [];
  store.sheetResult = 'purchased';
  expect(await service.buy('yearly')).toBe('purchased');
});

test('a paid purchase stays a success when the store drops out right after it', async () => {
  const { store, service } = storeHolding();
  store.duringSheet = () => store.failing.add('getPurchases');
  expect(await service.buy('weekly')).toBe('purchased');
});

test('"already owned" is a success once a fresh read bears it out', async () => {
  const { store, service } = storeHolding();
  store.sheetResult = 'owned';
  store.duringSheet = () => store.purchases.push(held('lifetime'));
  expect(await service.buy('lifetime')).toBe('purchased');
});

describe('nobody pays twice', () => {
  test.each([
    ['an active subscription', held('monthly')],
    ['one on hold', held('monthly', { state: 'suspended' })],
    ['one awaiting payment', held('monthly', { state: 'pending' })],
    ['one in grace', held('monthly', { expiresAt: NOW - DAY, graceExpiresAt: NOW + DAY })],
    ['Lifetime', held('lifetime')],
    ["a relative's Lifetime", held('lifetime', { familyShared: true })],
  ])(
    'a subscription is refused beside %s, and the app is told to look again',
    async (_, purchase) => {
      const { store, service } = storeHolding(purchase);
      const changed = jest.fn();
      service.onChange(changed);
      expect(await service.buy('yearly')).toBe('failed');
      expect(store.calls).not.toContain('purchase');
      expect(changed).toHaveBeenCalledTimes(1);
    },
  );

  test.each([
    ['has run out', { expiresAt: NOW - DAY }],
    ['was refunded', { revokedAt: NOW - DAY }],
    ["is a relative's, on hold", { state: 'suspended', familyShared: true }],
  ] as const)('a subscription that %s does not stand in the way', async (_, details) => {
    expect(await storeHolding(held('monthly', details)).service.buy('yearly')).toBe('purchased');
  });

  test.each(plans)('%s, already owned, opens no sheet', async (plan) => {
    const { store, service } = storeHolding(held(plan));
    expect(await service.buy(plan)).toBe('purchased');
    expect(store.calls).not.toContain('purchase');
  });

  test('nothing is sold while the store cannot say what is held', async () => {
    const { store, service } = storeHolding(held('monthly'));
    store.failing.add('getPurchases');
    expect(await service.buy('yearly')).toBe('failed');
    expect(store.calls).not.toContain('purchase');
  });

  test('two quick taps buy once', async () => {
    const { store, service } = storeHolding();
    expect(await Promise.all([service.buy('monthly'), service.buy('yearly')])).toEqual([
      'purchased',
      'failed',
    ]);
    expect(store.purchases).toHaveLength(1);
  });

  test('a subscriber may buy Lifetime, and the subscription left to cancel is named', async () => {
    const { service } = storeHolding(held('monthly', { expiresAt: NOW + DAY }));
    expect(await service.buy('lifetime')).toBe('purchased');
    expect(await service.getEntitlement()).toEqual({
      plan: 'lifetime',
      active: true,
      expiresAt: null,
      subscription: 'monthly',
      pending: [],
    });
  });
});
