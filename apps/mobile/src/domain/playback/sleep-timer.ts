import * as z from 'zod/mini';
import { type TimerChoice, timerChoices } from '@/domain/playlist/playlist';
import { clamp, MINUTE, SECOND } from '@/lib/numbers';

const SLEEP_FADE_MS = 10 * SECOND;
export const BEDTIME_MINUTES = 30;

export const sleepTimerSchema = z.object({
  /** Null when nobody has chosen, which unlike "off" lets bedtime set one. */
  choice: z.nullable(z.literal(timerChoices)),
  /** Playing time left. Null unless the choice is in minutes. */
  leftMs: z.nullable(z.number()),
  /** Set by the app, and not by someone on the chip. */
  isAutomatic: z.boolean(),
});

export type SleepTimer = z.infer<typeof sleepTimerSchema>;

export const noTimer: SleepTimer = { choice: null, leftMs: null, isAutomatic: false };

export const startTimer = (choice: TimerChoice, isAutomatic = false): SleepTimer => ({
  choice,
  leftMs: typeof choice === 'number' ? choice * MINUTE : null,
  isAutomatic,
});

/** The same timer with all of its time. An "off" is forgotten. */
export const restarted = ({ choice, isAutomatic }: SleepTimer) =>
  choice === null || choice === 'off' ? noTimer : startTimer(choice, isAutomatic);

export const countDown = (leftMs: number | null, heardMs: number) =>
  leftMs === null ? null : Math.max(0, leftMs - heardMs);

/** From 1 to 0 over the last `fadeMs`. */
export const fadeLevel = (leftMs: number | null, fadeMs = SLEEP_FADE_MS) =>
  leftMs === null ? 1 : clamp(leftMs / fadeMs, 0, 1);

export const isFading = ({ leftMs }: SleepTimer) => fadeLevel(leftMs) < 1;

/** A timer that someone chose outranks a playlist's own. */
export function timerForPlaylist(timer: SleepTimer, own: TimerChoice): SleepTimer {
  const chosen = timer.isAutomatic ? noTimer : restarted(timer);
  return chosen.choice === null ? restarted(startTimer(own, true)) : chosen;
}

/** A loop has no chapter to end with, and at bedtime it must not run all night unasked. */
export function timerForLoop(timer: SleepTimer, isBedtime: boolean): SleepTimer {
  const needsMinutes = timer.choice === 'chapter' || (timer.choice === null && isBedtime);
  return needsMinutes ? startTimer(BEDTIME_MINUTES, true) : timer;
}
