import { pinRecord } from '@/domain/pin/pin-vault';
import { createPatience } from '@/lib/patience';
import { type Folder, folderNames } from '@/services/folders';
import type { Services } from '@/services/services';

/** Written first and removed last, so that the next launch finishes an erasure cut short. */
const MARKER = 'erasing';

async function empty(folder: Folder) {
  await Promise.allSettled(Object.keys(await folder.list()).map((name) => folder.remove(name)));
}

export async function eraseEverything({ clock, files, secrets, storage }: Services) {
  const { waitFor } = createPatience(clock);
  // A full disk must not stand in the way of emptying it.
  await waitFor(storage.set(MARKER, '1')).catch(() => {});
  await waitFor(storage.remove((await storage.keys()).filter((key) => key !== MARKER)));
  // With the records gone, a launch disowns a PIN that is left, and sweeps away files.
  await Promise.allSettled([
    waitFor(secrets.remove(pinRecord.key)),
    ...folderNames.map((name) => empty(files[name])),
    files.clearImageCaches(),
  ]);
  await waitFor(storage.remove([MARKER]));
}

export async function finishInterruptedErasure(services: Services) {
  if ((await services.storage.get(MARKER)) !== null) await eraseEverything(services);
}
