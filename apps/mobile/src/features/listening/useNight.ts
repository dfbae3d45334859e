import { useApp, useStore } from '@/core/app-context';

export const useRoutine = (childId: string) => useStore(useApp().bedtime.tonight.routine(childId));

export const useSituation = (childId: string) => useStore(useApp().bedtime.situations(childId));

export const useAreLightsOut = () => useStore(useApp().bedtime.lights.areOut);

export const useIsStillNight = () => useStore(useApp().bedtime.waking.isStillNight);
