import { AudioModule } from 'expo-audio';
import type { Folder } from '@/services/folders';
import type { RecordingLibrary } from '@/services/microphone';
import { deviceRecording } from '@/services/recording-library';
import type { SoundFiles } from '@/services/sound-files';

type WebAudioModule = { AudioRecorderWeb: typeof AudioModule.AudioRecorder };

export const browserRecording: RecordingLibrary = {
  ...deviceRecording,
  createRecorder: (options) =>
    new (AudioModule as unknown as WebAudioModule).AudioRecorderWeb(options),
  // A page can't open the browser's settings.
  openSettings: async () => {},
};

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'audio/*' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** The folder that a parent picks is always the browser's downloads. */
export function createBrowserSoundFiles(recordings: Folder): SoundFiles {
  const copyIn = async (uri: string, name: string) =>
    recordings.append(name, new Uint8Array(await (await fetch(uri)).arrayBuffer()));
  const discard = async (uri: string) => URL.revokeObjectURL(uri);
  return {
    copyIn,
    discard,
    moveIn: (uri, name) => copyIn(uri, name).then(() => discard(uri)),
    async pickFile() {
      const file = await chooseFile();
      if (!file) return null;
      const { name, type: mimeType, size: bytes } = file;
      return { uri: URL.createObjectURL(file), name, mimeType, bytes };
    },
    pickFolder: async () => ({
      names: [],
      async add(recording, download) {
        const href = recordings.uri(recording);
        Object.assign(document.createElement('a'), { href, download }).click();
      },
    }),
  };
}
