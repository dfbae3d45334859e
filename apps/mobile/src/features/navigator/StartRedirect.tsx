import { type Href, Redirect, useLocalSearchParams } from 'expo-router';
import { useApp, useStore } from '@/core/app-context';
import type { Stage } from '@/core/stage';

const startOf: Record<Stage, Href> = {
  welcome: '/welcome',
  'first-child': '/first-child',
  choosing: '/profiles',
  listening: '/home',
  goodnight: '/goodnight',
};

export function StartRedirect() {
  const stage = useStore(useApp().stage);
  const { at } = useLocalSearchParams<{ at?: string }>();
  return <Redirect href={stage === 'listening' && at === 'player' ? '/player' : startOf[stage]} />;
}
