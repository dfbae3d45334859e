import type { MediaFolder } from '@/domain/media/file-index';
import { folderHolding } from '@/domain/media/media';
import { filesOfChapter, filesOfSound, isDownloaded, type MediaFile, type Sound } from './files';
import type { AskedAs, Holdings } from './holdings';
import { successorsOf } from './story-copies';

export interface Need extends MediaFile {
  folder: MediaFolder;
  /** What fails with it: its chapter's id, or else its own path. */
  owner: string;
  /** `upkeep` is a correction to a download, and `cache` the rest of a sound that was heard. */
  reason: AskedAs | 'upkeep' | 'cache';
}

/** Every file that the device lacks, the most pressing first. What is locked isn't kept up. */
export function needsOf(holdings: Holdings, hasPremium: boolean): Need[] {
  const { release, held, stories, sounds, orders, owed, followed } = holdings;
  const needs: Record<Need['reason'], Need[]> = { single: [], cache: [], upkeep: [], pack: [] };
  const isOpen = ({ isFree }: { isFree: boolean }) => isFree || hasPremium;

  function need(reason: Need['reason'], files: MediaFile[], owner?: string) {
    const folder = reason === 'cache' ? 'cache' : 'downloads';
    const isHeld = reason === 'cache' ? folderHolding : isDownloaded;
    for (const file of files.filter(({ path }) => !isHeld(held, path))) {
      needs[reason].push({ ...file, folder, reason, owner: owner ?? file.path });
    }
  }

  function keepUp(copies: Sound[], latest: Sound[] = []) {
    const kept = latest.filter(
      (sound) => isOpen(sound) && copies.some(({ id }) => id === sound.id),
    );
    need(orders.keepsExtras ? 'upkeep' : 'cache', kept.flatMap(filesOfSound));
  }

  keepUp(sounds.duas, release.manifest?.duas);
  keepUp(sounds.soundscapes, release.manifest?.soundscapes);
  if (orders.pack) need('pack', release.extras);
  else if (orders.keepsExtras && hasPremium) need('upkeep', release.extras);

  for (const latest of followed) {
    const copy = stories.get(latest.story.id);
    const isBehind = copy && copy.story !== latest.story && isOpen(latest.story);
    const corrected = isBehind ? successorsOf(copy, latest) : [];
    for (const chapter of latest.chapters) {
      const reason = owed.get(chapter.id) ?? (corrected.includes(chapter) && 'upkeep');
      if (reason) need(reason, filesOfChapter(latest.story, chapter), chapter.id);
    }
  }
  return Object.values(needs).flat();
}
