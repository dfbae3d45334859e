import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useApp } from '@/core/app-context';

export function useShutGateOnLeaving() {
  const { gate, stage } = useApp();
  useFocusEffect(
    useCallback(
      () => () => {
        // Deleting the last child leads straight on to another guarded screen.
        if (stage.getState() !== 'first-child') gate.shut();
      },
      [gate, stage],
    ),
  );
}
