import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useNotify } from '@/components/Notice';
import { useApp } from '@/core/app-context';
import { NEEDS_INTERNET, type Refusal, refusalOf } from '@/domain/access/refusal';
import { folderHolding } from '@/domain/media/media';
import { useIsOnline } from '@/features/catalog/useLibrary';

/** The access rule for screens. An item with several files plays if any of them does. */
export function useRefusal() {
  const app = useApp();
  const held = useStore(app.media.held);
  const circumstances = {
    hasPremium: useStore(app.hasPremium),
    isOnline: useIsOnline(),
    isAtLimit: useStore(app.stage) === 'goodnight',
  };
  return ({ isFree }: { isFree: boolean }, ...audioPaths: string[]) =>
    refusalOf(
      { isFree, isOnDevice: audioPaths.some((path) => folderHolding(held, path)) },
      circumstances,
    );
}

/** What a child asked for, so that they land on it after a purchase. */
export type Wanted = { story?: string; dua?: string };

export function useAnswerRefusal() {
  const { catalog } = useApp();
  const notify = useNotify();
  return (refusal: Refusal | null, wanted: Wanted = {}) => {
    if (refusal === 'premium') router.navigate({ pathname: '/parent/premium', params: wanted });
    if (refusal === 'offline') {
      notify({ icon: 'cloud-offline', message: NEEDS_INTERNET });
      void catalog.refresh();
    }
  };
}

export const refusalMarks = {
  premium: { icon: 'lock-closed', label: 'Locked' },
  offline: { icon: 'cloud-offline', label: NEEDS_INTERNET },
  limit: { icon: 'moon', label: 'Tomorrow' },
} as const;
