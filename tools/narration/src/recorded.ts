import { basename } from 'node:path';
import type { Span } from '@fanoos/catalog';
import { ContentError, type Recording } from '@fanoos/content';
import { LEAD_IN_MS, TAIL_MS } from './delivery';
import type { Encoder } from './encoder';
import { arrange, excerpt, lengthMs, shifted } from './samples';

/** Kept after the last word, for the room to fall quiet. */
const DECAY_MS = 300;

/** A person's reading, timed by its labels. */
export async function labelledRecording(recording: Recording, encoder: Encoder) {
  const { audioFile, labelFile, labels } = recording;
  const whole = await encoder.decode(audioFile);
  const late = labels.find(({ endMs }) => endMs > lengthMs(whole));
  if (late) {
    const seconds = (lengthMs(whole) / 1000).toFixed(3);
    const message = `this label ends after ${basename(audioFile)} does, at ${seconds} s`;
    throw new ContentError({ file: labelFile, line: late.line, message });
  }
  return cutToSpeech(whole, labels, basename(audioFile));
}

/** From the first span to the last, with the reader's own pauses, and where each span now lies. */
export function cutToSpeech(whole: Float32Array, spans: Span[], name: string) {
  const cutMs = Math.max(0, Math.min(...spans.map((span) => span.startMs)) - LEAD_IN_MS);
  const endMs = Math.max(...spans.map((span) => span.endMs)) + DECAY_MS;
  const reading = excerpt(whole, { startMs: cutMs, endMs });
  return {
    samples: arrange([{ samples: reading, pauseMs: TAIL_MS - DECAY_MS }]).samples,
    spans: spans.map((span) => shifted(span, -cutMs)),
    speaker: { recording: name },
    cutMs,
  };
}
