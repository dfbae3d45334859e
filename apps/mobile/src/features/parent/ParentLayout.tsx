import { Stack } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useColorScheme } from 'react-native';
import { useStackOptions, useStartAgain } from '@/components/navigation';
import { useApp, useNow } from '@/core/app-context';
import { isPastBedtime } from '@/domain/family/bedtime';
import { PinGate } from '@/features/pin/PinGate';
import { useShutGateOnLeaving } from '@/features/pin/useShutGateOnLeaving';
import { useChildren } from '@/features/profiles/useChild';
import { night, PaletteContext, paper } from '@/theme/palettes';

/** Paper would light up a dark room, so any child's bedtime turns it off. */
function ParentPalette({ children }: { children: ReactNode }) {
  const family = useChildren();
  const isBedtime = useNow((now) => family.some(({ bedtime }) => isPastBedtime(bedtime, now)));
  const isPaper = useColorScheme() === 'light' && !isBedtime;
  return <PaletteContext value={isPaper ? paper : night}>{children}</PaletteContext>;
}

function useLeaveWithLastChild() {
  const { screens, stage } = useApp();
  const startAgain = useEffectEvent(useStartAgain());
  useEffect(
    () => screens.watch(stage, () => stage.getState() === 'first-child' && startAgain()),
    [screens, stage],
  );
}

/** Every route under /parent stands behind the gate, without having to ask for it. */
export function ParentLayout() {
  useShutGateOnLeaving();
  useLeaveWithLastChild();
  return (
    <Stack
      screenOptions={useStackOptions()}
      screenLayout={({ children }) => (
        <PinGate>
          <ParentPalette>{children}</ParentPalette>
        </PinGate>
      )}
    />
  );
}
