import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Linking } from 'react-native';
import type { RecordingLibrary } from './microphone';

export const deviceRecording: RecordingLibrary = {
  createRecorder: (options) => new AudioModule.AudioRecorder(options),
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  openSettings: () => Linking.openSettings(),
};
