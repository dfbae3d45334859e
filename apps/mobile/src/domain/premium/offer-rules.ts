import type { Library } from '@/domain/catalog/library';
import { counted } from '@/lib/wording';
import type { Plan } from '@/services/purchases';
import type { Entitlement } from './entitlement';

/** A second subscription would be billed beside the first, and nothing adds to Lifetime. */
export const canBuy = (plan: Plan, owned: Entitlement) =>
  owned.plan !== 'lifetime' &&
  (plan === 'lifetime' || (owned.subscription === null && !owned.active));

/** What Premium adds, counted from the catalog. */
export function benefitsOf({ stories, soundscapes, duas }: Library) {
  const locked = (items: { isFree: boolean }[]) => items.filter(({ isFree }) => !isFree).length;
  const more = [
    { icon: 'book-outline', count: locked(stories), one: 'story', many: 'stories' },
    { icon: 'rainy-outline', count: locked(soundscapes), one: 'soundscape', many: 'soundscapes' },
    { icon: 'sparkles-outline', count: locked(duas), one: 'du’a', many: 'du’as' },
  ] as const;
  return [
    ...more
      .filter(({ count }) => count > 0)
      .map(({ icon, count, one, many }) => ({
        icon,
        text: counted(count, `more ${one}`, `more ${many}`),
      })),
    { icon: 'arrow-down-circle-outline', text: 'Offline downloads' } as const,
  ];
}
