import { router } from 'expo-router';
import { useApp, useStore } from '@/core/app-context';
import { type Address, keyOf, type Recording } from '@/domain/voices/recording';
import { clockText, dotted, isolated } from '@/lib/wording';

export const useRecordings = () => Object.values(useStore(useApp().voices.shelf.recordings));

export const useTakes = () => Object.values(useStore(useApp().voices.shelf.takes));

/** Saved or not, and with those whose records were lost. */
export function useSoundCount() {
  const { strays } = useApp().voices.shelf;
  return useRecordings().length + useTakes().length + strays.length;
}

/** What is saved there, and what waits to be. */
export function useKept(address: Address) {
  const { recordings, takes } = useApp().voices.shelf;
  const key = keyOf(address);
  return {
    saved: useStore(recordings, (all) => all[key]),
    take: useStore(takes, (all) => all[key]),
  };
}

export const openRecorder = ({ kind, id }: Address) =>
  router.navigate({ pathname: '/parent/voices/record', params: { kind, id } });

/** "Mama · 0:12" */
export const describe = ({ speaker, durationMs }: Recording) =>
  dotted(isolated(speaker), clockText(durationMs));
