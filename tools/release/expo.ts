import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const repoPath = (...steps: string[]) => path.resolve(__dirname, '../..', ...steps);

/** Runs Expo's command line in one of the workspaces, without its calls home. */
export function spawnExpo(workspace: string, args: string[], env: Record<string, string> = {}) {
  const withoutTerminal = process.stdout.isTTY
    ? {}
    : { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: repoPath(workspace),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...withoutTerminal, ...env },
    stdio: 'inherit',
  });
}

/** Ends this process too if the child fails. The child has already said why. */
export async function succeed(child: ChildProcess) {
  const [code] = await once(child, 'exit');
  if (code !== 0) process.exit(code ?? 1);
}
