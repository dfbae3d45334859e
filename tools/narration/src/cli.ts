import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { cachedVoice } from './cached-voice';
import { ffmpegEncoder } from './ffmpeg-encoder';
import { narrate } from './narrate';
import type { Progress } from './studio';

const USAGE = "Usage: npm run narrate -- [story or du'a ids] [--workers N] [--force]";
/** Each worker holds its own copy of the model, about 1.5 GB. */
const DEFAULT_WORKERS = Math.min(4, Math.max(1, availableParallelism() - 1));
const CLEAR_LINE = process.stdout.isTTY ? '\r\x1b[K' : '';

const progress: Progress = {
  working: (message) => CLEAR_LINE && process.stdout.write(CLEAR_LINE + message),
  done: (message) => console.log(CLEAR_LINE + message),
};

function pathTo(relative: string): string {
  return fileURLToPath(new URL(relative, import.meta.url));
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      workers: { type: 'string', default: `${DEFAULT_WORKERS}` },
      force: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (!/^[1-9]\d*$/.test(values.workers)) throw new Error('--workers takes a whole number from 1');

  const encoder = await ffmpegEncoder();
  const { kokoroVoice } = await import('./kokoro-voice').catch((error) => {
    if (error.code !== 'ERR_MODULE_NOT_FOUND') throw error;
    throw new Error('The voice is not installed. Run `npm ci --prefix tools/narration`.');
  });
  const kokoro = kokoroVoice({
    modelDir: pathTo('../.cache/models'),
    workerFile: pathTo('kokoro-worker.ts'),
    workers: Number(values.workers),
  });
  const voice = cachedVoice(kokoro, pathTo('../.cache/speech'));
  const contentDir = pathTo('../../../content');
  try {
    await narrate(positionals, { contentDir, voice, encoder, progress, force: values.force });
  } finally {
    await kokoro.close();
  }
}

main().catch((error: Error) => {
  console.error(CLEAR_LINE + error.message);
  process.exitCode = 1;
});
