import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileAsMicrophone } from './microphone';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's browser: the one that Playwright downloads may lack the AAC decoder. */
function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-gpu', ...fileAsMicrophone()],
};
