import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { Root } from '@/Root';
import { layout } from '@/theme/scale';
import { DevPanel } from './DevPanel';
import { PurchaseSheet } from './PurchaseSheet';
import { type Family, sampleFamily, seedFamily } from './sample-family';
import { services, switches } from './services';

const isRunning = createStore(() => false);
switches.persist.onFinishHydration(() => isRunning.setState(true, true));

async function seed(family: Family) {
  isRunning.setState(false, true);
  // Lets the running app unmount and finish its last writes.
  await new Promise((resolve) => setTimeout(resolve, 200));
  await seedFamily(services, family);
  isRunning.setState(true, true);
}

const handle = { seed, sampleFamily, services, set: switches.setState };

declare global {
  /** The panel's controls, for browser tests and the console. */
  var fanoosDev: typeof handle;
}
globalThis.fanoosDev = handle;

/** The app on stand-ins. The panel opens on the ` key, or on a three-finger tap. */
export function DevApp() {
  const [isPanelOpen, setPanelOpen] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onKey = ({ key }: KeyboardEvent) => key === '`' && setPanelOpen((isOpen) => !isOpen);
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, []);

  return (
    <SafeAreaProvider>
      <View
        style={layout.fill}
        onTouchStart={({ nativeEvent }) => nativeEvent.touches.length === 3 && setPanelOpen(true)}
      >
        {useStore(isRunning) && <Root services={services} />}
      </View>
      <PurchaseSheet />
      {isPanelOpen && (
        <DevPanel
          onClose={() => setPanelOpen(false)}
          onSeed={() => {
            setPanelOpen(false);
            void seed(sampleFamily);
          }}
        />
      )}
    </SafeAreaProvider>
  );
}
