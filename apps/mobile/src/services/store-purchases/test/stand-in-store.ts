import { createManualClock } from '@/test/manual-clock';
import type {
  SheetResult,
  StoreBilling,
  StoreProduct,
  StorePurchase,
} from '../../../../modules/store-billing';
import { createStorePurchases } from '..';

export const NOW = Date.UTC(2027, 0, 15);
export const DAY = 86_400_000;
export const NOTHING = {
  plan: 'none',
  active: false,
  expiresAt: null,
  subscription: null,
  pending: [],
};

const record = (productId: string, details: Partial<StorePurchase>): StorePurchase => ({
  token: `token for ${productId}`,
  productId,
  state: 'purchased',
  acknowledged: true,
  upgraded: false,
  familyShared: false,
  expiresAt: null,
  graceExpiresAt: null,
  revokedAt: null,
  ...details,
});

export const held = (plan: string, details: Partial<StorePurchase> = {}) =>
  record(`fanoos.premium.${plan}`, details);

/** The native module as its binding describes it, with a store that a test can change. */
class StandInStore implements StoreBilling {
  online = true;
  products: StoreProduct[] = [];
  purchases: StorePurchase[] = [];
  /** Held by the account, and unknown to this device until a sync. */
  elsewhere: StorePurchase[] = [];
  sheetResult: SheetResult = 'purchased';
  duringSheet?: () => void;
  failing = new Set<keyof StoreBilling>();
  calls: (keyof StoreBilling)[] = [];
  private listeners = new Set<() => void>();

  async getProducts(subscriptionIds: string[], oneTimeIds: string[]) {
    this.receive('getProducts');
    return this.products.filter(({ productId }) =>
      (renews(productId) ? subscriptionIds : oneTimeIds).includes(productId),
    );
  }

  async getPurchases() {
    this.receive('getPurchases');
    return this.purchases;
  }

  async purchase(productId: string, isSubscription: boolean) {
    this.receive('purchase');
    if (isSubscription !== renews(productId)) throw new Error('No such product of that kind');
    const state = this.sheetResult;
    if (state !== 'cancelled' && state !== 'owned') {
      this.purchases = [...this.purchases, record(productId, { state, acknowledged: false })];
    }
    this.duringSheet?.();
    return state;
  }

  async acknowledge(token: string) {
    this.receive('acknowledge');
    this.purchases = this.purchases.map((purchase) =>
      purchase.token === token ? { ...purchase, acknowledged: true } : purchase,
    );
  }

  async syncPurchases() {
    this.receive('syncPurchases');
    this.purchases = [...this.purchases, ...this.elsewhere.splice(0)];
  }

  async manageSubscriptions() {
    this.receive('manageSubscriptions');
  }

  addListener(_event: 'onPurchasesChanged', listener: () => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Changes every purchase from outside the app, as an approval or a refund does. */
  announce(change: Partial<StorePurchase>) {
    this.purchases = this.purchases.map((purchase) => ({ ...purchase, ...change }));
    for (const listener of this.listeners) listener();
  }

  private receive(call: keyof StoreBilling) {
    this.calls.push(call);
    if (this.failing.has(call)) throw new Error(`${call} failed`);
  }
}

const renews = (productId: string) => !productId.endsWith('lifetime');

export function storeHolding(...purchases: StorePurchase[]) {
  const store = new StandInStore();
  store.purchases = purchases;
  const clock = createManualClock(new Date(NOW).toISOString());
  const service = createStorePurchases(store, { isOnline: () => store.online, clock });
  return { store, service };
}
