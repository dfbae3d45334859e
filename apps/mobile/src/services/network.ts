import NetInfo from '@react-native-community/netinfo';

export interface Network {
  isConnected(): boolean;
  onChange(listener: () => void): () => void;
}

export function createDeviceNetwork(): Network {
  // Left alone, NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set<() => void>();
  let connected = true;
  NetInfo.addEventListener((state) => {
    if (connected === (state.isConnected !== false)) return;
    connected = !connected;
    for (const listener of listeners) listener();
  });
  return {
    isConnected: () => connected,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
