import { DAY } from '@/lib/numbers';
import {
  type Plan,
  type PlanOffer,
  type PurchaseService,
  plans,
  type StoreEntitlement,
} from '@/services/purchases';
import type { Switchboard } from '../switches';

const prices = { weekly: '$1.99', monthly: '$4.99', yearly: '$34.99', lifetime: '$79.99' };
const periodDays = { weekly: 7, monthly: 30, yearly: 365 };

const offerOf = (plan: Plan): PlanOffer => ({
  plan,
  price: prices[plan],
  familyShareable: plan === 'lifetime',
});

/** A store with fixed prices. `showSheet` resolves to whether the buyer confirmed. */
export function createLocalStore(
  switches: Switchboard,
  now: () => number,
  showSheet: (offer: PlanOffer) => Promise<boolean>,
): PurchaseService {
  async function reach() {
    if (switches.getState().store === 'unreachable') throw new Error('The store is unreachable');
    return switches.getState();
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const { lifetime, subscription } = await reach();
    if (lifetime !== 'none')
      return { plan: 'lifetime', active: true, expiresAt: null, subscription };
    return {
      plan: subscription ?? 'none',
      active: subscription !== null,
      expiresAt: subscription && now() + periodDays[subscription] * DAY,
      subscription,
    };
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    getPlans: () => reach().then(() => plans.map(offerOf)),

    async buy(plan) {
      if (!(await showSheet(offerOf(plan)))) return 'cancelled';
      if (switches.getState().store !== 'healthy') return 'failed';
      switches.setState(plan === 'lifetime' ? { lifetime: 'bought' } : { subscription: plan });
      return 'purchased';
    },

    /** Stands for a parent who cancels, and for the end of the paid period. */
    manage: () => reach().then(() => switches.setState({ subscription: null })),

    // A family member's purchase sends no event here, so that Restore has something to find.
    onChange: (listener) =>
      switches.subscribe((state, before) => {
        const isRevoked = state.lifetime === 'none' && before.lifetime !== 'none';
        if (isRevoked || state.subscription !== before.subscription) listener();
      }),
  };
}
