import { useCallback, useEffect, useState } from 'react';
import { useApp } from '@/core/app-context';
import type { PlanOffer } from '@/services/purchases';

export function useOffers() {
  const { premium } = useApp();
  const [offers, setOffers] = useState<PlanOffer[] | 'loading' | 'unavailable'>('loading');
  const load = useCallback(() => {
    setOffers('loading');
    premium.offers().then(setOffers, () => setOffers('unavailable'));
  }, [premium]);
  useEffect(load, [load]);
  return [offers, load] as const;
}
