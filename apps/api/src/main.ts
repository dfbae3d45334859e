import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { runCommand } from './command';
import { startServer } from './server';

const PUBLISH_COMMAND = fileURLToPath(new URL('publish-command.ts', import.meta.url));

// `on`, not `once`: npm passes on a Ctrl-C that the terminal has already sent.
const askedToStop = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

/** In a process of its own, so that reading a large library holds up no reply. */
async function publishApart(flags: string[], stop: AbortSignal): Promise<boolean> {
  const args = [...process.execArgv, PUBLISH_COMMAND, ...flags];
  const child = spawn(process.execPath, args, { stdio: ['ignore', 'inherit', 'inherit'] });
  stop.addEventListener('abort', () => child.kill());
  const [status] = await once(child, 'exit');
  return status === 0;
}

await runCommand(['--drafts'], async (settings, flags) => {
  const server = await startServer(settings, console, (stop) => publishApart(flags, stop));
  await askedToStop;
  await server.stop();
});
