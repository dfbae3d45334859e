import { type Segment, transcriptSchema } from '@fanoos/catalog';
import { startTransition, useEffect, useState } from 'react';
import { useApp } from '@/core/app-context';

type Transcript = Segment[] | 'loading' | 'missing';

/** Sound comes first, so this waits for the player. A missing one is tried again on Play. */
export function useTranscript(path: string): Transcript {
  const { media, player } = useApp();
  const [loaded, setLoaded] = useState<{ path: string; transcript: Transcript }>();

  useEffect(() => {
    const controller = new AbortController();
    let isNeeded = true;
    const show = (transcript: Transcript) => {
      isNeeded = transcript === 'missing';
      if (!controller.signal.aborted) startTransition(() => setLoaded({ path, transcript }));
    };
    const load = () => {
      if (!isNeeded || player.state.getState().phase === 'loading') return;
      isNeeded = false;
      media
        .readJson(path, controller.signal)
        .then((json) => show(transcriptSchema.parse(json)))
        .catch(() => show('missing'));
    };
    const unsubscribe = player.state.subscribe(
      (now, before) => now.phase !== before.phase && load(),
    );
    load();
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [media, player, path]);

  return loaded?.path === path ? loaded.transcript : 'loading';
}
