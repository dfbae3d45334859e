import type { StorePurchase } from '../../../modules/store-billing';
import type { Plan, StoreEntitlement } from '../purchases';
import { byPlan, isSubscription } from './products';

/** A purchase that gives access now, or that the store may yet charge for. */
export type Holding = StorePurchase & { plan: Plan };

/** In a grace period the paid time is over, yet access is owed. */
const accessEnd = ({ expiresAt, graceExpiresAt }: StorePurchase): number | null =>
  expiresAt ? Math.max(expiresAt, graceExpiresAt ?? expiresAt) : null;

function isHeld(purchase: StorePurchase, now: number): boolean {
  if (purchase.state === 'unverified' || purchase.upgraded || purchase.revokedAt) return false;
  const end = accessEnd(purchase);
  return purchase.state !== 'purchased' || end === null || end > now;
}

export const holdingsOf = (purchases: readonly StorePurchase[], now: number): Holding[] =>
  byPlan(purchases.filter((purchase) => isHeld(purchase, now)));

export const grantsAccess = ({ state }: Holding): boolean => state === 'purchased';

const lastsUntil = (holding: Holding): number => accessEnd(holding) ?? Number.MAX_SAFE_INTEGER;

export function entitlementOf(holdings: readonly Holding[]): StoreEntitlement {
  // The sort keeps plan order where no dates are told, so Lifetime always comes last.
  const granting = holdings.filter(grantsAccess).sort((a, b) => lastsUntil(a) - lastsUntil(b));
  const suspended = holdings.filter(({ state }) => state === 'suspended');
  // A relative's subscription is not this buyer's to pay for or cancel.
  const ownPlans = [...suspended, ...granting]
    .filter(({ familyShared }) => !familyShared)
    .map(({ plan }) => plan);
  const subscription = ownPlans.filter(isSubscription).at(-1) ?? null;
  const pending = holdings.filter(({ state }) => state === 'pending').map(({ plan }) => plan);

  const longest = granting.at(-1);
  return longest
    ? { plan: longest.plan, active: true, expiresAt: accessEnd(longest), subscription, pending }
    : { plan: subscription ?? 'none', active: false, expiresAt: null, subscription, pending };
}

export const owns = (holdings: readonly Holding[], plan: Plan): boolean =>
  holdings.some((holding) => holding.plan === plan && grantsAccess(holding));

/** Google Play would bill two subscriptions side by side, and either store one beside Lifetime. */
export const wouldPayTwice = (holdings: readonly Holding[], plan: Plan): boolean =>
  isSubscription(plan) &&
  holdings.some((holding) => grantsAccess(holding) || !holding.familyShared);
