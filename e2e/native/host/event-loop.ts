import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Device } from './device';

const FRAME_MS = 16;
const NORMAL_PRIORITY = 3;

type Callback = (...values: unknown[]) => unknown;

interface Task {
  run: Callback;
}

export type EventLoop = ReturnType<typeof createEventLoop>;

/** React Native's timers and scheduler, on the device's clock. */
export function createEventLoop({ clock, faults }: Device) {
  const tasks = new Set<Task>();
  const timers = new Map<number, () => void>();
  let lastId = 0;

  function guard(run: Callback) {
    try {
      return run();
    } catch (error) {
      faults.add(`Uncaught ${(error as Error).stack ?? error}`);
    }
  }

  function later(run: Callback) {
    const task = { run };
    tasks.add(task);
    return task;
  }

  const timer =
    (repeats: boolean) =>
    (run: Callback, ms = 0, ...values: unknown[]) => {
      const id = ++lastId;
      const arm = () => timers.set(id, clock.after(Math.max(1, ms), fire));
      function fire() {
        if (repeats) arm();
        else timers.delete(id);
        guard(() => run(...values));
      }
      arm();
      return id;
    };

  function cancel(id: number) {
    timers.get(id)?.();
    timers.delete(id);
  }

  return {
    guard,
    later,

    /** Runs what is waiting, with no time passing. Resolves to whether more has come since. */
    async turn() {
      for (const task of [...tasks]) {
        if (!tasks.delete(task)) continue;
        const rest = guard(task.run);
        if (typeof rest === 'function') tasks.add(Object.assign(task, { run: rest }));
      }
      await nextTurn();
      return tasks.size > 0;
    },

    stop() {
      for (const id of timers.keys()) cancel(id);
    },

    globals: {
      setTimeout: timer(false),
      setInterval: timer(true),
      requestAnimationFrame: (run: Callback) =>
        timer(false)(() => run(clock.monotonic()), FRAME_MS),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
      nativePerformanceNow: clock.monotonic,
      nativeRuntimeScheduler: {
        unstable_scheduleCallback: (_priority: number, run: Callback) => later(run),
        unstable_cancelCallback: (task: Task) => tasks.delete(task),
        unstable_shouldYield: () => false,
        unstable_requestPaint() {},
        unstable_now: clock.monotonic,
        unstable_getCurrentPriorityLevel: () => NORMAL_PRIORITY,
        unstable_ImmediatePriority: 1,
        unstable_UserBlockingPriority: 2,
        unstable_NormalPriority: NORMAL_PRIORITY,
        unstable_LowPriority: 4,
        unstable_IdlePriority: 5,
      },
    },
  };
}
