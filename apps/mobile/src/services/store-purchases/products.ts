import type { StoreBilling } from '../../../modules/store-billing';
import { type Plan, type PlanOffer, plans } from '../purchases';

/** The same ID in App Store Connect and the Play Console. */
export const productIdOf = (plan: Plan): string => `fanoos.premium.${plan}`;

export const isSubscription = (plan: Plan): plan is Exclude<Plan, 'lifetime'> =>
  plan !== 'lifetime';

/** Names each record's plan, shortest plan first, and drops products that aren't ours. */
export const byPlan = <Item extends { productId: string }>(records: readonly Item[]) =>
  plans.flatMap((plan) =>
    records
      .filter(({ productId }) => productId === productIdOf(plan))
      .map((record) => ({ ...record, plan })),
  );

export async function loadOffers(billing: StoreBilling): Promise<PlanOffer[]> {
  const subscriptionIds = plans.filter(isSubscription).map(productIdOf);
  const products = byPlan(await billing.getProducts(subscriptionIds, [productIdOf('lifetime')]));
  if (products.length === 0) throw new Error('The store listed no plans.');
  return products.map(({ productId: _id, ...offer }) => offer);
}
