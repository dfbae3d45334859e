import { router } from 'expo-router';
import { useNotify } from '@/components/Notice';
import { useApp, useStore } from '@/core/app-context';
import { NEEDS_INTERNET, type Refusal, refusalOf } from '@/domain/access/refusal';

export const useCircumstances = () => useStore(useApp().circumstances);

/** The access rule, for a published item and its audio files. */
export function useRefusal() {
  const circumstances = useCircumstances();
  return (item: { isFree: boolean }, ...audioPaths: string[]) =>
    refusalOf(circumstances, item, ...audioPaths.map((host) => ({ host })));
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

/** Offline, whatever can't play steps back, so that what can stands out. */
export function useDimming(refusal: Refusal | null) {
  const isOnline = useStore(useApp().catalog.online);
  return refusal && !isOnline ? { opacity: 0.45 } : undefined;
}
