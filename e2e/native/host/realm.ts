import { constants, createContext } from 'node:vm';

export type Realm = typeof globalThis;

const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

/** A bare JavaScript world with its own date, and without what Hermes lacks. */
export function createRealm(now: () => number): Realm {
  const realm = createContext(constants.DONT_CONTEXTIFY) as Realm;
  const lacking: [object, string[]][] = [
    [realm, ['console', 'Iterator', 'WebAssembly']],
    [realm.Array, ['fromAsync']],
    [realm.Array.prototype, ['toSorted']],
    [realm.Map, ['groupBy']],
    [realm.Object, ['groupBy']],
    [realm.Intl, Object.getOwnPropertyNames(Intl).filter((name) => !HERMES_INTL.includes(name))],
  ];
  for (const [owner, names] of lacking)
    for (const name of names) Reflect.deleteProperty(owner, name);

  realm.Date.now = now;
  realm.Date = new Proxy(realm.Date, {
    construct: (RealDate, values, target) =>
      Reflect.construct(RealDate, values.length > 0 ? values : [now()], target),
  });
  return Object.assign(realm, {
    atob,
    btoa,
    TextEncoder: class {
      encode = (text: string) => new realm.Uint8Array(Buffer.from(text));
    },
    // With the engine's own promises, an unhandled rejection reaches the runner and fails the test.
    HermesInternal: { hasPromise: () => true },
  });
}
