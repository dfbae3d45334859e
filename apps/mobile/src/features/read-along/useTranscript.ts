import type { Segment } from '@fanoos/catalog';
import { startTransition, useEffect, useState } from 'react';
import { useApp } from '@/core/app-context';
import { withFirstMentions } from './first-mentions';

type Transcript = Segment[] | 'loading' | 'missing';

/** Sound comes first, so this waits for the player. */
export function useTranscript(path: string): Transcript {
  const { loadTranscript, player, screens } = useApp();
  const [loaded, setLoaded] = useState<{ path: string; transcript: Transcript }>();

  useEffect(() => {
    let cancel: (() => void) | undefined;
    const show = (found: Segment[] | 'missing') => {
      const transcript = found === 'missing' ? found : withFirstMentions(found);
      startTransition(() => setLoaded({ path, transcript }));
    };
    const load = () => {
      if (player.state.getState().phase !== 'loading') cancel ??= loadTranscript(path, show);
    };
    const unsubscribe = screens.watch(player.state, load);
    load();
    return () => {
      cancel?.();
      unsubscribe();
    };
  }, [loadTranscript, player, screens, path]);

  return loaded?.path === path ? loaded.transcript : 'loading';
}
