import * as z from 'zod/mini';
import { atMost } from './limits';

const time = z.int().check(z.nonnegative());

/** A word with its punctuation. A glossary term is one entry, however many words it has. */
const wordSchema = z.object({
  text: z.string(),
  startMs: time,
  endMs: time,
  arabic: z.optional(z.string()),
});

const segmentSchema = z.object({
  startMs: time,
  endMs: time,
  text: z.string(),
  arabic: z.nullable(z.string()),
  words: z.optional(z.pipe(atMost(500), z.array(wordSchema))),
});

export const transcriptSchema = z.pipe(atMost(5000), z.array(segmentSchema));

export type Word = z.infer<typeof wordSchema>;
export type Segment = z.infer<typeof segmentSchema>;
