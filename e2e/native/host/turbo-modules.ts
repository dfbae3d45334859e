import { version } from 'react-native/package.json';
import { nativeAnimated } from './animation';
import type { Device } from './device';
import { SCREEN } from './fabric';
import { type Host, ignoring, type Modules } from './modules';

const [major, minor, patch] = version.split('.').map(Number);
const display = { ...SCREEN, scale: 1, fontScale: 1, densityDpi: 160 };
const emitter = ignoring('addListener', 'removeListeners');
const constants = (values: object) => ({ getConstants: () => values });

export const networkState = ({ isOnline }: Device) => ({
  type: isOnline ? 'wifi' : 'none',
  isConnected: isOnline,
});

function asyncStorage({ device: { storage }, loop }: Host) {
  type Done = (error: null, result: unknown) => void;
  const answer = (done: Done, work: () => unknown) => void loop.later(() => done(null, work()));
  return {
    getAllKeys: (done: Done) => answer(done, () => [...storage.keys()]),
    multiGet: (keys: string[], done: Done) =>
      answer(done, () => keys.map((key) => [key, storage.get(key) ?? null])),
    multiSet: (pairs: [string, string][], done: Done) =>
      answer(done, () => pairs.map((pair) => storage.set(...pair))),
    multiRemove: (keys: string[], done: Done) =>
      answer(done, () => keys.map((key) => storage.delete(key))),
  };
}

/** The native modules of React Native and its community libraries. */
export function turboModules(host: Host): Modules {
  const { device, loop } = host;
  const linking = { ...emitter, getInitialURL: async () => null };
  return {
    AccessibilityInfo: ignoring('announceForAccessibility'),
    AccessibilityManager: ignoring('announceForAccessibility'),
    AppState: {
      ...emitter,
      ...ignoring('getCurrentAppState'),
      ...constants({ initialAppState: 'active' }),
    },
    Appearance: { ...emitter, getColorScheme: () => 'light' },
    BlobModule: { ...constants({}), ...ignoring('createFromParts') },
    DeviceEventManager: {
      invokeDefaultBackPressHandler() {
        host.exits += 1;
      },
    },
    DeviceInfo: constants({ Dimensions: { window: display, screen: display } }),
    ExceptionsManager: { reportException: ({ message }: Error) => device.faults.add(message) },
    I18nManager: constants({ isRTL: false }),
    IntentAndroid: linking,
    KeyboardObserver: emitter,
    LinkingManager: linking,
    ModalManager: emitter,
    NativeAnimatedModule: nativeAnimated,
    NativeAnimatedTurboModule: nativeAnimated,
    NativeMicrotasksCxx: {
      queueMicrotask: (run: () => void) => queueMicrotask(() => loop.guard(run)),
    },
    // A flag with no answer takes the default that React Native's JavaScript gives it.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { has: () => true, get: () => undefined }),
    PlatformConstants: constants({
      Version: 36,
      osVersion: '26.0',
      interfaceIdiom: 'phone',
      reactNativeVersion: { major, minor, patch },
    }),
    RNCAsyncStorage: asyncStorage(host),
    RNCNetInfo: {
      ...emitter,
      ...ignoring('configure'),
      getCurrentState: async () => networkState(device),
    },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: {
        insets: { top: 47, bottom: 34, left: 0, right: 0 },
        frame: { x: 0, y: 0, ...SCREEN },
      },
    }),
    SoundManager: ignoring('playTouchSound'),
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    StatusBarManager: {
      ...constants({}),
      ...ignoring('setColor', 'setHidden', 'setStyle', 'setTranslucent'),
      ...ignoring('setNetworkActivityIndicatorVisible'),
    },

    NativePerformanceCxx: null,
    NativeUnimoduleProxy: null,
    PlatformLocalStorage: null,
    RNC_AsyncSQLiteDBStorage: null,
    UIManager: null,
  };
}
