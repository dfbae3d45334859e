import type { AudioMetadata, AudioStatus } from 'expo-audio';
import { secondsIn } from '../../../../dev/stand-ins/fixed-catalog';

type Status = Partial<AudioStatus>;

export interface AudioSystem {
  platform: 'ios' | 'android';
  supplyOf(uri: string): 'flowing' | 'stalled' | 'none';
  /** Throws when the system refuses. */
  takeFocus(): void;
  onSilence(): void;
}

/** A player as expo-audio's patched Kotlin and Swift behave. Statuses arrive late. */
export class SimulatedPlayer {
  uri = '';
  loop = false;
  volume = 1;
  positionMs = 0;
  state: 'idle' | 'loading' | 'stalled' | 'ready' | 'ended' = 'idle';
  playWhenReady = false;
  hasAudioFocus = false;
  lockScreenCard: AudioMetadata | null = null;
  failedCoverRequests = 0;
  /** iOS reports the stop and the ending separately, in either order. */
  stopsBeforeEnding = true;
  pending: Status[] = [];
  listeners = new Set<(status: Status) => void>();

  constructor(readonly world: AudioSystem) {}

  get isSounding() {
    return this.state === 'ready' && this.playWhenReady;
  }

  get currentTime() {
    return this.positionMs / 1000;
  }

  get duration() {
    return this.state === 'idle' || this.state === 'loading' ? 0 : secondsIn(this.uri);
  }

  get playing() {
    return this.isSounding;
  }

  get isBuffering() {
    return this.state === 'loading' || this.state === 'stalled';
  }

  get paused() {
    return this.world.platform === 'ios' ? !this.playWhenReady : !this.isSounding;
  }

  report(extra: Status = {}) {
    const isLoaded = this.state === 'ready' || this.state === 'ended';
    const { isBuffering } = this;
    const isAndroid = this.world.platform === 'android';
    this.pending.push({
      currentTime: this.currentTime,
      duration: this.duration,
      playing: this.isSounding || (isAndroid && isBuffering && this.playWhenReady),
      isLoaded,
      isBuffering,
      ...extra,
    });
    // iOS asks for the cover again with every status, until it has it.
    const cover = this.lockScreenCard?.artworkUrl;
    if (!isAndroid && cover && this.world.supplyOf(cover) === 'none') this.failedCoverRequests += 1;
  }

  deliver() {
    for (const status of this.pending.splice(0)) for (const hear of this.listeners) hear(status);
  }

  addListener(_event: string, listener: (status: Status) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  replace({ uri }: { uri: string }) {
    Object.assign(this, { uri, positionMs: 0, state: 'loading' });
    this.report();
  }

  play() {
    this.world.takeFocus();
    this.hasAudioFocus = true;
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  /** Also what the lock screen, a headset and a call do, without asking JavaScript. */
  setPlaying(playWhenReady: boolean) {
    const wasSounding = this.isSounding;
    this.playWhenReady = playWhenReady;
    if (!playWhenReady) this.hasAudioFocus = false;
    // Android's media session prepares a player that has failed again.
    const isPrepared = playWhenReady && this.uri && this.world.platform === 'android';
    if (isPrepared && this.state === 'idle') this.state = 'loading';
    if (this.isSounding !== wasSounding) this.report();
    if (wasSounding && !this.isSounding) this.world.onSilence();
  }

  async seekTo(seconds: number, before?: number, after?: number) {
    if (before !== 0 || after !== 0) throw new Error('iOS would land anywhere');
    if (this.state === 'loading') return;
    this.positionMs = seconds * 1000;
    if (this.state === 'ended') this.state = 'ready';
    this.report();
  }

  setActiveForLockScreen(_active: boolean, card: AudioMetadata) {
    if (this.lockScreenCard) throw new Error('The lock screen was activated twice');
    this.lockScreenCard = card;
  }

  updateLockScreenMetadata(card: AudioMetadata) {
    if (this.lockScreenCard) this.lockScreenCard = card;
  }

  clearLockScreenControls() {
    if (this.world.platform === 'ios') throw new Error('iOS would stack its handlers');
    this.lockScreenCard = null;
  }

  /** Some broken streams claim to have reached their end. */
  finish({ saysStopped = false } = {}) {
    this.state = 'ended';
    this.positionMs = secondsIn(this.uri) * 1000;
    if (this.world.platform === 'ios') this.playWhenReady = false;
    if (saysStopped) this.report();
    this.report({ didJustFinish: true });
  }

  private playToEnd() {
    const isIos = this.world.platform === 'ios';
    this.finish({ saysStopped: isIos && this.stopsBeforeEnding });
    if (isIos && !this.stopsBeforeEnding) this.report();
  }

  /** Returns for how long it sounded. */
  advance(ms: number) {
    if (this.state === 'idle' || this.state === 'ended') return 0;
    const supply = this.world.supplyOf(this.uri);
    if (supply === 'none') {
      this.state = 'idle';
      this.report({ error: 'Source error' });
      this.report();
    } else if (supply === 'stalled') {
      if (this.state !== 'ready') return 0;
      this.state = 'stalled';
      if (this.world.platform === 'ios') return 0;
      this.hasAudioFocus = false;
      this.report();
    } else if (this.state !== 'ready') {
      this.state = 'ready';
      this.report();
    } else if (this.playWhenReady) {
      const durationMs = secondsIn(this.uri) * 1000;
      this.positionMs += ms;
      if (this.loop) this.positionMs %= durationMs;
      if (this.positionMs >= durationMs) this.playToEnd();
      else this.report();
      return ms;
    }
    return 0;
  }
}
