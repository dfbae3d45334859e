import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { describeProblem } from '@fanoos/content';
import { cachedVoice } from './cached-voice';
import { ffmpegEncoder } from './ffmpeg-encoder';
import { modelsOnDemand } from './models';
import { narrate } from './narrate';
import type { Progress } from './studio';

const USAGE = "Usage: npm run narrate -- [story or du'a ids] [--workers N] [--force]";
/** Each worker holds its own copy of the model, about 1.5 GB. */
const DEFAULT_WORKERS = Math.min(4, Math.max(1, availableParallelism() - 1));
const CLEAR_LINE = process.stdout.isTTY ? '\r\x1b[K' : '';

const progress: Progress = {
  working: (message) => CLEAR_LINE && process.stdout.write(CLEAR_LINE + message),
  done: (message) => console.log(CLEAR_LINE + message),
  warn: (problem) => complain(`Warning: ${describeProblem(problem)}`),
};

/** npm runs this tool in its own folder, but an editor knows files by their path from the root. */
function complain(message: string): void {
  console.error(CLEAR_LINE + message.replaceAll(pathTo('../../../'), ''));
}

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
  const modelDir = pathTo('../.cache/models');
  const pool = { workerFile: pathTo('kokoro-worker.ts'), workers: Number(values.workers) };
  const { listener, ...models } = modelsOnDemand({
    voice: async () => (await import('./kokoro-voice')).kokoroVoice({ modelDir, ...pool }),
    listener: async () => (await import('./wav2vec2-listener')).wav2vec2Listener(modelDir),
  });
  const voice = cachedVoice(models.voice, pathTo('../.cache/speech'));
  const studio = { contentDir: pathTo('../../../content'), voice, listener, encoder, progress };
  try {
    await narrate(positionals, { ...studio, force: values.force });
  } finally {
    await models.close();
  }
}

main().catch((error: Error) => {
  complain(error.message);
  process.exitCode = 1;
});
