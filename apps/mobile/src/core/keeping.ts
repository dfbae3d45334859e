import type { Downloads } from '@/domain/downloads/downloads';
import { isWithdrawn } from '@/domain/downloads/release';
import type { Player } from '@/domain/playback/player';
import { tracksOf } from '@/domain/playlist/playlist';
import { derive } from '@/lib/watchable';

/** Starts downloads. The player keeps the old files that it is using, but nothing withdrawn. */
export function startKeeping(downloads: Downloads, player: Player) {
  downloads.stock.subscribe(({ release }, before) => {
    if (release === before.release) return;
    player.dropSteps(({ track }) => {
      if (track.type === 'soundscape' || 'device' in track.source) return false;
      return isWithdrawn(release, track.type === 'chapter' ? track.story.id : track.id);
    });
  });

  const playlist = derive([player.state], () => player.state.getState().playlist);
  downloads.start(derive([playlist], () => tracksOf(playlist.getState())));
}
