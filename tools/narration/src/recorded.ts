import { basename } from 'node:path';
import { ContentError, type Recording } from '@fanoos/content';
import { LEAD_IN_MS, TAIL_MS } from './delivery';
import type { Encoder } from './encoder';
import { arrange, excerpt, lengthMs, shifted } from './samples';

/** Kept after the last label, for the room to fall quiet. */
const DECAY_MS = 300;

/** A person's reading with its own pauses, cut to its labels, and where each label now lies. */
export async function loadRecording({ audioFile, labelFile, labels }: Recording, encoder: Encoder) {
  const whole = await encoder.decode(audioFile);
  const late = labels.find(({ endMs }) => endMs > lengthMs(whole));
  if (late) {
    const seconds = (lengthMs(whole) / 1000).toFixed(3);
    const message = `this label ends after ${basename(audioFile)} does, at ${seconds} s`;
    throw new ContentError({ file: labelFile, line: late.line, message });
  }

  const startMs = Math.max(0, Math.min(...labels.map((label) => label.startMs)) - LEAD_IN_MS);
  const endMs = Math.max(...labels.map((label) => label.endMs)) + DECAY_MS;
  const reading = excerpt(whole, { startMs, endMs });
  return {
    samples: arrange([{ samples: reading, pauseMs: TAIL_MS - DECAY_MS }]).samples,
    spans: labels.map((label) => shifted(label, -startMs)),
    speaker: { recording: basename(audioFile) },
  };
}
