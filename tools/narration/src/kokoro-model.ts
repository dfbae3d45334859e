import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AutoTokenizer, StyleTextToSpeech2Model, type Tensor } from '@huggingface/transformers';
import { type GenerateOptions, KokoroTTS } from 'kokoro-js';
import protobuf from 'protobufjs';
import { writeAtomically } from './atomic-file';
import type { Speech, Utterance } from './voice';

const MODEL = 'onnx-community/Kokoro-82M-v1.0-ONNX';
const TIMED_MODEL = 'model_timed';
/** The node at which the model has decided how many frames each token lasts. */
const DURATIONS = '/encoder/Clip_output_0';
const FRAME_MS = 25;

export function loadTokenizer(cacheDir: string) {
  return AutoTokenizer.from_pretrained(MODEL, { cache_dir: cacheDir });
}

/** Downloads the model, once, and saves beside it a copy that also reports its durations. */
export async function prepareModel(cacheDir: string): Promise<void> {
  const modelFile = (name: string) => join(cacheDir, MODEL, 'onnx', `${name}.onnx`);
  if (existsSync(modelFile(TIMED_MODEL))) return;
  console.log(`Fetching ${MODEL} (about 330 MB, once)`);
  await (await loadModel(cacheDir, 'model')).dispose();
  // Protobuf messages merge when joined. This one is ModelProto.graph(7).output(12).name(1).
  const field = (number: number) => (number << 3) | 2;
  const graph = protobuf.Writer.create().uint32(field(7)).fork();
  const output = graph.uint32(field(12)).fork().uint32(field(1)).string(DURATIONS);
  const parts = [readFileSync(modelFile('model')), output.ldelim().ldelim().finish()];
  writeAtomically(modelFile(TIMED_MODEL), Buffer.concat(parts));
}

export async function loadKokoro(cacheDir: string) {
  const tokenizer = await loadTokenizer(cacheDir);
  const model = await loadModel(cacheDir, TIMED_MODEL);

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
