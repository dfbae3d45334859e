import { router, useFocusEffect } from 'expo-router';
import { currentTrack } from '@/domain/playback/playback';
import { endedChapter } from '@/domain/routine/ending';
import { LightsOut } from '@/features/lights-out/LightsOut';
import { useAreLightsOut, useIsStillNight } from '@/features/listening/useNight';
import { Listening } from './Listening';
import { StoryEnding } from './StoryEnding';
import { usePlayback } from './usePlayback';

const goHome = () => router.dismissTo('/home');

function BackToHome() {
  useFocusEffect(goHome);
  return null;
}

export function PlayerScreen() {
  const track = usePlayback(currentTrack);
  const ending = usePlayback(endedChapter);
  const isInUse = usePlayback(
    ({ playlist, problem, phase }) =>
      problem !== null || (playlist?.origin === 'back-to-sleep' && phase !== 'ended'),
  );
  const areLightsOut = useAreLightsOut();
  // A child who wakes finds Back to sleep, not the player that they fell asleep to.
  const wasLeft = useIsStillNight() && !areLightsOut && !isInUse;

  if (!track || wasLeft) return <BackToHome />;
  return (
    <LightsOut>{ending ? <StoryEnding track={ending} /> : <Listening track={track} />}</LightsOut>
  );
}
