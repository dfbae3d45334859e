import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useApp } from '@/core/app-context';
import type { Refusal } from '@/domain/access/refusal';
import { currentTrack, isRunning, type Playback } from '@/domain/playback/playback';
import type { Track } from '@/domain/playlist/track';
import { useAnswerRefusal, type Wanted } from '@/features/access/useAccess';

/** Drawing the player takes long enough to delay the sound, so the sound sets off first. */
const SOUND_HEAD_START_MS = 70;

/** The position changes five times a second, so pick no more than the component shows. */
export function usePlayback<T>(pick: (playback: Playback) => T): T {
  return useStore(useApp().player.state, pick);
}

export const useIsPlaying = (audioPath: string) =>
  usePlayback((playback) => isRunning(playback) && currentTrack(playback)?.audioPath === audioPath);

function wantedBy(track: Track | undefined): Wanted {
  if (track?.type === 'chapter') return { story: track.story.id };
  return track?.type === 'dua' ? { dua: track.id } : {};
}

/** The player's commands, with each refusal answered on screen. They return whether sound began. */
export function useControls() {
  const { player } = useApp();
  const answerRefusal = useAnswerRefusal();
  const answer = (refusal: Refusal | null, track = currentTrack(player.state.getState())) => {
    answerRefusal(refusal, wantedBy(track));
    return refusal === null;
  };
  const play = (queue: Track[], index = 0) => answer(player.play(queue, index), queue[index]);
  return {
    play,
    resume: () => answer(player.resume()),
    next: () => answer(player.next()),
    playAndOpen(queue: Track[], index = 0) {
      if (play(queue, index)) setTimeout(() => router.navigate('/player'), SOUND_HEAD_START_MS);
    },
  };
}
