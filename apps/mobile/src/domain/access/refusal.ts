export type Refusal = 'limit' | 'premium' | 'offline';

export interface Item {
  isFree: boolean;
  isOnDevice: boolean;
}

export interface Circumstances {
  hasPremium: boolean;
  isOnline: boolean;
  isAtLimit: boolean;
}

/** Why an item can't play, or null when it can. The player and every screen ask this. */
export function refusalOf(item: Item, circumstances: Circumstances): Refusal | null {
  if (circumstances.isAtLimit) return 'limit';
  if (!item.isFree && !circumstances.hasPremium) return 'premium';
  if (!item.isOnDevice && !circumstances.isOnline) return 'offline';
  return null;
}

export const NEEDS_INTERNET = 'Needs internet';

/** Keeps the order within each of: playable, needing internet, padlocked. */
export function playableFirst<T>(items: T[], refusalFor: (item: T) => Refusal | null): T[] {
  const groups: Record<Refusal | 'none', T[]> = { none: [], limit: [], offline: [], premium: [] };
  for (const item of items) groups[refusalFor(item) ?? 'none'].push(item);
  return Object.values(groups).flat();
}
