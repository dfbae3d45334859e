import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AutoTokenizer, StyleTextToSpeech2Model, type Tensor } from '@huggingface/transformers';
import { type GenerateOptions, KokoroTTS } from 'kokoro-js';
import { writeAtomically } from './atomic-file';
import { DURATIONS, rewriteModel } from './graph/rewrite-model';
import type { Speech, Utterance } from './voice';

const MODEL = 'onnx-community/Kokoro-82M-v1.0-ONNX';
/** Change this name with `rewriteModel`, so that an older copy is not taken for the new one. */
const REWRITTEN = 'model_tiled';
const FRAME_MS = 25;

export function loadTokenizer(cacheDir: string) {
  return AutoTokenizer.from_pretrained(MODEL, { cache_dir: cacheDir });
}

/** Downloads the model, once, and saves beside it the rewritten copy that the workers load. */
export async function prepareModel(cacheDir: string): Promise<void> {
  const modelFile = (name: string) => join(cacheDir, MODEL, 'onnx', `${name}.onnx`);
  if (existsSync(modelFile(REWRITTEN))) return;
  console.log(`Fetching ${MODEL} (about 330 MB, once)`);
  await (await loadModel(cacheDir, 'model')).dispose();
  writeAtomically(modelFile(REWRITTEN), rewriteModel(readFileSync(modelFile('model'))));
}

export async function loadKokoro(cacheDir: string) {
  const tokenizer = await loadTokenizer(cacheDir);
  const model = await loadModel(cacheDir, REWRITTEN);

  return async ({ phonemes, speaker, speed }: Utterance): Promise<Speech> => {
    let frames: number[] = [];
    // kokoro-js keeps only the waveform, so the durations are taken as they pass.
    const timedModel = async (inputs: Record<string, Tensor>) => {
      const outputs = await model(inputs);
      frames = [...outputs[DURATIONS].data];
      return outputs;
    };
    const kokoro = new KokoroTTS(timedModel as StyleTextToSpeech2Model, tokenizer);
    const options = { voice: speaker as GenerateOptions['voice'], speed };
    const { audio } = await kokoro.generate_from_ids(tokenizer(phonemes).input_ids, options);
    return { samples: audio, symbolStartsMs: symbolStarts(frames) };
  };
}

function loadModel(cacheDir: string, fileName: string) {
  return StyleTextToSpeech2Model.from_pretrained(MODEL, {
    cache_dir: cacheDir,
    model_file_name: fileName,
    // On a CPU, quantised weights and extra threads both cost more than they save.
    dtype: 'fp32',
    session_options: { intraOpNumThreads: 1, interOpNumThreads: 1 },
  });
}

/**
 * The tokens are the symbols between two pads. Kokoro sounds each symbol during the frames of the
 * token before it, so the first symbol takes the opening pad's start, and so on.
 */
function symbolStarts(tokenFrames: number[]): number[] {
  let elapsed = 0;
  return tokenFrames.slice(0, -2).map((frames) => {
    elapsed += frames;
    return (elapsed - frames) * FRAME_MS;
  });
}
