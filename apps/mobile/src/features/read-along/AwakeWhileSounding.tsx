import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useApp, useStore } from '@/core/app-context';
import { isRunning } from '@/domain/playback/playback';

function Awake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Stands beside text that follows the voice. */
export function AwakeWhileSounding() {
  const isSounding = useStore(useApp().player.state, isRunning);
  return useIsFocused() && isSounding && <Awake />;
}
