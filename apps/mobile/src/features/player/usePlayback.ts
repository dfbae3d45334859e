import { router } from 'expo-router';
import { useApp, useStore } from '@/core/app-context';
import type { Refusal } from '@/domain/access/refusal';
import { currentTrack, isRunning, type Playback } from '@/domain/playback/playback';
import type { Playlist, Step } from '@/domain/playlist/playlist';
import type { Track } from '@/domain/playlist/track';
import { useAnswerRefusal, type Wanted } from '@/features/access/useAccess';

/** Drawing the player takes long enough to delay the sound, so the sound sets off first. */
const SOUND_HEAD_START_MS = 70;

const openPlayer = () => void setTimeout(() => router.navigate('/player'), SOUND_HEAD_START_MS);

/** The position changes five times a second, so pick no more than the component shows. */
export function usePlayback<T>(pick: (playback: Playback) => T): T {
  return useStore(useApp().player.state, pick);
}

export const useOrigin = () => usePlayback(({ playlist }) => playlist?.origin);

export const useIsPlaying = (type: Track['type'], id: string) =>
  usePlayback((playback) => {
    const track = currentTrack(playback);
    return isRunning(playback) && track?.type === type && track.id === id;
  });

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
  const play = (playlist: Playlist, index = 0) =>
    answer(player.play(playlist, index), playlist.steps[index]?.track);
  return {
    play,
    resume: () => answer(player.resume()),
    next: () => answer(player.next()),
    goTo: (step: Step, positionMs?: number) => answer(player.goTo(step, positionMs), step.track),
    /** For sound that the domain was asked to start. */
    openUnless: (refusal: Refusal | null) => (refusal ? answerRefusal(refusal) : openPlayer()),
    playAndOpen(playlist: Playlist, index = 0) {
      if (play(playlist, index)) openPlayer();
    },
  };
}
