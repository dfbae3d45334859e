import { useStartAgain } from '@/components/navigation';
import { useApp } from '@/core/app-context';

/** Gives the app to a child, with none of the last child's screens left behind Back. */
export function useHandOver() {
  const { profiles } = useApp();
  const startAgain = useStartAgain();
  return (profileId: string, at?: 'player') => {
    profiles.choose(profileId);
    startAgain(at);
  };
}
