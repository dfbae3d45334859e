import workerpool from 'workerpool';
import { loadKokoro } from './kokoro-model';
import type { Utterance } from './voice';

let loading: ReturnType<typeof loadKokoro> | undefined;

workerpool.worker({
  async speak(modelDir: string, utterance: Utterance) {
    loading ??= loadKokoro(modelDir);
    return (await loading)(utterance);
  },
});
