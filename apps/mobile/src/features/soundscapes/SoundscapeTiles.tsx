import type { Soundscape } from '@fanoos/catalog';
import { useApp } from '@/core/app-context';
import { playableFirst } from '@/domain/access/refusal';
import { soundscapePlaylist } from '@/domain/playlist/playlist';
import { PLAYING, Tile } from '@/features/access/Tile';
import { useRefusal } from '@/features/access/useAccess';
import { useLibrary } from '@/features/catalog/useLibrary';
import { useControls, useIsPlaying } from '@/features/player/usePlayback';

function SoundscapeTile({ soundscape, width }: { soundscape: Soundscape; width: number }) {
  const { player, profiles } = useApp();
  const { play } = useControls();
  const isPlaying = useIsPlaying('soundscape', soundscape.id);

  const toggle = () => {
    if (isPlaying) player.pause();
    else if (play(soundscapePlaylist(soundscape))) profiles.prefer({ soundscapeId: soundscape.id });
  };

  return (
    <Tile
      title={soundscape.name}
      picturePath={soundscape.picturePath}
      width={width}
      refusal={useRefusal()(soundscape, soundscape.loopPath)}
      mark={isPlaying && PLAYING}
      isLit={isPlaying}
      onPress={toggle}
    />
  );
}

export function SoundscapeTiles({ width, hidesLocked }: { width: number; hidesLocked?: boolean }) {
  const refusalOf = useRefusal();
  const soundscapes = useLibrary().soundscapes.filter(
    (item) => !hidesLocked || refusalOf(item) !== 'premium',
  );
  return playableFirst(soundscapes, (item) => refusalOf(item, item.loopPath)).map((soundscape) => (
    <SoundscapeTile key={soundscape.id} soundscape={soundscape} width={width} />
  ));
}
