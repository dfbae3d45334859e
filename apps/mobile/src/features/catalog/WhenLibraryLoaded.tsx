import type { ReactNode } from 'react';
import { StateView } from '@/components/StateView';
import { useBusy } from '@/components/useBusy';
import { useApp, useStore } from '@/core/app-context';
import { useIsOnline, useLibrary } from './useLibrary';

const OFFLINE = {
  scene: 'offline',
  title: 'Connect once to load stories',
  message: 'They will appear by themselves when the internet is back.',
} as const;

const UNUSABLE = {
  scene: 'empty',
  title: 'The stories aren’t ready yet',
  message:
    'Fanoos will keep trying. If it takes long, ask a grown-up to sign in to the Wi-Fi or update the app.',
} as const;

export function WhenLibraryLoaded({ children }: { children: ReactNode }) {
  const { catalog } = useApp();
  const hasStories = useLibrary().stories.length > 0;
  const isOnline = useIsOnline();
  const isRefused = useStore(catalog.refused) !== null;
  const [isBusy, runOnce] = useBusy();

  if (hasStories) return children;
  if (isOnline && !isRefused)
    return <StateView scene="welcome" title="Lighting the lantern" busy />;
  return (
    <StateView
      {...(isOnline ? UNUSABLE : OFFLINE)}
      busy={isBusy}
      action={{ label: 'Try again', onPress: () => runOnce(catalog.refresh) }}
    />
  );
}
