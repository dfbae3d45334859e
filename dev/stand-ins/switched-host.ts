import { type ContentHost, createContentHost, type Send } from '@/services/content';
import type { Network } from '@/services/network';
import type { Switchboard } from '../switches';
import { createFakeHost, fakeMediaUrl } from './fake-host';
import { fixedCatalog } from './fixed-catalog';

const SLOW_MS = 4000;

/** Puts the delay, offline and error switches in front of a host. */
export function withHostSwitches(send: Send, switches: Switchboard): Send {
  return async (url, init) => {
    const { host } = switches.getState();
    if (host === 'offline') throw new TypeError('Network request failed');
    if (host === 'error') return new Response(null, { status: 500 });
    if (host === 'hanging') await new Promise(() => {});
    if (host === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    return send(url, init);
  };
}

export function createSwitchedHost(apiAddress: string, switches: Switchboard): ContentHost {
  const isFixed = () => switches.getState().catalog === 'fixed';
  const fake = createFakeHost(() => fixedCatalog());
  const send: Send = (url, init) => (isFixed() ? fake(url, init) : fetch(url, init));
  const host = createContentHost(apiAddress, withHostSwitches(send, switches));
  return {
    ...host,
    mediaUrl(path) {
      const isSound = /\.(m4a|wav)$/.test(path);
      if (isSound && switches.getState().host === 'error') return 'data:audio/wav,';
      return isFixed() ? fakeMediaUrl(path) : host.mediaUrl(path);
    },
  };
}

export function switchedNetwork(network: Network, switches: Switchboard): Network {
  return {
    isConnected: () => network.isConnected() && switches.getState().host !== 'offline',
    isMetered: () => network.isMetered() || switches.getState().isOnMobileData,
    onChange(listener) {
      const stops = [
        network.onChange(listener),
        switches.subscribe((state, before) => {
          const names = ['host', 'catalog', 'isOnMobileData'] as const;
          if (names.some((name) => state[name] !== before[name])) listener();
        }),
      ];
      return () => stops.map((stop) => stop());
    },
  };
}
