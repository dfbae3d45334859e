import type { Clock } from '@/services/clock';

/** Runs a job at most once in `gapMs`. With no timers, as on a locked phone, the next ask runs it. */
export function paced(clock: Clock, gapMs: number, job: () => void) {
  let due: { at: number; cancel: () => void } | null = null;

  function cancel() {
    due?.cancel();
    due = null;
  }

  function now() {
    cancel();
    job();
  }

  function soon() {
    due ??= { at: clock.monotonic() + gapMs, cancel: clock.after(gapMs, now) };
    if (clock.monotonic() >= due.at) now();
  }

  return { now, soon, cancel };
}
