import type { Chapter } from '@fanoos/catalog';
import { useApp, useStore } from '@/core/app-context';
import { fractionOf, standingOf, type Tally } from '@/domain/downloads/overview';
import { lackOf, type Pack } from '@/domain/downloads/packs';
import { MEGABYTE, sum } from '@/lib/numbers';
import { sizeText } from '@/lib/wording';
import { openPremium } from './obstacles';

export const useStock = () => useStore(useApp().downloads.stock);

export const useStorageUsed = () => sum(Object.values(useStore(useApp().media.held).downloads));

export const useFraction = (tally: Tally) =>
  useStore(useApp().downloads.received, (received) => fractionOf(tally, received));

export const idsOf = (chapters: Chapter[]) => chapters.map(({ id }) => id);

export const useStanding = (chapters: Chapter[]) => standingOf(useStock(), chapters);

/** `size` is null once the pack is on the device. */
export function useOffer(pack: Pack) {
  const { downloads } = useApp();
  const stock = useStock();
  const lack = lackOf(stock, pack.storyIds);
  return {
    size: lack && `About ${sizeText(Math.max(MEGABYTE / 10, lack.bytes))}`,
    icon: stock.hasPremium ? 'arrow-down-circle-outline' : 'lock-closed-outline',
    start: () => (stock.hasPremium ? downloads.addPack(pack) : openPremium()),
  } as const;
}
