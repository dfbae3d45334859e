import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { repoPath, spawnExpo } from '../tools/release/expo';

const API_PORT = 8787;
const APP_PORT = 8081;

const isFree = (port: number) =>
  new Promise<boolean>((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, () => probe.close(() => resolve(true)));
  });

const isApiUp = () =>
  fetch(`http://localhost:${API_PORT}/health`).then(
    ({ ok }) => ok,
    () => false,
  );

const children: ChildProcess[] = [];
let isStopping = false;

function stopAll() {
  isStopping = true;
  for (const child of children) child.kill('SIGTERM');
}

function supervise(child: ChildProcess) {
  children.push(child);
  void once(child, 'exit').then(([code]) => {
    if (!isStopping) process.exitCode = code ?? 1;
    stopAll();
  });
}

async function start() {
  for (const [user, port] of Object.entries({ 'the API': API_PORT, 'the app': APP_PORT })) {
    if (!(await isFree(port))) {
      console.error(
        `Port ${port} is in use, and ${user} needs it. Stop what is using it and retry.`,
      );
      process.exit(1);
    }
  }

  process.on('SIGINT', stopAll).on('SIGTERM', stopAll).on('SIGHUP', stopAll);

  supervise(
    spawn(process.execPath, ['--import', 'tsx', 'apps/api/src/main.ts', ...process.argv.slice(2)], {
      cwd: repoPath(),
      env: { ...process.env, PORT: String(API_PORT) },
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );

  while (!isStopping && !(await isApiUp())) await sleep(200);

  if (!isStopping) {
    console.log(
      `Fanoos opens at http://localhost:${APP_PORT}. The \` key shows the developer panel.`,
    );
    supervise(spawnExpo('dev', ['start', '--port', String(APP_PORT)]));
  }
}

void start();
