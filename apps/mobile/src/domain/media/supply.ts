import type { Catalog } from '@/domain/catalog/catalog';
import type { Media } from './media';

/** Tells playback where each track's sound is. */
export const createSupply = (catalog: Catalog, media: Media) => ({
  locate: media.locate,
  isAtHand: media.isAtHand,
  rescan: media.rescan,
  keepInTouch: catalog.retryIfDue,

  keepPicture(path: string) {
    if (catalog.online.getState()) media.keepPicture(path);
  },

  async reachHost() {
    await catalog.refresh();
    return catalog.online.getState();
  },
});
