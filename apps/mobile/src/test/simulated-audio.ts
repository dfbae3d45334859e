import type { AudioMode } from 'expo-audio';
import { type AudioSystem, SimulatedPlayer } from './simulated-player';

/** The patched expo-audio, and what the phone does to its players without asking JavaScript. */
export class SimulatedAudio implements AudioSystem {
  players: SimulatedPlayer[] = [];
  mode: Partial<AudioMode> = {};
  /** Another app's sound. */
  podcast: 'playing' | 'waiting' | 'stopped' = 'stopped';
  /** Null unless a call is on. */
  private interrupted: SimulatedPlayer[] | null = null;

  constructor(
    readonly platform: AudioSystem['platform'],
    readonly supplyOf: AudioSystem['supplyOf'],
  ) {}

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
    this.interrupted = this.sounding;
    for (const player of this.interrupted) player.setPlaying(false);
  }

  endCall() {
    const interrupted = this.interrupted ?? [];
    this.interrupted = null;
    for (const player of interrupted) player.setPlaying(true);
  }

  unplugHeadphones() {
    for (const player of this.players) player.setPlaying(false);
  }

  enterBackground() {
    if (this.mode.shouldPlayInBackground) return;
    for (const player of this.sounding) player.setPlaying(false);
  }
}
