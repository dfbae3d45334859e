import type { AudioMode, RecorderState } from 'expo-audio';

export interface RecordingSystem {
  platform: 'ios' | 'android';
  mode: Partial<AudioMode>;
  /** What the microphone hears, as its peak. */
  levelDb: number;
  write(uri: string, bytes: Uint8Array): void;
}

let made = 0;

/** A file that says how long it plays. */
export const soundOf = (seconds: number) => new TextEncoder().encode(`sound of ${seconds} s`);

export const secondsOfSound = (bytes: Uint8Array | undefined) =>
  Number(/^sound of (\S+) s$/.exec(new TextDecoder().decode(bytes?.subarray(0, 40)))?.[1]);

/** A recorder as expo-audio's Kotlin and Swift behave. Its file plays only after stop(). */
export class SimulatedRecorder {
  uri = `file:///cache/recording-${++made}.m4a`;
  state: 'idle' | 'prepared' | 'recording' | 'paused' = 'idle';
  durationMillis = 0;

  constructor(readonly world: RecordingSystem) {}

  async prepareToRecordAsync() {
    this.world.write(this.uri, new Uint8Array());
    this.state = 'prepared';
  }

  record() {
    const isAllowed = this.world.platform === 'android' || this.world.mode.allowsRecording;
    if (!isAllowed) throw new Error('Recording is not allowed on iOS');
    if (this.state === 'prepared') this.state = 'recording';
  }

  getStatus(): Partial<RecorderState> {
    const { platform, levelDb } = this.world;
    return {
      isRecording: this.state === 'recording',
      durationMillis: this.durationMillis,
      metering: platform === 'ios' ? levelDb - 8 : levelDb,
    };
  }

  async stop() {
    const seconds = this.durationMillis / 1000;
    this.release();
    this.world.write(this.uri, soundOf(seconds));
  }

  release() {
    this.state = 'idle';
    this.durationMillis = 0;
  }

  /** What the system does, without asking JavaScript. */
  setPaused(isPaused: boolean) {
    if (this.state === (isPaused ? 'recording' : 'paused')) {
      this.state = isPaused ? 'paused' : 'recording';
    }
  }

  advance(ms: number) {
    if (this.state === 'recording') this.durationMillis += ms;
  }
}
