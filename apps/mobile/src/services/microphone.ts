import type * as ExpoAudio from 'expo-audio';
import type { PlatformOSType } from 'react-native';
import { PLAYBACK_MODE } from './audio';

export interface Reading {
  /** False once the system has paused it, as for a call. */
  isOn: boolean;
  positionMs: number;
  /** About the peak since the last reading. 0 is the most that the microphone can take. */
  levelDb: number;
}

export interface OpenMicrophone {
  /** In the system's cache, and playable only once it is closed. Null if it isn't known yet. */
  uri: string | null;
  read(): Reading;
  /** Resolves to the sound's address. */
  close(): Promise<string>;
}

export interface Microphone {
  isAllowed(): Promise<boolean>;
  /** The system shows its question, unless it was refused for good. */
  ask(): Promise<boolean>;
  showSettings(): Promise<void>;
  open(): Promise<OpenMicrophone>;
}

export interface RecordingLibrary
  extends Pick<
    typeof ExpoAudio,
    'getRecordingPermissionsAsync' | 'requestRecordingPermissionsAsync' | 'setAudioModeAsync'
  > {
  createRecorder(options: ExpoAudio.RecordingOptions): ExpoAudio.AudioRecorder;
  openSettings(): Promise<void>;
}

const SILENCE_DB = -160;
/** Android meters the peak. The others meter the mean, which in speech is about this much lower. */
const CREST_DB = 8;
const IOS_HIGH_QUALITY = 0x60;

/** Mono AAC. The library's small preset is AMR on Android. */
const OPTIONS: ExpoAudio.RecordingOptions = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: 'aac ', audioQuality: IOS_HIGH_QUALITY },
  web: {},
};

export function createMicrophone(library: RecordingLibrary, platform: PlatformOSType): Microphone {
  const isAndroid = platform === 'android';

  /** Each take has a recorder of its own, so none is left for the system to start again. */
  async function open(): Promise<OpenMicrophone> {
    const recorder = library.createRecorder({
      ...OPTIONS,
      ...OPTIONS[isAndroid ? 'android' : 'ios'],
    });
    const release = () => {
      recorder.release();
      return library.setAudioModeAsync(PLAYBACK_MODE).catch(() => {});
    };
    try {
      await library.setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await release();
      throw error;
    }
    return {
      uri: recorder.uri,
      read() {
        const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
        const levelDb = metering + (isAndroid ? 0 : CREST_DB);
        return { isOn: isRecording, positionMs: Math.round(durationMillis), levelDb };
      },
      close: () =>
        recorder
          .stop()
          .then(() => String(recorder.uri))
          .finally(release),
    };
  }

  return {
    open,
    isAllowed: async () => (await library.getRecordingPermissionsAsync()).granted,
    ask: async () => (await library.requestRecordingPermissionsAsync()).granted,
    showSettings: () => library.openSettings(),
  };
}
