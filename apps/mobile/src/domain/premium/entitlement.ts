import * as z from 'zod/mini';
import { DAY } from '@/lib/numbers';
import { plans } from '@/services/purchases';
import { defineRecord } from '@/storage/record-kind';

const TRUSTED_OFFLINE_MS = 7 * DAY;

const entitlementSchema = z.object({
  plan: z.enum(['none', ...plans]),
  active: z.boolean(),
  expiresAt: z.nullable(z.number()),
  subscription: z.nullable(z.enum(plans)),
  lastCheckedAt: z.number(),
});

export const entitlementRecord = defineRecord({
  key: 'entitlement',
  owner: 'device',
  schema: entitlementSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const noEntitlement: Entitlement = {
  plan: 'none',
  active: false,
  expiresAt: null,
  subscription: null,
  lastCheckedAt: 0,
};

/** An unreachable store is not a lapse, so its last word stands for a week. */
export const trustedUntil = ({ expiresAt, lastCheckedAt }: Entitlement): number =>
  Math.max(expiresAt ?? 0, lastCheckedAt) + TRUSTED_OFFLINE_MS;

export const grantsPremium = (owned: Entitlement, now: number): boolean =>
  owned.active && (owned.plan === 'lifetime' || now <= trustedUntil(owned));

/** Past its paid time with no word from the store, a plan is `trusted` and then `unconfirmed`. */
export type Standing = 'free' | 'active' | 'trusted' | 'unconfirmed' | 'on-hold';

export function standingOf(owned: Entitlement, now: number): Standing {
  if (owned.plan === 'none') return 'free';
  if (!owned.active) return 'on-hold';
  if (!grantsPremium(owned, now)) return 'unconfirmed';
  return owned.expiresAt !== null && owned.expiresAt <= now ? 'trusted' : 'active';
}

/** The family has a plan, and yet no Premium. */
export const isInterrupted = (standing: Standing): boolean =>
  standing === 'on-hold' || standing === 'unconfirmed';
