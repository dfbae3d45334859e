import { fileURLToPath } from 'node:url';
import { reasonOf } from './log';
import { readSettings, type Settings } from './settings';

const REPO_ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** Runs a command on the checked settings. A failure ends in its message and exit status 1. */
export async function runCommand(command: (settings: Settings) => Promise<void>): Promise<void> {
  try {
    await command(readSettings(process.env, REPO_ROOT));
  } catch (error) {
    console.error(reasonOf(error));
    process.exitCode = 1;
  }
}
