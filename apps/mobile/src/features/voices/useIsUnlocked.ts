import { useApp, useStore } from '@/core/app-context';

/** Whether the family can play an item, and so record it. No child's limit comes into that. */
export function useIsUnlocked() {
  const hasPremium = useStore(useApp().hasPremium);
  return (item: { isFree: boolean } | undefined) =>
    item !== undefined && (item.isFree || hasPremium);
}
