import { createHash } from 'node:crypto';
import { hashedPath } from '@fanoos/catalog';
import { createStore } from 'zustand/vanilla';
import { createManualClock } from '@/test/manual-clock';
import { fixedCatalog } from '../../../dev/stand-ins/fixed-catalog';
import { toneFile } from '../../../dev/stand-ins/tone';
import { defaultSwitches } from '../../../dev/switches';
import type { Platform } from '../../../tools/release/bundles';

export const CONTENT_ADDRESS = 'https://content.invalid';
const CHAPTER_SECONDS = 120;

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest();

/** As the real one: words are timed, and a download is kept only if it fits its path's hash. */
function publishedCatalog() {
  const catalog = fixedCatalog(CHAPTER_SECONDS);
  for (const chapter of catalog.chapters) {
    const digest = sha256(toneFile(chapter.durationSec)).toString('hex');
    chapter.audioPath = hashedPath(chapter.audioPath, digest);
    chapter.transcriptPath = `by-word/${chapter.transcriptPath}`;
  }
  return catalog;
}

export type Device = ReturnType<typeof createDevice>;

/** All that outlives the app's process. */
export const createDevice = (platform: Platform) => ({
  platform,
  clock: createManualClock('2027-01-06T12:00:00'),
  isOnline: true,
  isLocked: false,
  storage: new Map<string, string>(),
  secrets: new Map<string, string>(),
  /** By address, as are the folders. */
  files: new Map<string, Uint8Array>(),
  foldersLeftOutOfBackups: new Set<string>(),
  /** The store account, as the developer panel's switches. */
  account: createStore(() => defaultSwitches),
  manifest: publishedCatalog(),
  requests: [] as string[],
  /** Any of these fails the test. */
  faults: new Set<string>(),
});
