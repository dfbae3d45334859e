import { storeBilling } from '../../../modules/store-billing';
import { deviceClock } from '../clock';
import { createStorePurchases } from '.';
import { storeHolding } from './test/stand-in-store';

const product = (plan, price, amount, familyShareable = false) => ({
  productId: `fanoos.premium.${plan}`,
  price,
  amount,
  familyShareable,
});

test("the plans come in order, with the store's prices and its word on sharing", async () => {
  const { store, service } = storeHolding();
  store.products = [
    product('lifetime', '79,99 €', 79.99, true),
    product('monthly', '4,99 €', 4.99),
    product('yearly', '34,99 €', 34.99),
    product('weekly', '1,99 €', 1.99),
  ];
  expect(await service.getPlans()).toEqual([
    { plan: 'weekly', price: '1,99 €', amount: 1.99, familyShareable: false },
    { plan: 'monthly', price: '4,99 €', amount: 4.99, familyShareable: false },
    { plan: 'yearly', price: '34,99 €', amount: 34.99, familyShareable: false },
    { plan: 'lifetime', price: '79,99 €', amount: 79.99, familyShareable: true },
  ]);
});

test("a plan that the store doesn't sell is left out, and none at all rejects", async () => {
  const { store, service } = storeHolding();
  await expect(service.getPlans()).rejects.toThrow('no plans');
  store.products = [product('yearly', '£29.99', 29.99)];
  expect(await service.getPlans()).toMatchObject([{ plan: 'yearly' }]);
});

test("manage opens the store's own page", async () => {
  const { store, service } = storeHolding();
  await service.manage();
  expect(store.calls).toEqual(['manageSubscriptions']);
});

test('a listener hears store events until it is removed', () => {
  const { store, service } = storeHolding();
  const changed = jest.fn();
  const remove = service.onChange(changed);
  store.announce({});
  remove();
  store.announce({});
  expect(changed).toHaveBeenCalledTimes(1);
});

test('without the native module the store is unavailable and grants nothing', async () => {
  expect(storeBilling).toBeNull();
  const service = createStorePurchases(storeBilling, { isOnline: () => true, clock: deviceClock });
  expect(await service.buy('lifetime')).toBe('failed');
  for (const call of [service.getPlans, service.getEntitlement, service.restore, service.manage]) {
    await expect(call()).rejects.toThrow('The store is unavailable');
  }
  expect(service.onChange(jest.fn())).not.toThrow();
});
