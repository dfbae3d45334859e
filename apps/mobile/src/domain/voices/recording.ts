import * as z from 'zod/mini';
import { voiceSchema } from '@/domain/catalog/voice';
import { defineRecord } from '@/storage/record-kind';

export const subjectKinds = ['goodnight', 'recitation', 'dua', 'chapter', 'own-chapter'] as const;

const recordingSchema = z.extend(voiceSchema, {
  kind: z.enum(subjectKinds),
  /** Of the item, or of the child whose goodnight it is. */
  id: z.string(),
  /** What it was called then, for when the item is gone. */
  title: z.string(),
  recordedAt: z.number(),
});

export type Recording = z.infer<typeof recordingSchema>;

/** What there is to record. */
export type Subject = Pick<Recording, 'kind' | 'id' | 'title' | 'lines'>;
export type Address = Pick<Recording, 'kind' | 'id'>;

export const keyOf = ({ kind, id }: Address) => `${kind}/${id}`;

export const recordingRecord = defineRecord({
  key: 'recording/',
  owner: 'family',
  schema: recordingSchema,
});

/** A take that waits for a parent to save it. It has no speaker yet. */
export const takeRecord = defineRecord({
  key: 'take/',
  owner: 'family',
  schema: z.extend(z.omit(recordingSchema, { speaker: true }), {
    ending: z.enum(['finished', 'interrupted', 'too-long', 'file']),
  }),
});

export type Take = z.infer<typeof takeRecord.schema>;
