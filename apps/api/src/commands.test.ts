import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { STORY_FILE, sampleContent } from '@fanoos/content/src/test/sample-content';
import { clientOf, environmentFor, REPO_ROOT } from './test/sample-server';

const children = [];
afterEach(() => {
  for (const child of children.splice(0)) child.kill('SIGKILL');
});

function run(command, content, environment = {}) {
  const env = { ...process.env, ...environmentFor(content), ...environment };
  const child = spawn(process.execPath, ['--import', 'tsx', join(__dirname, command)], {
    cwd: REPO_ROOT,
    env,
  });
  children.push(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => {
      output += text;
    });
  }
  async function printed(pattern) {
    while (!pattern.test(output)) await once(child.stdout, 'data');
    return pattern.exec(output)[1];
  }
  return { child, printed, ended: once(child, 'close').then(([status]) => ({ status, output })) };
}

test('a running server takes up what the publish command publishes', async () => {
  const content = sampleContent().build();
  const server = run('main.ts', content);
  const client = clientOf(await server.printed(/release 1 on port (\d+)/));

  content.edit(STORY_FILE, 'hammer', 'saw').build();
  expect(await run('publish-command.ts', content).ended).toEqual({
    status: 0,
    output: 'Published release 2.\n',
  });
  await server.printed(/Now serving release 2/);

  const { version, chapters } = await client.manifest();
  expect(version).toBe(2);
  expect((await client.send(`/media/${chapters[0].audioPath}`)).status).toBe(200);
});

test.each(['SIGINT', 'SIGTERM'])('%s stops the server cleanly', async (signal) => {
  const server = run('main.ts', sampleContent().build());
  await server.printed(/on port/);
  server.child.kill(signal);
  expect((await server.ended).status).toBe(0);
});

test('a failure ends in status 1 and its message alone', async () => {
  expect(await run('main.ts', sampleContent(), { PORT: 'eighty' }).ended).toEqual({
    status: 1,
    output: 'PORT must be a number from 0 to 65535, but is "eighty".\n',
  });
});
