import * as z from 'zod/mini';
import { defineRecord } from './record-kind';

const lossSchema = z.object({
  /** The key of its kind. */
  kind: z.string(),
  childId: z.nullable(z.string()),
  /** Which one, of a kind that has many. */
  name: z.string(),
  cause: z.enum(['damaged', 'newer', 'unreadable']),
});

/** A record that the app had to go on without. */
export type Loss = z.infer<typeof lossSchema>;

/** Damage is found only once, so word of it is kept until a parent has read it. */
export const lossesRecord = defineRecord({
  key: 'losses',
  owner: 'device',
  schema: z.array(lossSchema),
});
