import { chapterSchema, storySchema } from '@fanoos/catalog';
import * as z from 'zod/mini';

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
