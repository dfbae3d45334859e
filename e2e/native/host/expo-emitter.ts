import { EventEmitter } from 'node:events';

type Listener = (...values: unknown[]) => void;

/** What every Expo module and shared object extends. */
export class ExpoEmitter {
  private events = new EventEmitter().setMaxListeners(0);

  addListener(event: string, listener: Listener) {
    this.events.on(event, listener);
    return { remove: () => this.removeListener(event, listener) };
  }

  removeListener(event: string, listener: Listener) {
    this.events.off(event, listener);
  }

  removeAllListeners(event: string) {
    this.events.removeAllListeners(event);
  }

  emit(event: string, ...values: unknown[]) {
    this.events.emit(event, ...values);
  }

  release() {}
}
