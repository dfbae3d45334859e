import { chapterSchema, storySchema } from '@fanoos/catalog';
import * as z from 'zod/mini';
import { MEGABYTE } from '@/lib/numbers';

const SPARE_BYTES = 50 * MEGABYTE;

/** It carries its own records, from which its files' names and size follow. */
export const downloadSchema = z.object({
  story: storySchema,
  chapter: chapterSchema,
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  error: z.nullable(z.string()),
  queuedAt: z.number(),
});

export type Download = z.infer<typeof downloadSchema>;

export const isPending = ({ state }: Download) => state === 'queued' || state === 'downloading';

export const pathsOf = ({ story, chapter }: Download) => [
  chapter.audioPath,
  chapter.transcriptPath,
  story.coverPath,
];

/** A phone that won't tell its free space gets to try. */
export const hasRoomFor = (bytes: number, freeBytes: number | null) =>
  freeBytes === null || freeBytes >= bytes + SPARE_BYTES;
