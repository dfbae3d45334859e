import { copyFileSync, existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { publishableContent, STORY_FILE } from '@fanoos/content/src/test/sample-content';
import { databaseFileOf } from './db/data-folder';
import { publish } from './publish/publish';
import { eventually, sampleServer, settingsFor } from './test/sample-server';

/** Another database whose release has the same number. */
async function otherDatabase() {
  const settings = settingsFor(
    publishableContent().edit(STORY_FILE, 'Patience', 'Kindness').build(),
  );
  await publish(settings);
  return databaseFileOf(settings);
}

const followsToOther = (server) =>
  eventually(async () => expect((await server.manifest()).stories[0].value).toBe('Kindness'));

test.each([
  ['moved', renameSync],
  ['copied', copyFileSync],
])('a server follows a database that is %s over its own', async (_, replace) => {
  const server = await sampleServer();
  replace(await otherDatabase(), databaseFileOf(server.settings));
  await followsToOther(server);
});

test.each([
  ['deleted', (file) => rmSync(file), false],
  ['damaged', (file) => writeFileSync(file, 'not a database'), true],
])('while its database is %s it serves on, but /health fails', async (_, harm, exists) => {
  const server = await sampleServer();
  const file = databaseFileOf(server.settings);
  harm(file);
  await eventually(async () => expect((await server.send('/health')).status).toBe(503));
  expect((await server.manifest()).version).toBe(1);
  expect(server.logged.at(-1)).toMatch(/^Could not read .*catalog\.db/);
  expect(existsSync(file)).toBe(exists);

  copyFileSync(await otherDatabase(), file);
  await followsToOther(server);
  expect((await server.send('/health')).status).toBe(200);
});
