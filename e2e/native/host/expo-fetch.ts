import { createFakeHost } from '../../../dev/stand-ins/fake-host';
import { CONTENT_ADDRESS } from './device';
import { ExpoEmitter } from './expo-emitter';
import { type Host, strictClass } from './modules';

const CHUNK_BYTES = 65_536;

/** The native half of `fetch`, with the fake content host as the whole internet. */
export function expoFetch({ device, loop, realm }: Host) {
  const send = createFakeHost(() => device.manifest);

  class NativeResponse extends ExpoEmitter {
    reply = new Response();
    received = new ArrayBuffer(0);

    get status() {
      return this.reply.status;
    }

    get _rawHeaders() {
      return [...this.reply.headers];
    }

    async startStreaming() {
      for (let at = 0; at < this.received.byteLength; at += CHUNK_BYTES) {
        const chunk = new Uint8Array(this.received.slice(at, at + CHUNK_BYTES));
        loop.later(() => this.emit('didReceiveResponseData', new realm.Uint8Array(chunk)));
      }
      loop.later(() => this.emit('didComplete'));
      return null;
    }

    cancelStreaming() {}
  }

  class NativeRequest {
    constructor(private readonly response: NativeResponse) {}

    async start(url: string, init: RequestInit) {
      device.requests.push(url);
      if (new URL(url).origin !== CONTENT_ADDRESS) device.faults.add(`A request to ${url}`);
      if (!device.isOnline) throw new realm.Error('The phone is offline');
      this.response.reply = await send(url, init);
      this.response.received = await this.response.reply.arrayBuffer();
    }

    cancel() {}
  }

  return {
    NativeRequest: strictClass(device, NativeRequest),
    NativeResponse: strictClass(device, NativeResponse),
  };
}
