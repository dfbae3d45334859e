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
export function grantsPremium(entitlement: Entitlement, now: number): boolean {
  const { plan, active, expiresAt, lastCheckedAt } = entitlement;
  const trustedUntil = Math.max(expiresAt ?? 0, lastCheckedAt) + TRUSTED_OFFLINE_MS;
  return active && (plan === 'lifetime' || now <= trustedUntil);
}
