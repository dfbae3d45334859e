import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useHandOver } from '@/features/profiles/useHandOver';

/** It renders only once the gate is open, and then has nothing left to ask. */
export function SwitchChildScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const handOver = useEffectEvent(useHandOver());
  useEffect(() => handOver(id), [id]);
  return null;
}
