import type { StoreBilling } from '../../../modules/store-billing';
import { type PurchaseService, storeAnswer } from '../purchases';
import { createCheckout } from './checkout';
import { readHoldings, restoreHoldings, type StoreNeeds } from './ledger';
import { entitlementOf } from './ownership';
import { loadOffers } from './products';

const unavailable = () => Promise.reject(new Error('The store is unavailable on this device.'));

const absentStore: PurchaseService = {
  getPlans: unavailable,
  buy: async () => 'failed',
  restore: unavailable,
  getEntitlement: unavailable,
  manage: unavailable,
  onChange: () => () => undefined,
};

/** Purchases through the App Store or Google Play. `billing` is null where neither is built in. */
export function createStorePurchases(
  billing: StoreBilling | null,
  needs: StoreNeeds,
): PurchaseService {
  if (!billing) return absentStore;

  const listeners = new Set<() => void>();
  const announceChange = () => {
    for (const listener of listeners) listener();
  };
  billing.addListener('onPurchasesChanged', announceChange);

  return {
    getPlans: () => storeAnswer(needs.clock, loadOffers(billing)),
    buy: createCheckout(billing, needs, announceChange),
    restore: async () => entitlementOf(await restoreHoldings(billing, needs)),
    getEntitlement: async () => entitlementOf(await readHoldings(billing, needs)),
    manage: () => billing.manageSubscriptions(),
    onChange(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
