export function createManualClock(start: string) {
  let monotonic = 0;
  let offset = new Date(start).getTime();
  const timers = new Set<{ at: number; run: () => void }>();

  return {
    /** As on a locked Android phone. */
    timersFrozen: false,
    now: () => offset + monotonic,
    monotonic: () => monotonic,
    after(ms: number, run: () => void) {
      const timer = { at: monotonic + ms, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    setTime(time: string | number) {
      offset = new Date(time).getTime() - monotonic;
    },
    advance(ms: number) {
      monotonic += ms;
      if (this.timersFrozen) return;
      for (const timer of [...timers])
        if (timer.at <= monotonic && timers.delete(timer)) timer.run();
    },
  };
}
