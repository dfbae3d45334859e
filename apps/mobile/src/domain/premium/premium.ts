import { derive, type Watchable } from '@/lib/watchable';
import type { Plan, PurchaseOutcome, StoreEntitlement } from '@/services/purchases';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import { entitlementRecord, grantsPremium, noEntitlement } from './entitlement';

export type Premium = ReturnType<typeof createPremium>;

export function createPremium(
  { clock, purchases }: Services,
  records: Records,
  now: Watchable<number>,
) {
  const entitlement = records.cell(entitlementRecord, noEntitlement);
  const isActive = derive([entitlement, now], () =>
    grantsPremium(entitlement.getState(), clock.now()),
  );
  let asked = 0;
  let answered = 0;

  /** Resolves to whether the store answered. A slow answer never replaces a newer one. */
  async function ask(question: () => Promise<StoreEntitlement>): Promise<boolean> {
    const turn = ++asked;
    try {
      const answer = await question();
      if (turn > answered) {
        answered = turn;
        void entitlement.save({ ...answer, lastCheckedAt: clock.now() });
      }
      return true;
    } catch {
      return false;
    }
  }

  const recheck = () => ask(() => purchases.getEntitlement());

  return {
    entitlement,
    isActive,
    recheck,
    offers: () => purchases.getPlans(),
    manage: () => purchases.manage(),

    async buy(plan: Plan): Promise<PurchaseOutcome | 'unconfirmed'> {
      const outcome = await purchases.buy(plan);
      if (outcome !== 'purchased') return outcome;
      return (await recheck()) && isActive.getState() ? outcome : 'unconfirmed';
    },

    async restore(): Promise<'restored' | 'nothing' | 'unreachable'> {
      const restored = await purchases.restore().catch(() => null);
      if (!restored) return 'unreachable';
      // Its turn comes now, after any recheck that the store's sign-in set off.
      await ask(async () => restored);
      return isActive.getState() ? 'restored' : 'nothing';
    },
  };
}
