import { router } from 'expo-router';
import type { IconName } from '@/components/Icon';
import { useApp } from '@/core/app-context';
import type { Obstacle, Status } from '@/domain/downloads/stock';

export const obstacles: Record<Obstacle, { icon: IconName; message: string; isFailure?: true }> = {
  'needs-premium': { icon: 'lock-closed', message: 'Needs Premium' },
  paused: { icon: 'pause-circle', message: 'Paused' },
  offline: { icon: 'cloud-offline', message: 'Waiting for internet' },
  'needs-wifi': { icon: 'wifi', message: 'Waiting for Wi-Fi' },
  interrupted: { icon: 'alert-circle', message: 'The download was interrupted', isFailure: true },
  'no-space': { icon: 'alert-circle', message: 'Not enough storage', isFailure: true },
  server: { icon: 'alert-circle', message: 'The server couldn’t send it', isFailure: true },
  'wrong-file': {
    icon: 'alert-circle',
    message: 'The file didn’t arrive correctly',
    isFailure: true,
  },
};

export const openPremium = () => router.navigate('/parent/premium');

/** The button that gets past an obstacle, if any does. */
export function useRemedy(status: Status) {
  const { downloads } = useApp();
  if (status === 'needs-premium') return { label: 'Unlock', onPress: openPremium };
  if (status === 'paused') return { label: 'Resume', onPress: () => downloads.pausePack(false) };
  if (status === 'done' || status === 'coming' || status === 'needs-wifi') return null;
  return { label: 'Retry', onPress: downloads.retry };
}
