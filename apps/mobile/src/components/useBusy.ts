import { useRef, useState } from 'react';

/** Runs one slow task at a time: a second tap while it runs does nothing. */
export function useBusy() {
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);

  async function runOnce(task: () => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    await task().finally(() => {
      isRunning.current = false;
      setBusy(false);
    });
  }

  return [isBusy, runOnce] as const;
}
