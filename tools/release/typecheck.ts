import { spawn } from 'node:child_process';
import { repoPath, spawnExpo, succeed } from './expo';

async function typecheck() {
  // Typed routes pass silently until they are generated. Nothing is built for this address.
  const env = { EXPO_PUBLIC_API_URL: 'https://content.invalid' };
  await succeed(spawnExpo('apps/mobile', ['customize', 'tsconfig.json'], env));
  for (const project of ['.', 'apps/mobile', 'dev']) {
    const tsc = [require.resolve('typescript/bin/tsc'), '-p', repoPath(project)];
    await succeed(spawn(process.execPath, tsc, { stdio: 'inherit' }));
  }
}

void typecheck();
