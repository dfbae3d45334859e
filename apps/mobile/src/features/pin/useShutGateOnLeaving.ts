import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useApp } from '@/core/app-context';

export function useShutGateOnLeaving() {
  const { gate } = useApp();
  useFocusEffect(useCallback(() => gate.shut, [gate]));
}
