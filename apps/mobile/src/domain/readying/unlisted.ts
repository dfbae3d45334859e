import { chaptersOf, type Library } from '@/domain/catalog/library';
import type { Media } from '@/domain/media/media';
import type { Playback } from '@/domain/playback/playback';
import { tracksOf } from '@/domain/playlist/playlist';
import type { Watchable } from '@/lib/watchable';
import { pathsOf } from './wishes';

/** Removes readied audio that a release has replaced or withdrawn, unless the player has it. */
export function sweepUnlisted(
  { ready }: Media,
  library: Watchable<Library>,
  playback: Watchable<Playback>,
) {
  function sweep() {
    if (ready.isEmpty()) return;
    const { stories, duas, soundscapes } = library.getState();
    void ready.prune([
      ...[...stories.flatMap(chaptersOf), ...duas].map(({ audioPath }) => audioPath),
      ...soundscapes.map(({ loopPath }) => loopPath),
      ...pathsOf(tracksOf(playback.getState().playlist)),
    ]);
  }
  library.subscribe(sweep);
  sweep();
}
