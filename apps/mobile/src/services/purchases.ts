import { SECOND } from '@/lib/numbers';
import { createPatience } from '@/lib/patience';
import type { Clock } from './clock';

const STORE_TIMEOUT_MS = 10 * SECOND;

/** Rejects when the store stays silent too long. */
export const storeAnswer = <T>(clock: Clock, call: Promise<T>): Promise<T> =>
  createPatience(clock, STORE_TIMEOUT_MS).waitFor(call);

export const plans = ['weekly', 'monthly', 'yearly', 'lifetime'] as const;
export type Plan = (typeof plans)[number];

export interface PlanOffer {
  plan: Plan;
  /** As the store formats it for this buyer. */
  price: string;
  /** The same price as a number, for comparing plans. */
  amount: number;
  /** True only where the store itself shares the plan with a family. */
  familyShareable: boolean;
}

export interface StoreEntitlement {
  plan: Plan | 'none';
  /** False with a plan: the store holds a subscription that grants nothing now, as on hold. */
  active: boolean;
  /** Epoch milliseconds. Null for Lifetime, and wherever the store doesn't tell. */
  expiresAt: number | null;
  /** A subscription that the store still holds, also when Lifetime outranks it. */
  subscription: Exclude<Plan, 'lifetime'> | null;
  /** Listed as awaiting approval or payment. Google Play lists these, and Apple doesn't. */
  pending: Plan[];
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed';

/** Reads reject when the store can't tell in time, which is never the same as owning nothing. */
export interface PurchaseService {
  getPlans(): Promise<PlanOffer[]>;
  /**
   * Never rejects. A purchase that awaits approval calls `onPending` and is `cancelled` for now;
   * the approval arrives through `onChange`.
   */
  buy(plan: Plan, onPending?: () => void): Promise<PurchaseOutcome>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Opens the store's own page for changing or cancelling a subscription. */
  manage(): Promise<void>;
  /** Fires when ownership may have changed: a renewal, a refund, an approval. */
  onChange(listener: () => void): () => void;
}
