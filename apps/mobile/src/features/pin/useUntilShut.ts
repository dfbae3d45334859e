import { useEffect, useState } from 'react';
import { useApp } from '@/core/app-context';

/** State for what a grown-up's answer has opened. Like the gate, it shuts in the background. */
export function useUntilShut<T>(shut: T) {
  const { gate, screens } = useApp();
  const [value, setValue] = useState(shut);
  useEffect(() => screens.watch(gate.state, () => setValue(shut)), [gate, screens, shut]);
  return [value, setValue] as const;
}
