import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { repoPath } from '../../tools/release/expo';
import { API_URL } from '../hosts';
import { test as base, expect } from './fixtures';

const COPIED = [
  'glossary.tsv',
  'stories/sulayman-ants',
  'stories/adam-salam',
  'soundscapes/rain',
  'duas',
];

const script = (name: string) => ['--import', 'tsx', `apps/api/src/${name}.ts`];

/** Gives the app a real server of its own, on a small copy of the content that a test may edit. */
export const test = base.extend<{ editor: { contentDir: string; publish(): Promise<void> } }>({
  async editor({ page }, use) {
    const folder = mkdtempSync(join(tmpdir(), 'fanoos-'));
    const contentDir = join(folder, 'content');
    for (const name of COPIED)
      cpSync(repoPath('content', name), join(contentDir, name), { recursive: true });
    const env = {
      ...process.env,
      PORT: '0',
      LISTEN_ADDRESS: '127.0.0.1',
      CONTENT_DIR: contentDir,
      DATA_DIR: join(folder, 'data'),
    };
    const options = { cwd: repoPath(), env };
    const server = spawn(process.execPath, script('main'), {
      ...options,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const stopped = once(server, 'exit');
    const port = await new Promise((resolve, reject) => {
      server.stdout.on('data', (text) => {
        const found = /on port (\d+)/.exec(text);
        if (found) resolve(found[1]);
      });
      void stopped.then(() => reject(new Error('The server stopped before it answered')));
    });
    const address = `http://127.0.0.1:${port}`;
    const version = async () => (await (await fetch(`${address}/health`)).json()).version;
    await page.route(`${API_URL}/**`, async (route) => {
      const url = route.request().url().replace(API_URL, address);
      await route.fulfill({ response: await route.fetch({ url }) });
    });

    await use({
      contentDir,
      async publish() {
        const before = await version();
        await promisify(execFile)(process.execPath, script('publish-command'), options);
        await expect.poll(version).toBe(before + 1);
      },
    });

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    server.kill();
    await stopped;
    rmSync(folder, { recursive: true });
  },
});
