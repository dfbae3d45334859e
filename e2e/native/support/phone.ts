import type { Script } from 'node:vm';
import { STATUS_INTERVAL_MS } from '@/services/audio';
import type { Platform } from '../../../tools/release/bundles';
import { type AppProcess, startApp } from '../host/app-process';
import { createDevice, type Device } from '../host/device';
import { networkState } from '../host/turbo-modules';
import { find, type Name, nameOf, reachable, roleOf, textOf } from './screen';

/** Longer than a double tap, and than a change of screen. */
const BEAT_SECONDS = 0.6;

/** A release bundle as a person holds it. Time moves only in its methods, so nothing needs a wait. */
export class Phone {
  readonly device: Device;
  app: AppProcess;

  constructor(
    platform: Platform,
    private readonly bundle: Script,
  ) {
    this.device = createDevice(platform);
    this.app = startApp(this.device, bundle);
  }

  async pass(seconds: number) {
    await this.app.settle();
    for (let step = 0; step < Math.round((seconds * 1000) / STATUS_INTERVAL_MS); step++) {
      for (const player of this.app.audio.players) player.advance(STATUS_INTERVAL_MS);
      this.device.clock.advance(STATUS_INTERVAL_MS);
      await this.app.settle();
    }
  }

  private get views() {
    return reachable(this.app.surface.root);
  }

  get text() {
    return textOf(this.views);
  }

  names(role: string) {
    return this.views.filter((view) => roleOf(view) === role).map(nameOf);
  }

  /** What comes out of the speaker, the main player first. */
  get sounds() {
    return this.app.audio.sounding.map(({ uri, volume }) => ({ uri, volume }));
  }

  get lockScreen() {
    return this.app.audio.players[0]?.lockScreenCard;
  }

  async touch(role: string, name: Name, { heldSeconds = 0 } = {}) {
    const view = find(this.views, role, name);
    const timestamp = this.device.clock.monotonic();
    const finger = { identifier: 0, target: view.tag, pageX: 5, pageY: 5, timestamp };
    const event = { ...finger, changedTouches: [finger] };
    this.app.surface.send(view, 'topTouchStart', { ...event, touches: [finger] });
    await this.pass(heldSeconds);
    this.app.surface.send(view, 'topTouchEnd', { ...event, touches: [] });
    return this.pass(BEAT_SECONDS);
  }

  async tap(...names: Name[]) {
    for (const name of names) await this.touch('button', name);
  }

  type(name: Name, text: string) {
    const view = find(this.views, 'textbox', name);
    this.app.surface.send(view, 'topChange', { text, eventCount: 1, target: view.tag });
    return this.pass(BEAT_SECONDS);
  }

  private announce(event: string, details?: object) {
    this.app.emit(event, details);
    return this.pass(BEAT_SECONDS);
  }

  followLink(path: string) {
    return this.announce('url', { url: `fanoos:/${path}` });
  }

  pressBack() {
    return this.announce('hardwareBackPress');
  }

  /** Android stops every JavaScript timer. */
  lock() {
    this.device.isLocked = true;
    this.device.clock.timersFrozen = this.device.platform === 'android';
    this.app.audio.enterBackground();
    return this.announce('appStateDidChange', { app_state: 'background' });
  }

  unlock() {
    this.device.isLocked = false;
    this.device.clock.timersFrozen = false;
    return this.announce('appStateDidChange', { app_state: 'active' });
  }

  setOnline(isOnline: boolean) {
    this.device.isOnline = isOnline;
    this.device.account.setState({ store: isOnline ? 'healthy' : 'unreachable' });
    return this.announce('netInfo.networkStatusDidChange', networkState(this.device));
  }

  /** Kills the app without warning, and starts it cold. */
  relaunch() {
    this.app.kill();
    this.app = startApp(this.device, this.bundle);
    return this.pass(1);
  }
}
