import { type Segment, transcriptSchema } from '@fanoos/catalog';
import { useEffect, useState } from 'react';
import { useApp } from '@/core/app-context';

type Transcript = Segment[] | 'loading' | 'missing';

export function useTranscript(path: string): Transcript {
  const { catalog, media } = useApp();
  const [loaded, setLoaded] = useState<{ path: string; transcript: Transcript }>();

  useEffect(() => {
    const controller = new AbortController();
    const show = (transcript: Transcript) => {
      if (transcript !== 'missing') stopRetrying();
      if (!controller.signal.aborted) setLoaded({ path, transcript });
    };
    const load = () =>
      media
        .readJson(path, controller.signal)
        .then((json) => show(transcriptSchema.parse(json)))
        .catch(() => show('missing'));
    const stopRetrying = catalog.online.subscribe((isOnline) => isOnline && load());
    void load();
    return () => {
      controller.abort();
      stopRetrying();
    };
  }, [catalog, media, path]);

  return loaded?.path === path ? loaded.transcript : 'loading';
}
