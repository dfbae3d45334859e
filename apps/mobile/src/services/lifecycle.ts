import { AppState, type AppStateStatus } from 'react-native';

export interface Lifecycle {
  isInForeground(): boolean;
  onForeground(listener: () => void): () => void;
  onBackground(listener: () => void): () => void;
}

const on = (wanted: AppStateStatus) => (listener: () => void) => {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === wanted) listener();
  });
  return () => subscription.remove();
};

export const deviceLifecycle: Lifecycle = {
  isInForeground: () => AppState.currentState !== 'background',
  onForeground: on('active'),
  onBackground: on('background'),
};
