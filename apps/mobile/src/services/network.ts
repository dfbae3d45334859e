import NetInfo from '@react-native-community/netinfo';
import { shallow } from 'zustand/vanilla/shallow';

export interface Network {
  isConnected(): boolean;
  /** Mobile data, or a hotspot that says it is paid for by the byte. */
  isMetered(): boolean;
  onChange(listener: () => void): () => void;
}

export function createDeviceNetwork(): Network {
  // Left alone, NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set<() => void>();
  // Until the phone has said, small things may try and large ones wait.
  let line = { isConnected: true, isMetered: true };
  NetInfo.addEventListener(({ type, isConnected, details }) => {
    const now = {
      isConnected: isConnected !== false,
      isMetered: type === 'cellular' || details?.isConnectionExpensive === true,
    };
    if (shallow(line, now)) return;
    line = now;
    for (const listener of listeners) listener();
  });
  return {
    isConnected: () => line.isConnected,
    isMetered: () => line.isMetered,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
