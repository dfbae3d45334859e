import { chaptersOf, type LibraryStory } from '@/domain/catalog/library';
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

/**
 * Why an item can't play, or null when it can. The player and every screen ask this. An item with
 * several sources plays if any of them does.
 */
export function refusalOf(
  { hasPremium, isOnline, isAtLimit, held }: Circumstances,
  { isFree }: { isFree: boolean },
  ...sources: Source[]
): Refusal | null {
  if (isAtLimit) return 'limit';
  if (!isFree && !hasPremium) return 'premium';
  return isOnline || sources.some((source) => isOnDevice(held, source)) ? null : 'offline';
}

/** Null when any chapter of either kind plays. */
export const storyRefusal = (circumstances: Circumstances, story: LibraryStory) =>
  refusalOf(
    circumstances,
    story,
    ...chaptersOf(story).map(({ audioPath }) => ({ host: audioPath })),
  );

export const NEEDS_INTERNET = 'Needs internet';

/** Keeps the order within each of: playable, needing internet, padlocked. */
export function playableFirst<T>(items: T[], refusalFor: (item: T) => Refusal | null): T[] {
  const groups: Record<Refusal | 'none', T[]> = { none: [], limit: [], offline: [], premium: [] };
  for (const item of items) groups[refusalFor(item) ?? 'none'].push(item);
  return Object.values(groups).flat();
}
