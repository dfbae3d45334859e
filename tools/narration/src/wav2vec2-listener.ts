import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AutoModelForCTC, env, Wav2Vec2FeatureExtractor } from '@huggingface/transformers';
import { writeAtomically } from './atomic-file';
import { readSafetensors } from './graph/safetensors';
import { wav2vec2Model } from './graph/wav2vec2';
import { type Frame, type Listener, SOUNDS } from './listener';

const MODEL = 'facebook/wav2vec2-base-960h';
/** Change this name with `wav2vec2Model`, so that an older copy is not taken for the new one. */
const BUILT = 'model_built';
/** The model's outputs, in the order of its vocab.json. It never uses the three marked ~. */
const OUTPUTS = "_~~~ etaonihsrdlumwcfgypbvk'xjqz";

export async function wav2vec2Listener(cacheDir: string): Promise<Listener> {
  await prepareModel(cacheDir);
  const toInput = await Wav2Vec2FeatureExtractor.from_pretrained(MODEL, { cache_dir: cacheDir });
  const model = await AutoModelForCTC.from_pretrained(MODEL, {
    cache_dir: cacheDir,
    model_file_name: BUILT,
    dtype: 'fp32',
    session_options: { intraOpNumThreads: 1, interOpNumThreads: 1 },
  });
  return {
    async listen(samples) {
      const { logits } = await model(await toInput(samples));
      return logits.tolist()[0].map(toFrame);
    },
  };
}

function toFrame(outputs: number[]): Frame {
  return [...SOUNDS].flatMap((sound) => outputs[OUTPUTS.indexOf(sound)] ?? []);
}

async function prepareModel(cacheDir: string): Promise<void> {
  const file = join(cacheDir, MODEL, 'onnx', `${BUILT}.onnx`);
  if (existsSync(file)) return;
  console.log(`Fetching ${MODEL} (about 380 MB, once)`);
  const weights = await fetchWeights().catch((cause: Error) => {
    throw new Error(`Cannot fetch ${MODEL} (${cause.message}). Connect, and try again.`, { cause });
  });
  writeAtomically(file, wav2vec2Model(readSafetensors(weights)));
}

async function fetchWeights(): Promise<Buffer> {
  const reply = await fetch(new URL(`${MODEL}/resolve/main/model.safetensors`, env.remoteHost));
  if (!reply.ok) throw new Error(`status ${reply.status}`);
  return Buffer.from(await reply.arrayBuffer());
}
