import * as z from 'zod/mini';
import { clamp, MINUTE, SECOND } from '@/lib/numbers';

const SLEEP_FADE_MS = 10 * SECOND;
export const BEDTIME_MINUTES = 30;
export const timerChoices = ['off', 5, 15, 30, 45, 'chapter'] as const;

export const sleepTimerSchema = z.object({
  /** Null when nobody has chosen, which unlike "off" lets bedtime set one. */
  choice: z.nullable(z.literal(timerChoices)),
  /** Playing time left. Null unless the choice is in minutes. */
  leftMs: z.nullable(z.number()),
});

export type SleepTimer = z.infer<typeof sleepTimerSchema>;
export type TimerChoice = (typeof timerChoices)[number];

export const noTimer: SleepTimer = { choice: null, leftMs: null };

export const startTimer = (choice: TimerChoice): SleepTimer => ({
  choice,
  leftMs: typeof choice === 'number' ? choice * MINUTE : null,
});

export const countDown = (timer: SleepTimer, heardMs: number): SleepTimer =>
  timer.leftMs === null ? timer : { ...timer, leftMs: Math.max(0, timer.leftMs - heardMs) };

/** From 1 to 0 over the last `fadeMs`. */
export const fadeLevel = (leftMs: number | null, fadeMs = SLEEP_FADE_MS) =>
  leftMs === null ? 1 : clamp(leftMs / fadeMs, 0, 1);

/** A loop has no chapter to end with, and at bedtime it must not run all night unasked. */
export function timerForLoop(timer: SleepTimer, isBedtime: boolean): SleepTimer {
  const needsMinutes = timer.choice === 'chapter' || (timer.choice === null && isBedtime);
  return needsMinutes ? startTimer(BEDTIME_MINUTES) : timer;
}
