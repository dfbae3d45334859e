import * as z from 'zod/mini';
import type { Folder } from '@/services/folders';
import { defineRecord } from '@/storage/record-kind';
import type { Records } from '@/storage/records';

/** A file has this ending until all of it has been copied in. */
export const PART = '.part';

const binRecord = defineRecord({
  key: 'recordings-bin',
  owner: 'device',
  schema: z.array(z.string()),
});

/**
 * The one way out of the recordings folder. A file goes only when it is named: one that merely has
 * no record may belong to a record that was damaged.
 */
export async function openBin(folder: Folder, records: Records) {
  /** What wouldn't go, to be tried again. */
  const bin = records.cell(binRecord, []);

  async function throwAway(...files: string[]) {
    for (const file of files) {
      const isGone = await folder.remove(file).then(
        () => true,
        () => false,
      );
      const left = [...bin.getState().filter((other) => other !== file), ...(isGone ? [] : [file])];
      await (left.length > 0 ? bin.save(left) : bin.clear());
    }
  }

  // With no record of any kind, what is here was left behind by Delete all data.
  const isLeftOver = (name: string) => records.wasEmpty || name.endsWith(PART);
  const present = Object.keys(await folder.list().catch(() => ({})));
  const unwanted = [...bin.getState(), ...present.filter(isLeftOver)];
  await throwAway(...unwanted);

  return { throwAway, kept: present.filter((name) => !unwanted.includes(name)) };
}
