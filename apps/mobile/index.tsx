import { registerRootComponent } from 'expo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Linking, Platform } from 'react-native';
import { Root } from '@/Root';
import { createAudioOutput } from '@/services/audio';
import { deviceClock } from '@/services/clock';
import { createContentHost } from '@/services/content';
import { deviceCryptography } from '@/services/cryptography';
import { deviceFiles, keepOutOfBackups } from '@/services/files';
import { deviceLifecycle } from '@/services/lifecycle';
import { deviceLocale } from '@/services/locale';
import { createDeviceNetwork } from '@/services/network';
import { deviceSecrets } from '@/services/secrets';
import type { Services } from '@/services/services';
import { deviceStorage } from '@/services/storage';
import { createStorePurchases } from '@/services/store-purchases';
import { backupExclusion } from './modules/backup-exclusion';
import { storeBilling } from './modules/store-billing';

if (backupExclusion) keepOutOfBackups(backupExclusion);

const network = createDeviceNetwork();

const services: Services = {
  audio: createAudioOutput({ createAudioPlayer, setAudioModeAsync }, Platform.OS),
  clock: deviceClock,
  contact: {
    email: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    open: (url) => Linking.openURL(url),
  },
  // app.config.ts refuses to build without it.
  content: createContentHost(String(process.env.EXPO_PUBLIC_API_URL)),
  cryptography: deviceCryptography,
  files: deviceFiles,
  lifecycle: deviceLifecycle,
  locale: deviceLocale,
  network,
  purchases: createStorePurchases(storeBilling, {
    isOnline: network.isConnected,
    clock: deviceClock,
  }),
  secrets: deviceSecrets,
  storage: deviceStorage,
};

registerRootComponent(() => <Root services={services} />);
