import { useState } from 'react';
import { useApp } from '@/core/app-context';
import { currentTrack, isRunning } from '@/domain/playback/playback';
import { sayingPlaylist } from '@/domain/playlist/playlist';
import type { DuaMode, Manner } from '@/domain/playlist/recital';
import { hasSound, type Saying } from '@/domain/playlist/saying';
import { useControls, usePlayback } from '@/features/player/usePlayback';
import { useMoment } from '@/features/read-along/useMoment';

type Pace = Omit<Manner, 'mode'>;

export type Lesson = ReturnType<typeof useLesson>;

/** A du'a or passage on its own page: how it is being played, and the ways to play it. */
export function useLesson(saying: Saying) {
  const { player } = useApp();
  const controls = useControls();
  const loaded = usePlayback((playback) => {
    const track = currentTrack(playback);
    return track?.type === 'dua' && track.id === saying.id ? track : undefined;
  });
  const underWay = usePlayback(({ phase }) => phase === 'ended') ? undefined : loaded;
  const mode = underWay?.manner.mode;
  const [pace, setPace] = useState<Pace>(underWay?.manner ?? {});

  function play(wanted: Manner['mode'], how = pace) {
    // The beads have a number of their own.
    const manner = { ...how, mode: wanted, ...(wanted === 'count' && { times: 1 }) };
    if (hasSound(saying)) controls.play(sayingPlaylist(saying, manner));
  }

  return {
    saying,
    mode,
    pace,
    isLoaded: loaded !== undefined,
    moment: useMoment(underWay),
    play: (wanted: Manner['mode']) => play(wanted),
    toggle: (wanted: DuaMode) => (mode === wanted ? player.leaveStep() : play(wanted)),

    changePace(changes: Pace) {
      const next = { ...pace, ...changes };
      setPace(next);
      if (mode === undefined) return;
      const wasRunning = isRunning(player.state.getState());
      play(mode, next);
      if (!wasRunning) player.pause();
    },
  };
}
