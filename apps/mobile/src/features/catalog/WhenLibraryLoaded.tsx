import type { ReactNode } from 'react';
import { StateView } from '@/components/StateView';
import { useBusy } from '@/components/useBusy';
import { useApp } from '@/core/app-context';
import { useIsOnline, useLibrary } from './useLibrary';

export function WhenLibraryLoaded({ children }: { children: ReactNode }) {
  const { catalog } = useApp();
  const hasStories = useLibrary().stories.length > 0;
  const isOnline = useIsOnline();
  const [isBusy, runOnce] = useBusy();

  if (hasStories) return children;
  if (isOnline) return <StateView scene="welcome" title="Lighting the lantern" busy />;
  return (
    <StateView
      scene="offline"
      title="Connect once to load stories"
      message="They will appear by themselves when the internet is back."
      busy={isBusy}
      action={{ label: 'Try again', onPress: () => runOnce(catalog.refresh) }}
    />
  );
}
