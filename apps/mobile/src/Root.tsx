import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContext } from '@/core/app-context';
import { useRunningApp } from '@/core/useRunningApp';
import { TroubleScreen } from '@/features/navigator/TroubleScreen';
import type { Services } from '@/services/services';
import { fontFiles } from '@/theme/fonts';
import { night } from '@/theme/palettes';

const routes = require.context('./app');

void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: Services }) {
  const launch = useRunningApp(services);
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isReady = launch !== null && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={{ backgroundColor: night.ground }}
    >
      {isReady && 'retry' in launch && <TroubleScreen retry={launch.retry} />}
      {isReady && 'app' in launch && (
        <AppContext value={launch.app}>
          <ExpoRoot context={routes} />
        </AppContext>
      )}
    </SafeAreaProvider>
  );
}
