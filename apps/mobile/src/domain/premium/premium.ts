import { derive, type Watchable } from '@/lib/watchable';
import {
  type Plan,
  type PurchaseOutcome,
  type StoreEntitlement,
  storeAnswer,
} from '@/services/purchases';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import { createApprovals } from './approvals';
import { entitlementRecord, grantsPremium, noEntitlement, standingOf } from './entitlement';

export type Premium = ReturnType<typeof createPremium>;
export type BuyOutcome = PurchaseOutcome | 'waiting' | 'unconfirmed';
/** `inactive`: there is a purchase, but it is on hold or awaits approval. */
export type RestoreOutcome = 'restored' | 'inactive' | 'nothing' | 'unreachable';

export function createPremium(
  { clock, purchases }: Services,
  records: Records,
  now: Watchable<number>,
) {
  const entitlement = records.cell(entitlementRecord, noEntitlement);
  const isActive = derive([entitlement, now], () =>
    grantsPremium(entitlement.getState(), clock.now()),
  );
  const approvals = createApprovals(clock, records, now);
  let asked = 0;
  let answered = 0;

  /** Resolves to whether the store answered. A slow answer never replaces a newer one. */
  async function ask(question: () => Promise<StoreEntitlement>): Promise<boolean> {
    const turn = ++asked;
    try {
      const answer = await question();
      if (turn > answered) {
        answered = turn;
        const { pending: _pending, ...held } = answer;
        approvals.noteAnswer(answer);
        void entitlement.save({ ...held, lastCheckedAt: clock.now() });
      }
      return true;
    } catch {
      return false;
    }
  }

  const recheck = () => ask(() => purchases.getEntitlement());

  async function restoreHoweverLong(): Promise<RestoreOutcome> {
    const restored = await purchases.restore().catch(() => null);
    if (!restored) return 'unreachable';
    // Its turn comes now, after any recheck that the store's sign-in set off.
    await ask(async () => restored);
    if (isActive.getState()) return 'restored';
    const isEmpty = restored.plan === 'none' && approvals.waiting.getState().length === 0;
    return isEmpty ? 'nothing' : 'inactive';
  }

  return {
    entitlement,
    isActive,
    standing: derive([entitlement, now], () => standingOf(entitlement.getState(), clock.now())),
    waiting: approvals.waiting,
    recheck,
    offers: () => purchases.getPlans(),
    manage: () => purchases.manage().then(() => void recheck()),

    async buy(plan: Plan): Promise<BuyOutcome> {
      let isPending = false;
      const outcome = await purchases.buy(plan, () => {
        isPending = true;
        approvals.noteRequest(plan);
        void recheck();
      });
      if (isPending) return 'waiting';
      if (outcome !== 'purchased') return outcome;
      return (await recheck()) && isActive.getState() ? outcome : 'unconfirmed';
    },

    /** A parent who is still signing in looks like a silent store, so a late answer counts too. */
    restore(onLateAnswer?: (outcome: RestoreOutcome) => void): Promise<RestoreOutcome> {
      const restoring = restoreHoweverLong();
      return storeAnswer(clock, restoring).catch(() => {
        void restoring.then(onLateAnswer);
        return 'unreachable';
      });
    },
  };
}
