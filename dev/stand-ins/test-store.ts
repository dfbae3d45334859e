import type {
  StoreBilling,
  StoreProduct,
  StorePurchase,
} from '../../apps/mobile/modules/store-billing';
import { DAY } from '../../apps/mobile/src/lib/numbers';
import type { Switchboard, Switches } from '../switches';

const amounts = { weekly: 1.99, monthly: 4.99, yearly: 34.99, lifetime: 79.99 };
const periodDays = { weekly: 7, monthly: 30, yearly: 365 };

type Plan = keyof typeof amounts;
export type TestProduct = StoreProduct & { plan: Plan };

const idOf = (plan: Plan) => `fanoos.premium.${plan}`;

const products = (Object.keys(amounts) as Plan[]).map(
  (plan): TestProduct => ({
    plan,
    productId: idOf(plan),
    price: `$${amounts[plan]}`,
    amount: amounts[plan],
    familyShareable: plan === 'lifetime',
  }),
);

/** The switches of an account that has just paid for this plan, or had it approved. */
export const paidFor = (plan: Plan): Partial<Switches> =>
  plan === 'lifetime' ? { lifetime: 'bought' } : { subscription: plan, isOnHold: false };

interface TestStoreOptions {
  now(): number;
  /** Resolves to whether the buyer confirmed. */
  showSheet(product: TestProduct): Promise<boolean>;
  /** Google Play lists a purchase that awaits approval, and Apple doesn't. */
  listsPending: boolean;
}

/** Stands in for the native billing module. Its account is the switches. */
export function createTestStore(
  switches: Switchboard,
  { now, showSheet, listsPending }: TestStoreOptions,
): StoreBilling {
  const acknowledged = new Set<string>();

  async function reach() {
    const state = switches.getState();
    if (state.store === 'unreachable') throw new Error('The store is unreachable');
    if (state.store === 'hanging') await new Promise(() => {});
    return state;
  }

  const held = (plan: Plan, details: Partial<StorePurchase>): StorePurchase => ({
    token: plan,
    productId: idOf(plan),
    state: 'purchased',
    acknowledged: acknowledged.has(plan),
    upgraded: false,
    familyShared: false,
    expiresAt: plan === 'lifetime' ? null : now() + periodDays[plan] * DAY,
    graceExpiresAt: null,
    revokedAt: null,
    ...details,
  });

  return {
    async getProducts(subscriptionIds, oneTimeIds) {
      await reach();
      return products.filter(({ plan, productId }) =>
        (plan === 'lifetime' ? oneTimeIds : subscriptionIds).includes(productId),
      );
    },

    async getPurchases() {
      const { subscription, isOnHold, lifetime, pendingPlan } = await reach();
      return [
        subscription && held(subscription, { state: isOnHold ? 'suspended' : 'purchased' }),
        lifetime !== 'none' && held('lifetime', { familyShared: lifetime === 'shared' }),
        listsPending && pendingPlan && held(pendingPlan, { state: 'pending' }),
      ].flatMap((purchase) => purchase || []);
    },

    async purchase(id) {
      const product = products.find(({ productId }) => productId === id);
      if (!product) throw new Error(`The store doesn’t sell ${id}`);
      if (!(await showSheet(product))) return 'cancelled';
      const { store } = switches.getState();
      if (store !== 'healthy' && store !== 'pending') throw new Error('The payment failed');
      acknowledged.delete(product.plan);
      switches.setState(
        store === 'pending' ? { pendingPlan: product.plan } : paidFor(product.plan),
      );
      return store === 'pending' ? 'pending' : 'purchased';
    },

    acknowledge: (token) => reach().then(() => void acknowledged.add(token)),
    syncPurchases: async () => void (await reach()),

    /** Stands for a parent who mends the payment, or else cancels and lets the period end. */
    async manageSubscriptions() {
      const { isOnHold } = await reach();
      switches.setState(isOnHold ? { isOnHold: false } : { subscription: null });
    },

    // A family member's purchase sends no event here, so that Restore has something to find.
    addListener: (_event, listener) => ({
      remove: switches.subscribe((state, before) => {
        const isRevoked = state.lifetime === 'none' && before.lifetime !== 'none';
        const announced = ['subscription', 'isOnHold', 'pendingPlan'] as const;
        if (isRevoked || announced.some((name) => state[name] !== before[name])) listener();
      }),
    }),
  };
}
