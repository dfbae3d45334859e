import { fileURLToPath } from 'node:url';
import { reasonOf } from './log';
import { forDrafts, readSettings, type Settings } from './settings';

const REPO_ROOT = fileURLToPath(new URL('../../..', import.meta.url));

type Flag = '--drafts' | '--dry-run';

/** Runs a command on the checked settings. A failure ends in its message and exit status 1. */
export async function runCommand(
  knownFlags: Flag[],
  command: (settings: Settings, flags: Flag[]) => Promise<void> | void,
): Promise<void> {
  try {
    const flags = readFlags(knownFlags);
    const settings = readSettings(process.env, REPO_ROOT);
    await command(flags.includes('--drafts') ? forDrafts(settings) : settings, flags);
  } catch (error) {
    console.error(reasonOf(error));
    process.exitCode = 1;
  }
}

function readFlags(known: Flag[]): Flag[] {
  const typed = process.argv.slice(2);
  const unknown = typed.find((word) => !known.some((flag) => flag === word));
  if (unknown) throw new Error(`This command takes ${known.join(' and ')}, but not "${unknown}".`);
  // Typed without `--` before it, a flag is taken by npm. A dry run must not publish even then.
  const wentToNpm = (flag: Flag) => process.env[`npm_config${flag.replace(/-+/g, '_')}`] === 'true';
  return known.filter((flag) => typed.includes(flag) || wentToNpm(flag));
}
