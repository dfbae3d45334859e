import { PIN_SECRET } from '@/domain/pin/pin-vault';
import type { Services } from '@/services/services';

/** Written first and removed last, so that the next launch finishes an erasure cut short. */
const MARKER = 'erasing';

export async function eraseEverything({ files, secrets, storage }: Services) {
  // A full disk must not stand in the way of emptying it.
  await storage.set(MARKER, '1').catch(() => {});
  await storage.remove((await storage.keys()).filter((key) => key !== MARKER));
  await secrets.remove(PIN_SECRET);
  for (const folder of [files.downloads, files.cache]) {
    await Promise.all(Object.keys(await folder.list()).map((name) => folder.remove(name)));
  }
  await files.clearImageCaches();
  await storage.remove([MARKER]);
}

export async function finishInterruptedErasure(services: Services) {
  if ((await services.storage.get(MARKER)) !== null) await eraseEverything(services);
}
