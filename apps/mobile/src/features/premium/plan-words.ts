import type { Entitlement } from '@/domain/premium/entitlement';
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

export const STORE_UNAVAILABLE = 'The store is unavailable';

export function stateText({ plan, active, expiresAt }: Entitlement, hasPremium: boolean): string {
  if (plan === 'none') return 'The free library, with no subscription';
  if (!active) return 'Not active. Check your payment details in the store.';
  if (!hasPremium) return 'Not confirmed for a week. Connect, then tap Restore.';
  if (plan === 'lifetime') return 'Active, with nothing more to pay';
  if (expiresAt === null) return 'Active';
  return `Active until ${new Date(expiresAt).toLocaleDateString('en-GB', { dateStyle: 'long' })}`;
}
