import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { repoPath } from '../expo';

/** Runs a script offline. An undefined address is left unset. */
export function runScript(cwd, script, args, address) {
  return spawnSync(process.execPath, [require.resolve(script), ...args], {
    cwd,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: address,
    },
    encoding: 'utf8',
  });
}

/** What Gradle and CocoaPods are told to link. */
export function autolinking(command, platform, project = 'apps/mobile') {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runScript(repoPath(project), 'expo/bin/autolinking', args).stdout);
}

/** All that prebuild reads of the app, in a temp folder where it is free to write. */
export function copyApp() {
  const root = mkdtempSync(join(tmpdir(), 'fanoos-prebuild-'));
  for (const name of ['app.json', 'app.config.ts', 'package.json', 'assets', 'modules']) {
    cpSync(repoPath('apps/mobile', name), join(root, name), { recursive: true });
  }
  symlinkSync(repoPath('node_modules'), join(root, 'node_modules'), 'junction');
  // Named, so that Expo never falls back to downloading it.
  const template = repoPath('node_modules/expo/template.tgz');
  const prebuild = ['prebuild', '--no-install', '--template', template];
  return {
    root,
    prebuild: (address) => runScript(root, 'expo/bin/cli', prebuild, address),
    read: (file) => readFileSync(join(root, file), 'utf8'),
    remove: () => rmSync(root, { recursive: true }),
  };
}
