import * as z from 'zod/mini';
import { nameSchema } from '@/domain/family/profile';
import type { Services } from '@/services/services';
import { defineRecord } from '@/storage/record-kind';
import type { Collection, Records } from '@/storage/records';
import { openBin } from './bin';
import { chaptersOf, type OwnStoryFields, ownStoryRecord } from './own-story';
import { type Address, keyOf, recordingRecord, type Take, takeRecord } from './recording';

export const speakerSchema = nameSchema('Enter a name');

const narratedRecord = defineRecord({
  key: 'narrated-stories',
  owner: 'family',
  schema: z.array(z.string()),
});

export type Shelf = Awaited<ReturnType<typeof openShelf>>;

/**
 * The family's recordings. A file is whole before a record names it, and goes only once the device
 * holds a record of what takes its place.
 */
export async function openShelf({ cryptography, files }: Services, records: Records) {
  const recordings = records.collection(recordingRecord);
  const takes = records.collection(takeRecord);
  const stories = records.collection(ownStoryRecord);
  const narrated = records.cell(narratedRecord, []);
  const bin = await openBin(files.recordings, records);
  const all = () => [...Object.values(recordings.getState()), ...Object.values(takes.getState())];
  const isUnnamed = (name: string) => all().every(({ file }) => file !== name);

  // A save that was killed halfway has left its take behind.
  for (const [key, { file }] of Object.entries(takes.getState())) {
    if (recordings.getState()[key]?.file === file) void takes.remove(key);
  }

  async function letGo(old: { file: string } | undefined) {
    if (old && isUnnamed(old.file)) await bin.throwAway(old.file);
  }

  async function removeFrom<T extends { file: string }>(kept: Collection<T>, address: Address) {
    const old = kept.getState()[keyOf(address)];
    await kept.remove(keyOf(address));
    await letGo(old);
  }

  async function remove(address: Address) {
    await removeFrom(takes, address);
    await removeFrom(recordings, address);
  }

  return {
    recordings,
    takes,
    stories,
    narrated,
    /** Files whose records were lost. */
    strays: bin.kept.filter(isUnnamed),
    remove,
    dropTake: (address: Address) => removeFrom(takes, address),

    /** If storage fails it is still there to be saved, for as long as the app runs. */
    async holdTake(take: Take) {
      const old = takes.getState()[keyOf(take)];
      if (await takes.save(keyOf(take), take)) await letGo(old);
    },

    /** Resolves to whether it was saved. If not, the take and what it would replace both stay. */
    async saveTake({ ending: _, ...take }: Take, speaker: string): Promise<boolean> {
      const old = recordings.getState()[keyOf(take)];
      const recording = { ...take, speaker: speakerSchema.parse(speaker) };
      if (!(await recordings.commit(keyOf(take), recording))) return false;
      await takes.remove(keyOf(take));
      await letGo(old);
      return true;
    },

    /** Resolves to the story's id, or to null if it wasn't saved. */
    async saveStory(fields: OwnStoryFields, id = `own-${cryptography.uuid()}`) {
      return (await stories.commit(id, ownStoryRecord.schema.parse(fields))) ? id : null;
    },

    /** The story goes last: cut short, it is still there to be deleted again. */
    async removeStory(id: string) {
      for (const chapter of chaptersOf(id, all())) await remove(chapter);
      await stories.remove(id);
    },

    chooseNarrator(storyId: string, isChosen: boolean) {
      const others = narrated.getState().filter((id) => id !== storyId);
      void narrated.save(isChosen ? [...others, storyId] : others);
    },
  };
}
