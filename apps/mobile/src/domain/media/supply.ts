import type { Catalog } from '@/domain/catalog/catalog';
import { isOnDevice, type Media, type Source } from './media';

/** Tells playback where each track's sound is. */
export const createSupply = (catalog: Catalog, media: Media) => ({
  locate: media.locate,
  isOnDevice: (source: Source) => isOnDevice(media.held.getState(), source),
  rescan: media.rescan,
  keepInTouch: catalog.retryIfDue,

  keep(source: Source) {
    if ('host' in source) media.keep(source.host);
  },

  keepPicture(path: string) {
    if (catalog.online.getState()) media.keep(path);
  },

  async reachHost() {
    await catalog.refresh();
    return catalog.online.getState();
  },
});
