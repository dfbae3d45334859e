import { createStore } from 'zustand/vanilla';
import { MINUTE } from '@/lib/numbers';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import { type GrownUpQuestion, isRightAnswer } from './grown-up-question';
import { createLockout } from './lockout';
import { openPinVault } from './pin-vault';

const IDLE_MS = 2 * MINUTE;

/** The one gate in front of everything that is for parents. It is always shut at launch. */
export async function createGate(services: Services, records: Records) {
  const { clock, lifecycle } = services;
  const vault = await openPinVault(services, records);
  const lockout = createLockout(clock, records);
  let isInspected = lifecycle.isInForeground();
  const hasPin = !(await (isInspected ? vault.inspect() : vault.isMissing()));

  const state = createStore(() => ({ hasPin, isOpen: false }));
  let underStoreSheet = false;
  /** Tells a check that is still running that the parent has left since it began. */
  let timesShut = 0;
  let cancelIdle = () => {};

  function shut() {
    timesShut += 1;
    cancelIdle();
    state.setState({ isOpen: false });
  }

  function noteActivity() {
    cancelIdle();
    if (state.getState().isOpen && !underStoreSheet) cancelIdle = clock.after(IDLE_MS, shut);
  }

  function openUnlessShutSince(before: number) {
    state.setState({ hasPin: true, isOpen: timesShut === before });
    noteActivity();
  }

  return {
    state,
    lockSecondsLeft: lockout.secondsLeft,
    shut,
    noteActivity,

    async tryPin(pin: string) {
      if (lockout.isLocked()) return 'locked';
      const before = timesShut;
      const verdict = await vault.compare(pin);
      if (lockout.isLocked()) return 'locked';
      if (verdict === 'wrong') await lockout.countMiss();
      if (verdict === 'missing') state.setState({ hasPin: false });
      if (verdict === 'right') {
        void lockout.reset();
        openUnlessShutSince(before);
      }
      return verdict;
    },

    /** A right answer clears no misses, or a calculator would buy endless tries at the PIN. */
    async tryAnswer(question: GrownUpQuestion, typed: string): Promise<boolean> {
      if (lockout.isLocked()) return false;
      if (isRightAnswer(question, typed)) return true;
      await lockout.countMiss();
      return false;
    },

    /** Resolves to whether it was saved. An existing PIN is replaced only through the open gate. */
    async setPin(pin: string): Promise<boolean> {
      if (state.getState().hasPin && !state.getState().isOpen) return false;
      const before = timesShut;
      // Without a stored record, the next launch would take this PIN for an old install's.
      if (!(await lockout.reset())) return false;
      if (!(await vault.store(pin).catch(() => false))) return false;
      openUnlessShutSince(before);
      return true;
    },

    /** On Android the store's sheet sends the app to the background. */
    async holdOpenDuring<T>(storeSheet: () => Promise<T>): Promise<T> {
      const shownAt = clock.now();
      underStoreSheet = true;
      cancelIdle();
      try {
        return await storeSheet();
      } finally {
        underStoreSheet = false;
        // Whoever closes an abandoned sheet may not be the parent.
        if (Math.abs(clock.now() - shownAt) > IDLE_MS) shut();
        else noteActivity();
      }
    },

    async onForeground() {
      if (isInspected) return;
      isInspected = true;
      if (await vault.inspect()) state.setState({ hasPin: false });
    },

    onBackground() {
      if (!underStoreSheet) shut();
    },

    stop() {
      cancelIdle();
      lockout.stop();
    },
  };
}
