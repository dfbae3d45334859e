import type { Listener } from './listener';
import type { Voice } from './voice';

interface Loaders {
  voice(): Promise<Voice & { close(): unknown }>;
  listener(): Promise<Listener>;
}

/** Loads each model at its first use, so that work which needs neither runs without them. */
export function modelsOnDemand(loaders: Loaders) {
  let voice: ReturnType<Loaders['voice']> | undefined;
  let listener: Promise<Listener> | undefined;
  const theVoice = () => (voice ??= installed('voice', loaders.voice()));
  const theListener = () => (listener ??= installed('recogniser', loaders.listener()));
  return {
    voice: {
      phonemise: async (english) => (await theVoice()).phonemise(english),
      symbols: async () => (await theVoice()).symbols(),
      speak: async (utterance) => (await theVoice()).speak(utterance),
    } satisfies Voice,
    listener: {
      listen: async (samples) => (await theListener()).listen(samples),
    } satisfies Listener,
    // A voice that failed to load has told its first user why.
    close: async () => (await voice?.catch(() => undefined))?.close(),
  };
}

function installed<Model>(name: string, loading: Promise<Model>): Promise<Model> {
  return loading.catch((error) => {
    if (error.code !== 'ERR_MODULE_NOT_FOUND') throw error;
    throw new Error(`The ${name} is not installed. Run \`npm ci --prefix tools/narration\`.`);
  });
}
