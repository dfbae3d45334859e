import { randomUUID } from 'node:crypto';
import type { Script } from 'node:vm';
import { SimulatedAudio } from '@/test/simulated-audio';
import { animationGlobals } from './animation';
import type { Device } from './device';
import { createEventLoop } from './event-loop';
import { ExpoEmitter } from './expo-emitter';
import { expoModules } from './expo-modules';
import { createFabric } from './fabric';
import { type Host, registry } from './modules';
import { createRealm, type Realm } from './realm';
import { turboModules } from './turbo-modules';

const ERROR_LEVEL = 3;

/** What a bundle leaves for the native side to call. */
interface Loaded extends Realm {
  RN$AppRegistry: { runApplication(name: string, parameters: object): void };
  __rctDeviceEventEmitter: { emit(event: string, details?: object): void };
}

export type AppProcess = ReturnType<typeof startApp>;

/** Runs a release bundle, with stand-ins for the native sides of React Native and Expo. */
export function startApp(device: Device, bundle: Script) {
  const realm = createRealm(device.clock.now);
  const loop = createEventLoop(device);
  const audio = new SimulatedAudio(
    device.platform,
    (uri) =>
      (uri.startsWith('file:') ? device.files.has(uri) : device.isOnline) ? 'flowing' : 'none',
    device.files,
  );
  const host: Host = { device, realm, loop, audio, wakeLocks: new Set(), exits: 0 };
  const { dom, surface, uiManager } = createFabric(host);
  const modules = registry(device, {
    NativeDOMCxx: dom,
    ...turboModules(host),
    ...expoModules(host),
  });

  Object.assign(realm, loop.globals, animationGlobals(device), {
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: uiManager,
    nativeModuleProxy: modules,
    nativeLoggingHook(message: string, level: number) {
      if (level >= ERROR_LEVEL) device.faults.add(message);
    },
    expo: {
      modules,
      EventEmitter: ExpoEmitter,
      NativeModule: ExpoEmitter,
      SharedObject: ExpoEmitter,
      SharedRef: ExpoEmitter,
      uuidv4: randomUUID,
      getViewConfig: () => ({
        validAttributes: {},
        directEventTypes: { topLoad: { registrationName: 'onLoad' } },
      }),
    },
  });
  bundle.runInContext(realm, { displayErrors: false });
  const { RN$AppRegistry, __rctDeviceEventEmitter } = realm as Loaded;
  loop.later(() =>
    RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true }),
  );

  return Object.assign(host, {
    surface,
    kill: loop.stop,
    emit: (event: string, details?: object) =>
      void loop.guard(() => __rctDeviceEventEmitter.emit(event, details)),

    /** Lets promises, renders and the players' statuses land, with no time passing. */
    async settle() {
      do {
        for (const player of audio.players) loop.guard(() => player.deliver());
      } while ((await loop.turn()) || audio.players.some(({ pending }) => pending.length > 0));
    },
  });
}
