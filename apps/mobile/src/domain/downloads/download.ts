import { chapterSchema, storySchema } from '@fanoos/catalog';
import * as z from 'zod/mini';
import { type TransferFailure, transferFailures } from '@/domain/media/transfer';
import { defineRecord, migration } from '@/storage/record-kind';

/** It carries its own records, from which its files' names and size follow. */
const downloadSchema = z.object({
  story: storySchema,
  chapter: chapterSchema,
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  error: z.nullable(z.enum(transferFailures)),
  queuedAt: z.number(),
});

/** Version 1 stored the sentence that it showed. */
function failureNamedBy(sentence: string): TransferFailure {
  if (sentence === 'Not enough storage') return 'no-space';
  if (sentence.startsWith('Server error')) return 'server';
  return sentence.startsWith('The file') ? 'wrong-file' : 'interrupted';
}

export const downloadRecord = defineRecord({
  key: 'download/',
  owner: 'device',
  schema: downloadSchema,
  migrations: [
    migration(z.looseObject({ error: z.nullable(z.string()) }), (old) => ({
      ...old,
      error: old.error === null ? null : failureNamedBy(old.error),
    })),
  ],
});

export type Download = z.infer<typeof downloadSchema>;

export const isPending = ({ state }: Download) => state === 'queued' || state === 'downloading';

export const pathsOf = ({ story, chapter }: Download) => [
  chapter.audioPath,
  chapter.transcriptPath,
  story.coverPath,
];
