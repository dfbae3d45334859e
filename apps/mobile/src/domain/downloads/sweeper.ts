import { folderHolding, type Media } from '@/domain/media/media';
import type { Track } from '@/domain/playlist/track';
import type { Watchable } from '@/lib/watchable';
import type { Records } from '@/storage/records';
import { filesOfSound, filesOfStory, pathsOf } from './files';
import type { Ledger } from './ledger';
import type { Stock } from './stock';
import { successorsOf } from './story-copies';

const pathsOfTrack = (track: Track) => [
  track.picturePath,
  ...('host' in track.source ? [track.source.host] : []),
  ...(track.type === 'chapter' ? [track.chapter.transcriptPath] : []),
];

/** The files that have a reason to stay: the copies' own, and those on their way to being one. */
function claimsOf({ release, stories, sounds, orders, owed, followed }: Stock) {
  const coming = followed.map((latest) => {
    const copy = stories.get(latest.story.id);
    const corrected = copy && copy.story !== latest.story ? successorsOf(copy, latest) : [];
    const asked = latest.chapters.filter((chapter) => owed.has(chapter.id));
    return { story: latest.story, chapters: [...corrected, ...asked] };
  });
  const extras = pathsOf([
    ...release.extras,
    ...[...sounds.duas, ...sounds.soundscapes].flatMap(filesOfSound),
  ]);
  const ofStories = pathsOf([...stories.values(), ...coming].flatMap(filesOfStory));
  return {
    cache: extras,
    downloads: orders.keepsExtras || orders.pack ? [...ofStories, ...extras] : ofStories,
  };
}

interface Parts {
  keeper: { stock: Watchable<Stock>; quiet(): Promise<unknown> };
  ledger: Ledger;
  media: Media;
}

/** Removes the files that were replaced, withdrawn or deleted. */
export function createSweeper(records: Records, { keeper, ledger, media }: Parts) {
  const { stock } = keeper;
  let inPlayer: Track[] = [];
  let hasSpared = false;

  async function prune(spared: Track[], isLedgerWhole = ledger.isWhole()) {
    await keeper.quiet();
    const { release, orders, held } = stock.getState();
    const claims = claimsOf(stock.getState());
    const inUse = spared.flatMap(pathsOfTrack);
    const isClaimed = (path: string) => Object.values(claims).some((paths) => paths.includes(path));
    hasSpared = inUse.some((path) => folderHolding(held, path) && !isClaimed(path));
    // Only a manifest names the extras' files.
    const isKnown = release.manifest || !(orders.keepsExtras || orders.pack);
    await Promise.all([
      isLedgerWhole && isKnown && media.prune('downloads', [...claims.downloads, ...inUse]),
      release.manifest && media.prune('cache', [...claims.cache, ...inUse]),
    ]);
  }

  /** An old copy stays until the new one's record is saved, and the player has done with it. */
  async function tidy() {
    await records.flushed();
    if (!records.health.getState().failing) await prune(inPlayer);
  }

  return {
    /** What a parent deletes goes at once, even from under the player. */
    afterDeleting: (chapterIds: string[]) =>
      prune(inPlayer.filter(({ type, id }) => type !== 'chapter' || !chapterIds.includes(id))),
    afterDeletingAll: () => prune([], true),

    start(tracks: Watchable<Track[]>, editions: Watchable<unknown>) {
      editions.subscribe(tidy);
      tracks.subscribe((now) => {
        inPlayer = now;
        if (hasSpared) void tidy();
      });
      void tidy();
    },
  };
}
