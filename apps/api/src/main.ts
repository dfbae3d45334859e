import { runCommand } from './command';
import { startServer } from './server';

// `on`, not `once`: npm passes on a Ctrl-C that the terminal has already sent.
const askedToStop = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

await runCommand(async (settings) => {
  const server = await startServer(settings, console);
  await askedToStop;
  await server.stop();
});
