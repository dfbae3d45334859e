import { MAX_BYTES, type Segment, transcriptSchema } from '@fanoos/catalog';
import { retryDelayMs } from '@/lib/backoff';
import type { Clock } from '@/services/clock';
import type { Media } from './media';

/** Loads a transcript, and keeps trying while it is missing. Returns a cancel function. */
export const createTranscriptLoader =
  (clock: Clock, media: Media) =>
  (path: string, show: (transcript: Segment[] | 'missing') => void) => {
    const controller = new AbortController();
    let cancelRetry = () => {};

    async function load(attempt: number) {
      const transcript = await media
        .readText(path, MAX_BYTES.transcript, controller.signal)
        .then((text) => transcriptSchema.parse(JSON.parse(text)))
        .catch(() => 'missing' as const);
      if (controller.signal.aborted) return;
      if (transcript === 'missing') {
        cancelRetry = clock.after(retryDelayMs(attempt), () => load(attempt + 1));
      }
      if (transcript !== 'missing' || attempt === 1) show(transcript);
    }

    void load(1);
    return () => {
      controller.abort();
      cancelRetry();
    };
  };
