import type { Clock } from '@/services/clock';
import { createSetbacks } from './setbacks';

export interface Errand {
  path: string;
  /** It copies a file, and so needs no line. */
  isLocal?: boolean;
  run(signal: AbortSignal): Promise<unknown>;
}

interface Orders {
  /** What is still to do, the most pressing first. */
  errands(): Errand[];
  /** 0 while the line is free. */
  keepOffMs(): number;
}

/** Runs one errand at a time, and drops it at once when the line or its turn goes to another. */
export function createLane(clock: Clock, { errands, keepOffMs }: Orders) {
  const failures = createSetbacks(clock);
  let running: { path: string; controller: AbortController; done: Promise<void> } | null = null;
  let nextLook: { at: number; cancel: () => void } | null = null;
  let isStopped = false;

  function begin({ path, run }: Errand) {
    const controller = new AbortController();
    const done = run(controller.signal)
      .catch(() => controller.signal.aborted || failures.note(path))
      .then(() => {
        running = null;
        review();
      });
    running = { path, controller, done };
  }

  function review() {
    nextLook?.cancel();
    nextLook = null;
    const due = isStopped ? [] : errands();
    const lineMs = keepOffMs();
    const waits = due.map(({ path, isLocal }) =>
      Math.max(isLocal ? 0 : lineMs, failures.waitMs(path)),
    );
    const next = due[waits.indexOf(0)];
    if (running) {
      if (running.path !== next?.path) running.controller.abort();
    } else if (next) {
      begin(next);
    } else if (due.length > 0) {
      const waitMs = Math.min(...waits);
      nextLook = { at: clock.monotonic() + waitMs, cancel: clock.after(waitMs, review) };
    }
  }

  return {
    review,

    /** For a locked Android phone, where no timer fires. */
    reviewIfDue() {
      if (nextLook && clock.monotonic() >= nextLook.at) review();
    },

    tryAgain() {
      failures.clear();
      review();
    },

    async stop() {
      isStopped = true;
      review();
      await running?.done;
    },
  };
}
