import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Media, Source } from '@/domain/media/media';
import type { Playback } from '@/domain/playback/playback';
import { tracksOf } from '@/domain/playlist/playlist';
import { derive, type Watchable } from '@/lib/watchable';
import { pathsOf } from './wishes';

/**
 * Readied audio is not a download. Offline it plays only within a playlist that was under way while
 * the host could be reached.
 */
export function createCarrier(media: Media, online: Watchable<boolean>) {
  const store = createStore<ReadonlySet<string>>(() => new Set());
  const paths: Watchable<ReadonlySet<string>> = store;

  return {
    paths,
    carries: (source: Source) =>
      'host' in source && paths.getState().has(source.host) && media.ready.has(source.host),

    follow(playback: Watchable<Playback>) {
      const underWay = derive([playback], () => {
        const { playlist, phase } = playback.getState();
        return phase === 'ended' ? null : playlist;
      });
      function update() {
        const all = pathsOf(tracksOf(underWay.getState()));
        const carried = new Set(
          all.filter((path) => online.getState() || paths.getState().has(path)),
        );
        if (!shallow(carried, paths.getState())) store.setState(carried, true);
      }
      underWay.subscribe(update);
      online.subscribe(update);
    },
  };
}
