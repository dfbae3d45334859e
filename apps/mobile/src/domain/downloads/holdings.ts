import type { Copies, StoryCopy } from '@/domain/catalog/library';
import type { HeldFiles } from '@/domain/media/file-index';
import { isDownloaded } from './files';
import type { Ledger, Orders, SoundCopies } from './ledger';
import { isWithdrawn, type Release } from './release';
import { nextSounds } from './sound-copies';
import { nextCopy, presentPart } from './story-copies';

export type AskedAs = 'single' | 'pack';

/** What the device holds of a release, and what it still owes. */
export interface Holdings {
  release: Release;
  held: HeldFiles;
  stories: ReadonlyMap<string, StoryCopy>;
  sounds: SoundCopies;
  orders: Orders;
  /** The chapters that were asked for and haven't arrived. */
  owed: ReadonlyMap<string, AskedAs>;
  /** The release's own records of the stories that are held or asked for. */
  followed: StoryCopy[];
}

function updateStories(ledger: Ledger, release: Release, held: HeldFiles) {
  const { chapterIds, pack } = ledger.orders.getState();
  const asked = new Map<string, AskedAs>(pack?.chapterIds.map((id) => [id, 'pack']));
  for (const id of chapterIds) asked.set(id, 'single');
  const stored = ledger.stories.getState();
  const stories = new Map<string, StoryCopy>();
  const changes = new Map<string, StoryCopy | null>();
  const owed = new Map<string, AskedAs>();
  const followed = [...release.stories.values()].filter(
    ({ story, chapters }) =>
      stored[story.id] || (asked.size > 0 && chapters.some(({ id }) => asked.has(id))),
  );

  for (const id of new Set([...Object.keys(stored), ...followed.map(({ story }) => story.id)])) {
    const latest = release.stories.get(id);
    const before = stored[id] && presentPart(stored[id], held);
    const copy = latest
      ? nextCopy(before, latest, (chapter) => asked.has(chapter.id), held)
      : before;
    if (isWithdrawn(release, id)) changes.set(id, null);
    else if (copy) stories.set(id, copy);
    if (copy !== before) changes.set(id, copy ?? null);
    for (const chapter of latest?.chapters ?? []) {
      const as = asked.get(chapter.id);
      if (as && !copy?.chapters.some((own) => own.id === chapter.id)) owed.set(chapter.id, as);
    }
  }
  if (changes.size > 0) void ledger.stories.change(changes);
  return { stories, owed, followed };
}

/** Brings the ledger up to date with the release and the files. */
export function takeHoldings(ledger: Ledger, release: Release, held: HeldFiles): Holdings {
  const { stories, owed, followed } = updateStories(ledger, release, held);

  if (release.manifest) {
    const { chapterIds, pack, keepsExtras } = ledger.orders.getState();
    const singles = chapterIds.filter((id) => owed.has(id));
    if (singles.length < chapterIds.length) void ledger.order({ chapterIds: singles });
    const hasExtras = pack && release.extras.every(({ path }) => isDownloaded(held, path));
    if (hasExtras && !keepsExtras) void ledger.order({ keepsExtras: true });
    if (hasExtras && !pack.chapterIds.some((id) => owed.has(id))) void ledger.order({ pack: null });
  }

  const orders = ledger.orders.getState();
  const sounds = nextSounds(ledger.sounds.getState(), release, held, orders.keepsExtras);
  if (sounds !== ledger.sounds.getState()) void ledger.sounds.save(sounds);
  return { release, held, stories, sounds, orders, owed, followed };
}

/** The copies that aren't the release's own records. */
export const olderCopies = ({ release, stories, sounds }: Holdings): Copies => ({
  stories: [...stories.values()].filter(({ story, chapters }) => {
    const latest = release.stories.get(story.id);
    return story !== latest?.story || chapters.some((own) => !latest.chapters.includes(own));
  }),
  soundscapes: sounds.soundscapes.filter((copy) => !release.manifest?.soundscapes.includes(copy)),
  duas: sounds.duas.filter((copy) => !release.manifest?.duas.includes(copy)),
});
