import { type Library, secondsOf } from '@/domain/catalog/library';
import { HOUR, SECOND } from '@/lib/numbers';
import { counted } from '@/lib/wording';
import type { Plan, PlanOffer } from '@/services/purchases';
import type { PurchaseRequest } from './approvals';
import { type Entitlement, isInterrupted, type Standing } from './entitlement';

const MONTHS_A_YEAR = 12;
const LEAST_SAVING = 0.01;

/** All that is known of the family's store account. */
export interface Account {
  owned: Entitlement;
  standing: Standing;
  waiting: PurchaseRequest[];
}

/**
 * A second subscription would be billed beside the first, and nothing adds to Lifetime. A request
 * that the store doesn't list may have been declined, so it blocks nothing.
 */
export function canBuy(plan: Plan, { owned, waiting }: Account): boolean {
  const pending = waiting.filter(({ isListed }) => isListed).map((request) => request.plan);
  if (owned.plan === 'lifetime' || pending.includes('lifetime')) return false;
  return plan === 'lifetime' || (owned.plan === 'none' && pending.length === 0);
}

/** Lifetime is never put forward as the way out of a payment problem or a wait. */
export function suggestedOffer(offers: PlanOffer[], account: Account): PlanOffer | undefined {
  if (isInterrupted(account.standing)) return undefined;
  const open = offers.filter(({ plan }) => canBuy(plan, account));
  const asked = account.waiting.at(-1);
  if (asked) return open.find(({ plan }) => plan === asked.plan);
  return open.find(({ plan }) => plan === 'monthly') ?? open[0];
}

/** The plans that would be paid for beside this one, should they be approved. */
export const waitingBeside = (plan: Plan, { waiting }: Account): Plan[] =>
  waiting.map((request) => request.plan).filter((other) => other !== plan);

/** The fraction of twelve Monthly payments that Yearly saves, if it saves anything. */
export function yearlySaving(offers: PlanOffer[]): number | null {
  const amountOf = (wanted: Plan) => offers.find(({ plan }) => plan === wanted)?.amount;
  const [monthly, yearly] = [amountOf('monthly'), amountOf('yearly')];
  if (!monthly || !yearly) return null;
  const saving = 1 - yearly / (MONTHS_A_YEAR * monthly);
  return saving >= LEAST_SAVING ? saving : null;
}

/** What Premium adds beside the story that was tapped, counted from the catalog. */
export function benefitsOf(library: Library, tapped?: { id: string }) {
  const locked = <Item extends { isFree: boolean }>(items: Item[]) =>
    items.filter(({ isFree }) => !isFree);
  const stories = locked(library.stories);
  const ms = secondsOf(stories.flatMap(({ chapters }) => chapters.full)) * SECOND;
  const some = (count: number, one: string) => (count > 0 ? [counted(count, one)] : []);
  return {
    stories: stories.filter(({ id }) => id !== tapped?.id),
    extras: [
      ...some(Math.floor(ms / HOUR), 'more hour'),
      ...some(locked(library.soundscapes).length, 'soundscape'),
      ...some(locked(library.duas).length, 'du’a'),
      'Offline downloads',
    ],
  };
}
