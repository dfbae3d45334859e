import type { Dua } from '@fanoos/catalog';
import { currentTrack, type Playback } from '@/domain/playback/playback';
import type { DuaMode } from '@/domain/playlist/track';
import { indexAt } from '@/features/read-along/timing';

export interface Recital {
  /** Which of the du'a's two tracks is loaded, if either. */
  mode: DuaMode | null;
  /** −1 when none is lit. */
  phrase: number;
  /** In the silence after a practised phrase. */
  isChildsTurn: boolean;
}

export function recitalOf(dua: Dua, playback: Playback): Recital {
  const track = currentTrack(playback);
  if (track?.type !== 'dua' || track.id !== dua.id) {
    return { mode: null, phrase: -1, isChildsTurn: false };
  }
  const { mode } = track;
  const { phrases } = mode === 'practice' ? dua.practice : dua;
  const phrase = playback.phase === 'ended' ? -1 : indexAt(phrases, playback.positionMs);
  const hasBeenSaid = playback.positionMs > (phrases[phrase]?.endMs ?? Number.POSITIVE_INFINITY);
  return { mode, phrase, isChildsTurn: mode === 'practice' && hasBeenSaid };
}
