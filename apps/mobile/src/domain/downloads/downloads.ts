import { shallow } from 'zustand/vanilla/shallow';
import { buildLibrary } from '@/domain/catalog/library';
import type { Track } from '@/domain/playlist/track';
import { derive, type Watchable } from '@/lib/watchable';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import { olderCopies } from './holdings';
import { createKeeper, type Surroundings } from './keeper';
import { type Orders, openLedger } from './ledger';
import { lackOf, type Pack } from './packs';
import { createSweeper } from './sweeper';

export type Downloads = ReturnType<typeof createDownloads>;

/** What the rest of the app can ask of downloads. Each command changes the orders and no more. */
export function createDownloads(services: Services, records: Records, surroundings: Surroundings) {
  const { catalog, media, premium } = surroundings;
  const ledger = openLedger(records);
  const keeper = createKeeper(services, ledger, surroundings);
  const sweeper = createSweeper(records, { keeper, ledger, media });
  const { stock } = keeper;
  const orders = ledger.orders.getState;

  /** Changes with a release or a correction, and not with a download. */
  const editions = derive(
    [stock],
    () => [stock.getState().release, ...Object.values(olderCopies(stock.getState())).flat()],
    shallow,
  );

  function order(changes: Partial<Orders>) {
    void ledger.order(changes);
    keeper.review();
  }

  /** The host may be back before the catalog knows it. */
  function retry() {
    keeper.tryAgain();
    if (!catalog.online.getState()) void catalog.refresh();
  }

  return {
    stock,
    received: keeper.received,
    /** The catalog as this device can play it. */
    library: derive([editions], () =>
      buildLibrary(stock.getState().release.manifest, olderCopies(stock.getState())),
    ),
    retry,
    stop: keeper.stop,

    start(inPlayer: Watchable<Track[]>) {
      sweeper.start(inPlayer, editions);
      keeper.review();
    },

    add(chapterIds: string[]) {
      if (!premium.getState()) return;
      void ledger.order({ chapterIds: [...new Set([...orders().chapterIds, ...chapterIds])] });
      retry();
    },

    /** It joins a pack that is under way. */
    addPack({ id, storyIds }: Pack) {
      if (!premium.getState()) return;
      const lack = lackOf(stock.getState(), storyIds, orders().pack?.chapterIds);
      void ledger.order({ pack: lack && { ...lack, isPaused: false }, lastPackId: id });
      retry();
    },

    pausePack(isPaused: boolean) {
      const { pack } = orders();
      if (pack) order({ pack: { ...pack, isPaused } });
    },

    /** What has arrived stays. */
    cancelPack() {
      keeper.review();
      order({ pack: null });
      return sweeper.afterDeleting([]);
    },

    allowMobileData: (usesMobileData: boolean) => order({ usesMobileData }),

    /** Cancels or deletes. */
    remove(chapterIds: string[]) {
      const stays = (id: string) => !chapterIds.includes(id);
      for (const [storyId, copy] of Object.entries(ledger.stories.getState())) {
        const chapters = copy.chapters.filter(({ id }) => stays(id));
        if (chapters.length === 0) void ledger.stories.remove(storyId);
        else if (chapters.length < copy.chapters.length)
          void ledger.stories.save(storyId, { ...copy, chapters });
      }
      const { chapterIds: singles, pack } = orders();
      order({
        chapterIds: singles.filter(stays),
        pack: pack && { ...pack, chapterIds: pack.chapterIds.filter(stays) },
      });
      return sweeper.afterDeleting(chapterIds);
    },

    async removeAll() {
      const cleared = ledger.clear();
      keeper.review();
      await Promise.all([cleared, sweeper.afterDeletingAll()]);
    },
  };
}
