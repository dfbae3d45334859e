import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useGoBack } from '@/components/navigation';
import { useApp } from '@/core/app-context';
import type { Wanted } from '@/features/access/useAccess';

/** A purchase, a restore or a late approval takes the child to what they asked for. */
export function useLeaveWhenUnlocked() {
  const { premium, screens } = useApp();
  const { story, dua } = useLocalSearchParams<Wanted>();
  const goBack = useGoBack();

  const leave = useEffectEvent(() => {
    if (story) router.dismissTo({ pathname: '/story/[id]', params: { id: story } });
    else if (dua) router.dismissTo({ pathname: '/dua/[id]', params: { id: dua } });
    else goBack();
  });

  useEffect(() => {
    const held = () => premium.isActive.getState() && premium.entitlement.getState().plan;
    const before = held();
    const stop = screens.watch(premium.entitlement, () => {
      if (!held() || held() === before) return;
      stop();
      leave();
    });
    return stop;
  }, [premium, screens]);
}
