import { randomFillSync, randomUUID } from 'node:crypto';
import { SimulatedPlayer } from '@/test/simulated-player';
import { expo as appConfig } from '../../../apps/mobile/app.json';
import { createTestStore } from '../../../dev/stand-ins/test-store';
import { sha256 } from './device';
import { expoFetch } from './expo-fetch';
import { expoFiles } from './expo-files';
import { type Host, ignoring, type Modules, strictClass } from './modules';

function expoAudio({ audio, device }: Host) {
  class AudioPlayer extends SimulatedPlayer {
    constructor() {
      super(audio);
      audio.players.push(this);
    }
  }
  return {
    AudioPlayer: strictClass(device, AudioPlayer),
    AudioRecorder: strictClass(device, class AudioRecorder {}),
    setAudioModeAsync: audio.setAudioModeAsync.bind(audio),
  };
}

function secureStore({ device, realm }: Host) {
  function unlocked() {
    if (device.isLocked && device.platform === 'ios') throw new realm.Error('The phone is locked');
    return device.secrets;
  }
  return {
    getValueWithKeyAsync: async (key: string) => unlocked().get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void unlocked().set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void unlocked().delete(key),
  };
}

/** Expo's native modules, and our own. */
export function expoModules(host: Host): Modules {
  const { device, wakeLocks } = host;
  const isAndroid = device.platform === 'android';
  const fonts: string[] = [];
  return {
    BackupExclusion: isAndroid
      ? null
      : { excludeFolder: async (uri: string) => void device.foldersLeftOutOfBackups.add(uri) },
    StoreBilling: createTestStore(device.account, {
      now: device.clock.now,
      showSheet: async () => true,
      listsPending: isAndroid,
    }),

    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    ExpoAudio: expoAudio(host),
    ExpoCrypto: {
      randomUUID,
      getRandomValues: randomFillSync,
      digest: (_sha256: string, into: Uint8Array, bytes: Uint8Array) => into.set(sha256(bytes)),
      digestAsync: undefined,
    },
    ExpoCryptoAES: {
      EncryptionKey: strictClass(device, class EncryptionKey {}),
      SealedData: strictClass(device, class SealedData {}),
    },
    ExpoFetchModule: expoFetch(host),
    ExpoFontLoader: {
      getLoadedFonts: () => fonts,
      loadAsync: async (name: string) => void fonts.push(name),
    },
    ExpoHaptics: ignoring('impactAsync', 'notificationAsync', 'selectionAsync'),
    ExpoImage: ignoring('clearDiskCache', 'clearMemoryCache'),
    ExpoKeepAwake: {
      activate: async (tag: string) => void wakeLocks.add(tag),
      deactivate: async (tag: string) => void wakeLocks.delete(tag),
    },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoLocalization: { getCalendars: () => [{ uses24hourClock: true }] },
    ExpoSecureStore: secureStore(host),
    ExpoSplashScreen: ignoring('hide', 'internalMaybeHideAsync', 'preventAutoHideAsync'),
    ExponentConstants: { manifest: appConfig, executionEnvironment: 'bare' },
    FileSystem: expoFiles(host),

    ExpoGo: null,
    ExpoUpdates: null,
    EXDevLauncher: null,
    ExpoObserve: null,
    ExpoAppMetrics: null,
  };
}
