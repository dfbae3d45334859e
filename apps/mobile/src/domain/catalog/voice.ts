import * as z from 'zod/mini';
import { SECOND } from '@/lib/numbers';

/** A phrase, an ayah or a paragraph. Under Arabic, `text` is its transliteration. */
const lineSchema = z.object({
  text: z.string(),
  arabic: z.nullable(z.string()),
  count: z.nullable(z.int()),
});

/** Someone in the family, saying something. */
export const voiceSchema = z.object({
  speaker: z.string(),
  /** In the recordings folder. */
  file: z.string(),
  durationMs: z.int(),
  /** The text as it was read, so that no correction puts it out of step. */
  lines: z.array(lineSchema),
  /** When each line is said. There are fewer if a take was cut short or a file wasn't marked. */
  spans: z.array(z.object({ startMs: z.int(), endMs: z.int() })),
});

export type Line = z.infer<typeof lineSchema>;
export type Voice = z.infer<typeof voiceSchema>;

/** A published item. A family's voice takes the place of its own. */
export type Voiced<Item> = Item & { familyVoice?: Voice };

export type Audible = Voiced<{ durationSec: number }>;

export const sourceOf = ({ familyVoice, audioPath }: Voiced<{ audioPath: string }>) =>
  familyVoice ? { device: familyVoice.file } : { host: audioPath };

export const durationMsOf = ({ familyVoice, durationSec }: Audible) =>
  familyVoice?.durationMs ?? durationSec * SECOND;
