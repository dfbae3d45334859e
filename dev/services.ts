import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Linking, Platform } from 'react-native';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createAudioOutput } from '@/services/audio';
import { deviceCryptography } from '@/services/cryptography';
import { deviceFiles } from '@/services/files';
import { deviceLifecycle } from '@/services/lifecycle';
import { deviceLocale } from '@/services/locale';
import { createDeviceNetwork } from '@/services/network';
import { deviceSecrets } from '@/services/secrets';
import type { Services } from '@/services/services';
import { deviceStorage } from '@/services/storage';
import { createStorePurchases } from '@/services/store-purchases';
import { showPurchaseSheet } from './PurchaseSheet';
import { adjustableAudio, adjustableClock } from './stand-ins/adjustable-time';
import { createBrowserFiles } from './stand-ins/browser-files';
import { browserSecrets } from './stand-ins/browser-secrets';
import { createSwitchedHost, switchedNetwork } from './stand-ins/switched-host';
import { createTestStore } from './stand-ins/test-store';
import { defaultSwitches } from './switches';

export const switches = createStore(
  persist(() => defaultSwitches, {
    name: 'dev/switches',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

// On a phone, @expo/metro-runtime sets `location` to the computer that serves the bundle.
const apiAddress = process.env.EXPO_PUBLIC_API_URL ?? `http://${window.location.hostname}:8787`;
const isBrowser = Platform.OS === 'web';
const files = isBrowser ? createBrowserFiles() : deviceFiles;
const clock = adjustableClock(switches);
const network = createDeviceNetwork();
const store = createTestStore(switches, {
  now: clock.now,
  showSheet: showPurchaseSheet,
  listsPending: Platform.OS !== 'ios',
});

export const services: Services = {
  audio: createAudioOutput(
    adjustableAudio({ createAudioPlayer, setAudioModeAsync }, switches),
    Platform.OS,
  ),
  clock,
  contact: {
    email: 'help@example.org',
    privacyPolicyUrl: 'https://example.org/privacy',
    open: (url) => Linking.openURL(url),
  },
  content: createSwitchedHost(apiAddress, switches),
  cryptography: deviceCryptography,
  files: {
    ...files,
    freeBytes: async () => (switches.getState().isDiskFull ? 0 : files.freeBytes()),
  },
  lifecycle: deviceLifecycle,
  locale: deviceLocale,
  network: switchedNetwork(network, switches),
  // The store has a switch of its own, so the content host's doesn't reach it.
  purchases: createStorePurchases(store, { isOnline: network.isConnected, clock }),
  secrets: isBrowser ? browserSecrets : deviceSecrets,
  storage: deviceStorage,
};
