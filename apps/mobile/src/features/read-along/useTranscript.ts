import { type Segment, transcriptSchema } from '@fanoos/catalog';
import { useEffect, useState } from 'react';
import { useApp } from '@/core/app-context';

type Transcript = Segment[] | 'loading' | 'missing';

/** One that is missing is asked for again whenever the sound starts. */
export function useTranscript(path: string): Transcript {
  const { media, player } = useApp();
  const [loaded, setLoaded] = useState<{ path: string; transcript: Transcript }>();

  useEffect(() => {
    const controller = new AbortController();
    let isMissing = false;
    const show = (transcript: Transcript) => {
      isMissing = transcript === 'missing';
      if (!controller.signal.aborted) setLoaded({ path, transcript });
    };
    const load = () =>
      media
        .readJson(path, controller.signal)
        .then((json) => show(transcriptSchema.parse(json)))
        .catch(() => show('missing'));
    const stopRetrying = player.state.subscribe(({ phase }, before) => {
      if (isMissing && phase === 'playing' && before.phase !== 'playing') void load();
    });
    void load();
    return () => {
      controller.abort();
      stopRetrying();
    };
  }, [media, player, path]);

  return loaded?.path === path ? loaded.transcript : 'loading';
}
