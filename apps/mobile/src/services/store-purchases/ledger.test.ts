import { DAY, held, NOTHING, NOW, storeHolding } from './test/stand-in-store';

describe('an unreachable store is not a lapse', () => {
  test('an error rejects', async () => {
    const { store, service } = storeHolding(held('yearly'));
    store.failing.add('getPurchases');
    await expect(service.getEntitlement()).rejects.toThrow('getPurchases failed');
    await expect(service.restore()).rejects.toThrow('getPurchases failed');
  });

  test.each([
    ['an empty answer', []],
    ['a subscription that may have renewed', [held('weekly', { expiresAt: NOW - DAY })]],
  ])('offline, %s rejects', async (_, purchases) => {
    const { store, service } = storeHolding(...purchases);
    store.online = false;
    await expect(service.getEntitlement()).rejects.toThrow('offline');
    await expect(service.restore()).rejects.toThrow('offline');
  });

  test.each([true, false])(
    'an empty answer rejects if online flips from %p meanwhile',
    async (online) => {
      const { store, service } = storeHolding();
      store.online = online;
      const reading = service.getEntitlement();
      store.online = !online;
      await expect(reading).rejects.toThrow('offline');
    },
  );

  test("offline, a purchase in the store's own cache counts", async () => {
    const { store, service } = storeHolding(held('yearly'));
    store.online = false;
    expect(await service.getEntitlement()).toMatchObject({ plan: 'yearly', active: true });
  });
});

describe('acknowledgement, without which Google Play refunds', () => {
  test('is retried on each read until it succeeds, with access all along', async () => {
    const { store, service } = storeHolding();
    const attempts = () => store.calls.filter((call) => call === 'acknowledge').length;
    store.failing.add('acknowledge');
    expect(await service.buy('monthly')).toBe('purchased');
    expect(await service.getEntitlement()).toMatchObject({ active: true });
    expect(await service.restore()).toMatchObject({ active: true });
    expect(attempts()).toBe(3);

    store.failing.clear();
    await service.getEntitlement();
    await service.getEntitlement();
    expect(attempts()).toBe(4);
    expect(store.purchases).toMatchObject([{ acknowledged: true }]);
  });

  test('does not hold up access when it never answers', async () => {
    const { store, service } = storeHolding(held('lifetime', { acknowledged: false }));
    store.acknowledge = () => new Promise(() => undefined);
    expect(await service.getEntitlement()).toMatchObject({ active: true });
  });

  test('is never sent for what was not granted', async () => {
    const { store, service } = storeHolding(
      held('lifetime', { acknowledged: false, state: 'pending' }),
      held('yearly', { acknowledged: false, state: 'unverified' }),
      held('stickers', { acknowledged: false }),
    );
    await service.getEntitlement();
    expect(store.calls).not.toContain('acknowledge');
  });
});

describe('restore', () => {
  test("alone asks for sign-in, and finds the family's Lifetime", async () => {
    const { store, service } = storeHolding();
    store.elsewhere = [held('lifetime', { familyShared: true })];
    expect(await service.getEntitlement()).toEqual(NOTHING);
    expect(await service.restore()).toMatchObject({ plan: 'lifetime', active: true });
  });

  test('says so when the account holds nothing', async () => {
    expect(await storeHolding().service.restore()).toEqual(NOTHING);
  });

  test('after a failed sign-in, keeps what the device holds and otherwise rejects', async () => {
    const { store, service } = storeHolding(held('yearly'));
    store.failing.add('syncPurchases');
    expect(await service.restore()).toMatchObject({ plan: 'yearly', active: true });
    store.purchases = [];
    await expect(service.restore()).rejects.toThrow('syncPurchases failed');
  });
});
