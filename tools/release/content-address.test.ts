import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { repoPath } from './expo';
import { copyApp, runScript } from './test/app-copy';

const ADVICE =
  "Set EXPO_PUBLIC_API_URL to the content server's https address, such as https://content.example.org.";

describe.each([
  [undefined, 'It is not set.'],
  ['http://content.invalid', 'It is "http://content.invalid".'],
  ['content.invalid', 'It is "content.invalid".'],
])('with the address %s', (address, cause) => {
  test('export:native stops before bundling, and says only why', () => {
    const result = runScript(repoPath(), 'tsx/cli', ['tools/release/export-native.ts'], address);
    expect(result).toMatchObject({ status: 1, stdout: '', stderr: `${ADVICE} ${cause}\n` });
  });

  test('no native project is made', () => {
    const app = copyApp();
    const { status, stderr } = app.prebuild(address);
    const made = ['ios', 'android'].filter((folder) => existsSync(join(app.root, folder)));
    app.remove();
    expect({ status, made }).toEqual({ status: 1, made: [] });
    expect(stderr).toContain(`${ADVICE} ${cause}`);
  });
});
