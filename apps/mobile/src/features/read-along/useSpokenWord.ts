import type { Span } from '@fanoos/catalog';
import { useEffect, useState } from 'react';
import { useApp } from '@/core/app-context';
import { indexAt } from './timing';

/** Short words fall between two player statuses, so the next word's start is timed from the last. */
export function useSpokenWord(words: readonly Span[] | undefined): number {
  const { player, screens } = useApp();
  const [spoken, setSpoken] = useState(-1);

  useEffect(() => {
    if (!words) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const mark = () => {
      const { positionMs, phase } = player.state.getState();
      const index = indexAt(words, positionMs);
      const next = words[index + 1];
      clearTimeout(timer);
      setSpoken(index);
      if (next && phase === 'playing') {
        timer = setTimeout(() => setSpoken(index + 1), next.startMs - positionMs);
      }
    };
    mark();
    const unsubscribe = screens.watch(player.state, mark);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [player, screens, words]);

  return words ? spoken : -1;
}
