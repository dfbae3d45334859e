import type { Circumstances } from '@/domain/access/refusal';
import type { Profiles } from '@/domain/family/profiles';
import { isRunning } from '@/domain/playback/playback';
import type { Player } from '@/domain/playback/player';
import { derive, type Watchable } from '@/lib/watchable';

/** Decides which routes exist. */
export type Stage = 'welcome' | 'first-child' | 'choosing' | 'listening' | 'goodnight';

interface Sources {
  circumstances: Watchable<Circumstances>;
  gate: { state: Watchable<{ hasPin: boolean }> };
  player: Player;
  profiles: Profiles;
}

export const watchStage = ({ circumstances, gate, player, profiles }: Sources) =>
  derive([profiles.all, profiles.active, gate.state, player.state, circumstances], (): Stage => {
    if (profiles.active.getState()) {
      const isDone = circumstances.getState().isAtLimit && !isRunning(player.state.getState());
      return isDone ? 'goodnight' : 'listening';
    }
    if (profiles.all.getState().length > 0) return 'choosing';
    return gate.state.getState().hasPin ? 'first-child' : 'welcome';
  });
