import { type Href, Redirect } from 'expo-router';
import { useApp, useStore } from '@/core/app-context';
import type { Stage } from '@/core/open-app';

const startOf: Record<Stage, Href> = {
  welcome: '/welcome',
  'first-child': '/first-child',
  choosing: '/profiles',
  listening: '/home',
  goodnight: '/goodnight',
};

export function StartRedirect() {
  return <Redirect href={startOf[useStore(useApp().stage)]} />;
}
