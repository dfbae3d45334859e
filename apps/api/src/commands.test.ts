import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { publishableContent, STORY_FILE } from '@fanoos/content/src/test/sample-content';
import { withMigratedDatabase } from './db/data-folder';
import { publish } from './publish/publish';
import { clientOf, environmentFor, REPO_ROOT, settingsFor } from './test/sample-server';

const children = [];
afterEach(() => {
  for (const child of children.splice(0)) child.kill('SIGKILL');
});

function run(commandLine, content, environment = {}) {
  const [command, ...flags] = commandLine.split(' ');
  const env = { ...process.env, ...environmentFor(content), ...environment };
  const child = spawn(process.execPath, ['--import', 'tsx', join(__dirname, command), ...flags], {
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
  const content = publishableContent().build();
  const server = run('main.ts', content);
  const client = clientOf(await server.printed(/release 1 on port (\d+)/));

  content.edit(STORY_FILE, 'hammer', 'saw').build();
  const change = 'Changed story: ship (chapter 1 audio, chapter 1 read-along)';
  const dryRuns = [
    run('publish-command.ts --dry-run', content),
    run('publish-command.ts', content, { npm_config_dry_run: 'true' }),
  ];
  for (const { ended } of dryRuns) {
    expect((await ended).output).toContain(`${change}\nThis was a dry run`);
  }
  expect(await run('publish-command.ts', content).ended).toEqual({
    status: 0,
    output: expect.stringContaining(`${change}\nPublished release 2.\n`),
  });
  await server.printed(/Now serving release 2/);

  const { version, chapters } = await client.manifest();
  expect(version).toBe(2);
  expect((await client.send(`/media/${chapters[0].audioPath}`)).status).toBe(200);
});

test.each(['SIGINT', 'SIGTERM'])('%s stops the server cleanly', async (signal) => {
  const server = run('main.ts', publishableContent().build());
  await server.printed(/on port/);
  server.child.kill(signal);
  expect((await server.ended).status).toBe(0);
});

test('a failure ends in status 1 and its message alone', async () => {
  expect(await run('main.ts', publishableContent(), { PORT: 'eighty' }).ended).toEqual({
    status: 1,
    output: 'PORT must be a number from 0 to 65535, but is "eighty".\n',
  });
});

test('a server starts while another publish runs, and its own waits for its turn', async () => {
  const content = publishableContent().build();
  await publish(settingsFor(content));
  let server: ReturnType<typeof run>;
  await withMigratedDatabase(settingsFor(content), (db) =>
    db.transaction(async () => {
      server = run('main.ts', content);
      await server.printed(/release 1 on port/);
      await run('check-command.ts', content).ended;
      content.edit(STORY_FILE, 'Patience', 'Trust');
    }),
  );
  expect(await server.printed(/Changed story: (.*)[\s\S]*Now serving release 2/)).toBe(
    'ship (value)',
  );
});

test('the check passes or fails as publishing would', async () => {
  const content = publishableContent().build();
  expect(await run('check-command.ts', content).ended).toEqual({
    status: 0,
    output: expect.stringContaining('The content is ready to publish.\n'),
  });
  content.edit(STORY_FILE, ' 11:37-44', '');
  const output = expect.stringContaining('story.md:14: give the verse or hadith number');
  for (const { ended } of [run('check-command.ts', content), run('publish-command.ts', content)]) {
    expect(await ended).toEqual({ status: 1, output });
  }
});

test('a mistyped flag publishes nothing', async () => {
  expect(await run('publish-command.ts --dryrun', publishableContent().build()).ended).toEqual({
    status: 1,
    output: 'This command takes --dry-run and --drafts, but not "--dryrun".\n',
  });
});
