import * as z from 'zod/mini';
import { atMost } from './limits';
import {
  chapterSchema,
  collectionSchema,
  duaSchema,
  recitationSchema,
  soundscapeSchema,
  storySchema,
} from './records';

/** Ids of the stories and du'as that phones must remove. A soundscape of the same id is not meant. */
const withdrawnSchema = z._default(z.array(z.string()), []);

/** What the server promises to send. */
export const manifestSchema = z.object({
  version: z.int(),
  stories: z.array(storySchema),
  chapters: z.array(chapterSchema),
  soundscapes: z.array(soundscapeSchema),
  duas: z.array(duaSchema),
  // Older releases, and the copies that phones keep of them, have no such lists.
  collections: z._default(z.array(collectionSchema), []),
  recitations: z._default(z.array(recitationSchema), []),
  withdrawn: withdrawnSchema,
});

export type Manifest = z.infer<typeof manifestSchema>;

function readableRecords<T>(schema: z.ZodMiniType<T>) {
  const compiled = z.compile(schema);
  return z.pipe(
    atMost(20_000),
    z.transform((records) =>
      records.flatMap((record) => {
        const parsed = compiled.safeParse(record);
        return parsed.success ? [parsed.data] : [];
      }),
    ),
  );
}

/** What the app accepts: a record from a newer server is skipped and costs none of the others. */
export const receivedManifestSchema = z.object({
  version: z.int(),
  stories: readableRecords(storySchema),
  chapters: readableRecords(chapterSchema),
  soundscapes: readableRecords(soundscapeSchema),
  duas: readableRecords(duaSchema),
  collections: z._default(readableRecords(collectionSchema), []),
  recitations: z._default(readableRecords(recitationSchema), []),
  withdrawn: withdrawnSchema,
});
