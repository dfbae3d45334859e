import { useApp, useStore } from '@/core/app-context';

export function useLockMessage(): string | undefined {
  const seconds = useStore(useApp().gate.lockSecondsLeft);
  return seconds > 0 ? `Too many tries. Try again in ${seconds} s.` : undefined;
}
