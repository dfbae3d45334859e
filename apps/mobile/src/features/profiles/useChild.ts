import { useApp, useStore } from '@/core/app-context';
import { layerOf, type Profile } from '@/domain/family/profile';

/** For a child's screens, whose routes exist only while a child is chosen. */
export function useChild(): Profile {
  const child = useStore(useApp().profiles.active);
  if (!child) throw new Error('No child is chosen');
  return child;
}

export const useLayer = () => layerOf(useChild());

export const useChildren = () => useStore(useApp().profiles.all);

export const usePreferences = () => useStore(useApp().profiles.activePreferences);
