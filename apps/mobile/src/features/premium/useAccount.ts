import { useApp, useStore } from '@/core/app-context';
import type { Account } from '@/domain/premium/offer-rules';

export function useAccount(): Account {
  const { entitlement, standing, waiting } = useApp().premium;
  return { owned: useStore(entitlement), standing: useStore(standing), waiting: useStore(waiting) };
}
