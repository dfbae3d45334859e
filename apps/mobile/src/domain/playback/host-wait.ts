import type { Step } from '@/domain/playlist/playlist';
import { HOST_TIMEOUT_MS } from '@/lib/deadline';
import { SECOND } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';
import { wayPast } from './passing-over';
import { currentStep, type Playback } from './playback';
import type { Ports } from './ports';

const ASK_AFTER_MS = SECOND;
const GIVE_WAY_AFTER_MS = 4 * SECOND;

/**
 * Keeps steps that may be passed over from each waiting out a hanging host. They share one timeout,
 * and give way to sound on the device sooner if the host answers nothing at all.
 */
export function watchHostWait(
  clock: Clock,
  supply: Ports['supply'],
  state: Watchable<Playback>,
  giveUp: (willDo: (step: Step) => boolean) => void,
) {
  const isAtHand = ({ track }: Step) => supply.isAtHand(track.source);
  let timers: (() => void)[] = [];
  let lastSounded: Step | undefined;

  function isWaitingForHost() {
    const step = currentStep(state.getState());
    return step?.ifRefused === 'skip' && !isAtHand(step);
  }

  function wait() {
    let hasAnswered = false;
    const whileWaiting = (ms: number, act: () => unknown) =>
      clock.after(ms, () => isWaitingForHost() && act());
    return [
      whileWaiting(ASK_AFTER_MS, async () => {
        hasAnswered = await supply.reachHost();
      }),
      whileWaiting(GIVE_WAY_AFTER_MS, () => {
        const { playlist, index } = state.getState();
        // A story that is being told is worth the whole wait.
        if (hasAnswered || playlist?.steps[index] === lastSounded) return;
        if (playlist && wayPast(playlist, index, isAtHand)) giveUp(isAtHand);
      }),
      whileWaiting(HOST_TIMEOUT_MS, () => giveUp(isAtHand)),
    ];
  }

  state.subscribe((playback, before) => {
    if (playback.phase === before.phase) return;
    if (playback.phase === 'playing') lastSounded = currentStep(playback);
    for (const cancel of timers) cancel();
    timers = playback.phase === 'loading' ? wait() : [];
  });
}
