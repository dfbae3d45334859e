import { phonemize } from 'phonemizer';
import workerpool from 'workerpool';
import { loadTokenizer, prepareModel } from './kokoro-model';
import type { Voice } from './voice';

interface KokoroOptions {
  modelDir: string;
  workerFile: string;
  workers: number;
}

/** Kokoro in a pool of processes. Nothing is downloaded or started until it is needed. */
export function kokoroVoice({ modelDir, workerFile, workers }: KokoroOptions) {
  const pool = workerpool.pool(workerFile, {
    maxWorkers: workers,
    workerType: 'process',
    forkOpts: { serialization: 'advanced', execArgv: process.execArgv },
  });
  const phonemised = new Map<string, Promise<string[]>>();
  let tokenizer: ReturnType<typeof loadTokenizer> | undefined;
  let prepared: Promise<void> | undefined;

  const voice: Voice = {
    async phonemise(english) {
      const clauses = phonemised.get(english) ?? phonemize(english, 'en-us');
      phonemised.set(english, clauses);
      return (await clauses).join(' ');
    },
    async symbols() {
      tokenizer ??= loadTokenizer(modelDir);
      const { model, pad_token } = await tokenizer;
      return new Set(model.vocab.filter((symbol) => symbol !== pad_token));
    },
    async speak(utterance) {
      prepared ??= prepareModel(modelDir);
      await prepared;
      return pool.exec('speak', [modelDir, utterance]);
    },
  };
  return { ...voice, close: () => pool.terminate(true) };
}
