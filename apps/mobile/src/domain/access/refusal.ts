import { chaptersOf, type LibraryStory } from '@/domain/catalog/library';
import { sourceOf } from '@/domain/catalog/voice';
import type { HeldFiles } from '@/domain/media/file-index';
import { isOnDevice, type Source } from '@/domain/media/media';

export type Refusal = 'limit' | 'premium' | 'offline';

export interface Circumstances {
  hasPremium: boolean;
  isOnline: boolean;
  /** Of the child who is listening. */
  isAtLimit: boolean;
  held: HeldFiles;
}

export const isLocked = ({ hasPremium }: Circumstances, { isFree }: { isFree: boolean }) =>
  !isFree && !hasPremium;

/**
 * Why an item can't play, or null when it can. The player and every screen ask this. An item with
 * several sources plays if any of them does.
 */
export function refusalOf(
  circumstances: Circumstances,
  item: { isFree: boolean },
  ...sources: Source[]
): Refusal | null {
  const { isOnline, isAtLimit, held } = circumstances;
  if (isAtLimit) return 'limit';
  if (isLocked(circumstances, item)) return 'premium';
  return isOnline || sources.some((source) => isOnDevice(held, source)) ? null : 'offline';
}

/** Null when any chapter of either kind plays. */
export function storyRefusal(circumstances: Circumstances, story: LibraryStory) {
  const refusal = refusalOf(circumstances, story);
  // Every shelf asks this of every story, and only offline do the chapters matter.
  if (refusal !== 'offline') return refusal;
  return refusalOf(circumstances, story, ...chaptersOf(story).map(sourceOf));
}

export const NEEDS_INTERNET = 'Needs internet';

/** Keeps the order within each of: playable, needing internet, padlocked. */
export function playableFirst<T>(items: T[], refusalFor: (item: T) => Refusal | null): T[] {
  const groups: Record<Refusal | 'none', T[]> = { none: [], limit: [], offline: [], premium: [] };
  for (const item of items) groups[refusalFor(item) ?? 'none'].push(item);
  return groups.none.concat(groups.limit, groups.offline, groups.premium);
}
