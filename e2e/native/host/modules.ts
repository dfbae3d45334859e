import type { SimulatedAudio } from '@/test/simulated-audio';
import type { Device } from './device';
import type { EventLoop } from './event-loop';
import type { Realm } from './realm';

/** What a native module's stand-in can reach. */
export interface Host {
  device: Device;
  realm: Realm;
  loop: EventLoop;
  audio: SimulatedAudio;
  /** Who keeps the screen on. */
  wakeLocks: Set<string>;
  /** How often Android's Back was left to the system, which leaves the app. */
  exits: number;
}

/** By name. Null is a module that a release build doesn't have. */
export type Modules = Record<string, object | null>;

/** Calls that are known, and that no scenario depends on. */
export const ignoring = (...names: string[]) =>
  Object.fromEntries(names.map((name) => [name, async () => {}]));

/** Promises and bundlers look for these on any object. */
const isProbe = (key: string) => key === 'then' || key.startsWith('__');

/** Makes any other call a fault, even if the app would have caught its error. */
export function strict<T extends object>(device: Device, name: string, members: T): T {
  return new Proxy(members, {
    get(target, key, receiver) {
      if (key in target || typeof key !== 'string' || isProbe(key)) {
        return Reflect.get(target, key, receiver);
      }
      return () => void device.faults.add(`Unknown native call: ${name}.${key}`);
    },
  });
}

export const strictClass = (device: Device, Class: new (...values: never[]) => object) =>
  new Proxy(Class, {
    construct: (...call) => strict(device, Class.name, Reflect.construct(...call)),
  });

/** A module that isn't listed can be imported, but not called. */
export const registry = (device: Device, modules: Modules) =>
  new Proxy(modules, {
    get(_, name) {
      if (typeof name !== 'string' || modules[name] === null) return undefined;
      return strict(device, name, modules[name] ?? {});
    },
  });
