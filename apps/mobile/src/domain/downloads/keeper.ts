import { createStore } from 'zustand/vanilla';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Media } from '@/domain/media/media';
import { SECOND } from '@/lib/numbers';
import { paced } from '@/lib/paced';
import { derive, type Watchable } from '@/lib/watchable';
import type { Services } from '@/services/services';
import { createFetcher, type Received } from './fetcher';
import { pathsOf } from './files';
import { takeHoldings } from './holdings';
import type { Ledger } from './ledger';
import { needsOf } from './needs';
import { releaseOf } from './release';
import { dueNeeds, type Stock } from './stock';

export interface Surroundings {
  catalog: Catalog;
  media: Media;
  premium: Watchable<boolean>;
}

/** Compares what the device holds with the orders and the catalog, and fetches the difference. */
export function createKeeper(services: Services, ledger: Ledger, surroundings: Surroundings) {
  const { clock, lifecycle, network } = services;
  const { catalog, media, premium } = surroundings;
  const release = derive([catalog.cached], () => releaseOf(catalog.cached.getState()?.manifest));
  // A review reads the whole library, so files that arrive are taken in together.
  const takeIn = paced(clock, SECOND, review);
  const fetcher = createFetcher(services, surroundings, (isIdle) =>
    isIdle ? takeIn.now() : takeIn.soon(),
  );
  const store = createStore(takeStock);
  const stock: Watchable<Stock> = store;
  const received: Watchable<Received> = fetcher.received;
  let isStopped = false;

  function takeStock(): Stock {
    const holdings = takeHoldings(ledger, release.getState(), media.held.getState());
    return {
      ...holdings,
      needs: needsOf(holdings, premium.getState()),
      failures: new Map(fetcher.failures),
      hasPremium: premium.getState(),
      isOnline: catalog.online.getState(),
      isMetered: network.isMetered(),
    };
  }

  function review() {
    // Publishing files leads back here.
    if (isStopped || media.publish()) return;
    const now = takeStock();
    const lacking = new Set(pathsOf(now.needs));
    const begun = Object.entries(received.getState()).filter(([path]) => lacking.has(path));
    fetcher.want(dueNeeds(now));
    fetcher.received.setState(Object.fromEntries(begun), true);
    store.setState(now, true);
  }

  function tryAgain() {
    fetcher.failures.clear();
    review();
  }

  const subscriptions = [
    media.held.subscribe(review),
    premium.subscribe(tryAgain),
    // A host that sends no ETag sends the same release anew after each failure.
    release.subscribe((now, before) =>
      now.manifest?.version === before.manifest?.version ? review() : tryAgain(),
    ),
    catalog.online.subscribe((isOnline) => (isOnline ? tryAgain() : review())),
    network.onChange(review),
    lifecycle.onForeground(tryAgain),
  ];

  return {
    stock,
    received,
    review,
    tryAgain,
    quiet: fetcher.quiet,

    async stop() {
      isStopped = true;
      for (const stop of subscriptions) stop();
      fetcher.want([]);
      await fetcher.quiet();
    },
  };
}
