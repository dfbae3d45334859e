import type { Chapter } from '@fanoos/catalog';
import type { TransferFailure } from '@/domain/media/transfer';
import { MEGABYTE } from '@/lib/numbers';
import { distinct, weightOf } from './files';
import type { AskedAs, Holdings } from './holdings';
import type { Need } from './needs';

/** Corrections up to this size don't wait for Wi-Fi. */
const SMALL_UPKEEP_BYTES = 10 * MEGABYTE;

/** All that is known about downloads at one moment. */
export interface Stock extends Holdings {
  needs: Need[];
  /** By a need's owner. */
  failures: ReadonlyMap<string, TransferFailure>;
  hasPremium: boolean;
  isOnline: boolean;
  isMetered: boolean;
}

type Hold = 'needs-premium' | 'paused' | 'offline' | 'needs-wifi';

export type Obstacle = Hold | TransferFailure;
export type Status = 'done' | 'coming' | Obstacle;

const lacksWifi = ({ isMetered, orders }: Stock) => isMetered && !orders.usesMobileData;

export function holdOf(stock: Stock, as: AskedAs): Hold | null {
  if (!stock.hasPremium) return 'needs-premium';
  if (as === 'pack' && stock.orders.pack?.isPaused) return 'paused';
  if (!stock.isOnline) return 'offline';
  return as === 'pack' && lacksWifi(stock) ? 'needs-wifi' : null;
}

/** The needs that nothing holds up. */
export function dueNeeds(stock: Stock): Need[] {
  const { needs, failures, isOnline } = stock;
  const upkeepBytes = weightOf(needs.filter(({ reason }) => reason === 'upkeep'));
  const mayGo: Record<Need['reason'], boolean> = {
    single: !holdOf(stock, 'single'),
    pack: !holdOf(stock, 'pack'),
    upkeep: isOnline && (!lacksWifi(stock) || upkeepBytes <= SMALL_UPKEEP_BYTES),
    cache: isOnline,
  };
  return distinct(needs.filter(({ reason, owner }) => mayGo[reason] && !failures.has(owner)));
}

/** Null for a chapter that nobody has asked for. */
export function statusOf(stock: Stock, { id, storyId }: Chapter): Status | null {
  if (stock.stories.get(storyId)?.chapters.some((own) => own.id === id)) return 'done';
  const as = stock.owed.get(id);
  if (!as) return null;
  const hold = holdOf(stock, as);
  if (hold === 'needs-premium' || hold === 'paused') return hold;
  return stock.failures.get(id) ?? hold ?? 'coming';
}
