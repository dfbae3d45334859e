import { trustedUntil } from '@/domain/premium/entitlement';
import { type Account, waitingBeside } from '@/domain/premium/offer-rules';
import type { VisitOutcome } from '@/domain/premium/store-visits';
import type { Plan } from '@/services/purchases';

export const planNames: Record<Plan | 'none', string> = {
  none: 'Free',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

export const billingTerms: Record<Plan, string> = {
  weekly: 'Renews every week',
  monthly: 'Renews every month',
  yearly: 'Renews every year',
  lifetime: 'One payment',
};

export const outcomeWords = {
  purchased: null,
  waiting: 'Waiting for approval',
  unconfirmed: 'The purchase went through. Tap Restore to finish.',
  cancelled: 'Purchase not completed',
  failed: 'Purchase not completed',
  restored: 'Premium is restored',
  inactive: 'Nothing to restore until the store takes the payment',
  nothing: 'No purchase was found for this store account',
  unreachable: 'The store is unavailable',
} satisfies Record<VisitOutcome, string | null>;

export const planList = (plans: Plan[]) => plans.map((plan) => planNames[plan]).join(' and ');

const dateText = (time: number) =>
  new Date(time).toLocaleDateString(undefined, { dateStyle: 'long' });

export function stateText({ owned, standing }: Account): string {
  switch (standing) {
    case 'free':
      return 'The free library, with no subscription';
    case 'on-hold':
      return 'On hold. The store couldn’t take the payment, or the plan is paused.';
    case 'unconfirmed':
      return 'Not confirmed for a week. Connect, then tap Restore.';
    case 'trusted':
      return `The renewal isn’t confirmed yet. Premium stays on until ${dateText(trustedUntil(owned))}, so connect before then.`;
    case 'active':
      if (owned.plan === 'lifetime') return 'Active, with nothing more to pay';
      return owned.expiresAt === null ? 'Active' : `Active until ${dateText(owned.expiresAt)}`;
  }
}

/** The account in a word or two. */
export function summaryText({ owned, standing, waiting }: Account): string {
  if (standing === 'on-hold') return 'On hold';
  if (standing === 'unconfirmed') return 'Not active';
  return standing === 'free' && waiting.length > 0 ? 'Waiting' : planNames[owned.plan];
}

export function secondBillText(plan: Plan, account: Account): string | null {
  const { subscription } = account.owned;
  if (subscription) {
    return `Buying ${planNames[plan]} doesn’t cancel your ${planNames[subscription]} subscription. Cancel it under Subscription in the Parent Zone.`;
  }
  const others = waitingBeside(plan, account);
  if (others.length === 0) return null;
  return `Your request for ${planList(others)} may still be approved, and buying ${planNames[plan]} doesn’t withdraw it.`;
}
