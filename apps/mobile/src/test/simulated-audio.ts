import type { AudioMode } from 'expo-audio';
import { secondsIn } from '../../../../dev/stand-ins/fixed-catalog';
import { type AudioSystem, SimulatedPlayer } from './simulated-player';
import { SimulatedRecorder, secondsOfSound } from './simulated-recorder';

/** Files, by address. */
interface Disk {
  get(uri: string): Uint8Array | undefined;
  set(uri: string, bytes: Uint8Array): unknown;
}

/** The patched expo-audio, and what the phone does to its players without asking JavaScript. */
export class SimulatedAudio implements AudioSystem {
  players: SimulatedPlayer[] = [];
  recorders: SimulatedRecorder[] = [];
  mode: Partial<AudioMode> = {};
  levelDb = -15;
  microphone = { timesAsked: 0, answer: true, granted: false };
  /** Another app's sound. */
  podcast: 'playing' | 'waiting' | 'stopped' = 'stopped';
  /** Null unless a call is on. */
  private interrupted: SimulatedPlayer[] | null = null;

  constructor(
    readonly platform: AudioSystem['platform'],
    readonly supplyOf: AudioSystem['supplyOf'],
    private readonly disk: Disk,
  ) {}

  /** NaN for a file that won't play. */
  secondsOf(uri: string) {
    return secondsIn(uri) || secondsOfSound(this.disk.get(uri));
  }

  write(uri: string, bytes: Uint8Array) {
    this.disk.set(uri, bytes);
  }

  createRecorder() {
    const recorder = new SimulatedRecorder(this);
    this.recorders.push(recorder);
    return recorder;
  }

  async getRecordingPermissionsAsync() {
    return { granted: this.microphone.granted };
  }

  requestRecordingPermissionsAsync() {
    this.microphone.timesAsked += 1;
    this.microphone.granted = this.microphone.answer;
    return this.getRecordingPermissionsAsync();
  }

  get isMicrophoneOn() {
    return this.recorders.some(({ state }) => state === 'recording');
  }

  private pauseRecorders(isPaused: boolean) {
    for (const recorder of this.recorders) recorder.setPaused(isPaused);
  }

  createAudioPlayer() {
    const player = new SimulatedPlayer(this);
    this.players.push(player);
    return player;
  }

  /** Omitted fields reset. */
  async setAudioModeAsync(mode: Partial<AudioMode>) {
    this.mode = mode;
  }

  get sounding() {
    return this.players.filter(({ isSounding }) => isSounding);
  }

  takeFocus() {
    if (this.interrupted) throw new Error('The system refused, as a call is on');
    if (this.podcast !== 'playing') return;
    this.podcast = this.mode.interruptionMode === 'doNotMix' ? 'stopped' : 'waiting';
  }

  onSilence() {
    if (this.podcast === 'waiting' && this.sounding.length === 0) this.podcast = 'playing';
  }

  startCall() {
    if (this.platform === 'ios') this.pauseRecorders(true);
    this.interrupted = this.sounding;
    for (const player of this.interrupted) player.setPlaying(false);
  }

  endCall() {
    if (this.platform === 'ios') this.pauseRecorders(false);
    const interrupted = this.interrupted ?? [];
    this.interrupted = null;
    for (const player of interrupted) player.setPlaying(true);
  }

  unplugHeadphones() {
    for (const player of this.players) player.setPlaying(false);
  }

  enterForeground() {
    this.pauseRecorders(false);
  }

  enterBackground() {
    this.pauseRecorders(true);
    if (this.mode.shouldPlayInBackground) return;
    for (const player of this.sounding) player.setPlaying(false);
  }
}
