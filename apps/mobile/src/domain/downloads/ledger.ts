import { chapterSchema, duaSchema, soundscapeSchema, storySchema } from '@fanoos/catalog';
import * as z from 'zod/mini';
import type { StoryCopy } from '@/domain/catalog/library';
import { defineRecord } from '@/storage/record-kind';
import type { Records } from '@/storage/records';

/** A story's downloaded chapters. It is written only when their files are whole. */
export const storyCopyRecord = defineRecord({
  key: 'story-copy/',
  owner: 'device',
  schema: z.object({ story: storySchema, chapters: z.array(chapterSchema) }),
});

/** Those whose audio is on the device, downloaded or only cached. */
const soundCopiesRecord = defineRecord({
  key: 'sound-copies',
  owner: 'device',
  schema: z.object({ soundscapes: z.array(soundscapeSchema), duas: z.array(duaSchema) }),
});

/** What the family has asked for, by id, so that it always means the present release. */
const ordersRecord = defineRecord({
  key: 'download-orders',
  owner: 'device',
  schema: z.object({
    chapterIds: z.array(z.string()),
    /** `bytes` is what it had to fetch when it was asked for. */
    pack: z.nullable(
      z.object({ chapterIds: z.array(z.string()), bytes: z.number(), isPaused: z.boolean() }),
    ),
    lastPackId: z.nullable(z.string()),
    keepsExtras: z.boolean(),
    usesMobileData: z.boolean(),
    isClearing: z.boolean(),
  }),
});

/** Release 1.0 repeated the story for each chapter, which a large library has no room for. */
const chapterDownloadRecord = defineRecord({
  key: 'download/',
  owner: 'device',
  schema: z.object({ story: storySchema, chapter: chapterSchema, state: z.string() }),
  // The versions differ only in how they worded an error.
  migrations: [(old) => old],
});

export type Orders = z.infer<typeof ordersRecord.schema>;
export type SoundCopies = z.infer<typeof soundCopiesRecord.schema>;
export type Ledger = ReturnType<typeof openLedger>;

const nothingAsked = { chapterIds: [], pack: null, lastPackId: null, keepsExtras: false };

export function openLedger(records: Records) {
  const stories = records.collection(storyCopyRecord);
  const byChapter = records.collection(chapterDownloadRecord);
  const sounds = records.cell(soundCopiesRecord, { soundscapes: [], duas: [] });
  const orders = records.cell(ordersRecord, {
    ...nothingAsked,
    usesMobileData: false,
    isClearing: false,
  });
  const order = (changes: Partial<Orders>) => orders.save({ ...orders.getState(), ...changes });

  /** The old records go last, so after a kill this simply runs again. */
  async function takeInChapters() {
    const copies = new Map<string, StoryCopy>();
    const asked = new Set(orders.getState().chapterIds);
    for (const { story, chapter, state } of Object.values(byChapter.getState())) {
      const copy = copies.get(story.id) ?? stories.getState()[story.id] ?? { story, chapters: [] };
      if (copy.chapters.some(({ id }) => id === chapter.id)) continue;
      if (state === 'done')
        copies.set(story.id, { ...copy, chapters: [...copy.chapters, chapter] });
      else asked.add(chapter.id);
    }
    const landings = await Promise.all([stories.change(copies), order({ chapterIds: [...asked] })]);
    if (!landings.every(Boolean)) return;
    await byChapter.change(new Map(Object.keys(byChapter.getState()).map((id) => [id, null])));
  }

  /** Marked first, so that the next launch finishes it after a kill. */
  async function clear() {
    await Promise.all([
      order({ ...nothingAsked, isClearing: true }),
      stories.clear(),
      byChapter.clear(),
    ]);
    await order({ isClearing: false });
  }

  if (orders.getState().isClearing) void clear();
  else if (Object.keys(byChapter.getState()).length > 0) void takeInChapters();

  return {
    stories,
    sounds,
    orders,
    order,
    clear,
    /** False while a record can't be read, when there is no telling which files are strays. */
    isWhole: () =>
      stories.isWhole() && byChapter.isWhole() && (orders.loss ?? 'damaged') === 'damaged',
  };
}
