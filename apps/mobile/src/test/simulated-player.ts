import { secondsIn } from '../../../../dev/stand-ins/fixed-catalog';

/** An expo-audio player as its Kotlin and Swift behave. Statuses arrive later than they are made. */
export class SimulatedPlayer {
  uri = null;
  loop = false;
  volume = 1;
  positionMs = 0;
  state = 'idle';
  playWhenReady = false;
  hasAudioFocus = false;
  lockScreenCard = null;
  pending = [];
  listeners = new Set();

  constructor(readonly world) {}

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

  report(extra = {}) {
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
  }

  deliver() {
    for (const status of this.pending.splice(0)) for (const hear of this.listeners) hear(status);
  }

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  replace({ uri }) {
    Object.assign(this, { uri, positionMs: 0, state: 'loading' });
    this.report();
  }

  play() {
    if (this.world.platform === 'ios' && this.world.isInCall) throw new Error('Session refused');
    this.hasAudioFocus = true;
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  /** Also what the lock screen and a call do, without asking JavaScript. */
  setPlaying(playWhenReady) {
    const wasSounding = this.isSounding;
    this.playWhenReady = playWhenReady;
    if (!playWhenReady) this.hasAudioFocus = false;
    // Android's media session prepares a player that has failed again.
    const isPrepared = playWhenReady && this.uri && this.world.platform === 'android';
    if (isPrepared && this.state === 'idle') this.state = 'loading';
    if (this.isSounding !== wasSounding) this.report();
  }

  async seekTo(seconds, before, after) {
    if (before !== 0 || after !== 0) throw new Error('iOS would land anywhere');
    if (this.state === 'loading') return;
    this.positionMs = seconds * 1000;
    if (this.state === 'ended') this.state = 'ready';
    this.report();
  }

  setActiveForLockScreen(_active, card) {
    if (this.lockScreenCard) throw new Error('The lock screen was activated twice');
    this.lockScreenCard = card;
  }

  updateLockScreenMetadata(card) {
    if (this.lockScreenCard) this.lockScreenCard = card;
  }

  /** Some broken streams claim to have reached their end. */
  finish() {
    this.state = 'ended';
    this.positionMs = secondsIn(this.uri) * 1000;
    if (this.world.platform === 'ios') this.playWhenReady = false;
    this.report({ didJustFinish: true });
  }

  /** Returns for how long it sounded. */
  advance(ms) {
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
      if (this.positionMs >= durationMs) this.finish();
      else this.report();
      return ms;
    }
    return 0;
  }
}
