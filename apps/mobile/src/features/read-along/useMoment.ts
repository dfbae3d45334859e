import type { Moment } from '@/domain/playlist/recital';
import type { DuaTrack } from '@/domain/playlist/track';
import { useSpokenWord } from './useSpokenWord';

/** What is being said of the track that is playing, or left for the child to say. */
export function useMoment(track: DuaTrack | undefined): Moment | undefined {
  const index = useSpokenWord(track?.moments);
  return track?.moments[index];
}

export const isLitAt = (moment: Moment | undefined, line: number) =>
  moment !== undefined && line >= moment.first && line <= moment.last;
