import type { StoreBilling } from '../../../modules/store-billing';
import type { Plan, PurchaseOutcome } from '../purchases';
import { readHoldings, type StoreNeeds } from './ledger';
import { owns, wouldPayTwice } from './ownership';
import { isSubscription, productIdOf } from './products';

/** `onRefusal` is called when the store holds something that the caller may not know of. */
export function createCheckout(billing: StoreBilling, needs: StoreNeeds, onRefusal: () => void) {
  let busy = false;

  async function attempt(plan: Plan, onPending?: () => void): Promise<PurchaseOutcome> {
    const holdings = await readHoldings(billing, needs);
    if (owns(holdings, plan)) return 'purchased';
    if (wouldPayTwice(holdings, plan)) {
      onRefusal();
      return 'failed';
    }

    switch (await billing.purchase(productIdOf(plan), isSubscription(plan))) {
      case 'purchased':
        // Reading acknowledges it. The buyer has paid even if this read fails.
        await readHoldings(billing, needs).catch(() => undefined);
        return 'purchased';
      case 'owned':
      case 'unverified':
        return owns(await readHoldings(billing, needs), plan) ? 'purchased' : 'failed';
      case 'pending':
        onPending?.();
        return 'cancelled';
      case 'cancelled':
        return 'cancelled';
    }
  }

  return async function buy(plan: Plan, onPending?: () => void): Promise<PurchaseOutcome> {
    if (busy) return 'failed';
    busy = true;
    try {
      return await attempt(plan, onPending);
    } catch {
      return 'failed';
    } finally {
      busy = false;
    }
  };
}
