import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { publishableContent } from '@fanoos/content/src/test/sample-content';
import { publish } from '../publish/publish';
import { startServer } from '../server';
import { readSettings } from '../settings';

export const REPO_ROOT = join(__dirname, '../../../..');
const LOOPBACK = '127.0.0.1';

const running = new Set<() => Promise<void>>();
afterAll(() => Promise.all([...running].map((stop) => stop())));

export function environmentFor(content) {
  const DATA_DIR = join(content.dir, '../data #1');
  return { PORT: '0', LISTEN_ADDRESS: LOOPBACK, CONTENT_DIR: content.dir, DATA_DIR };
}

export const settingsFor = (content, environment = {}) =>
  readSettings({ ...environmentFor(content), ...environment }, REPO_ROOT);

/** Unlike fetch, it sends the path and headers exactly as given, and decodes nothing. */
export function clientOf(port) {
  async function open(path, headers = {}, method = 'GET') {
    const sent = request({ host: LOOPBACK, port, path, headers, method, agent: false }).end();
    return (await once(sent, 'response'))[0];
  }
  async function send(path, headers?, method?) {
    const reply = await open(path, headers, method);
    return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
  }
  const manifest = async () => JSON.parse((await send('/catalog/manifest')).body.toString());
  return { open, send, manifest };
}

/** The real server on a free port. Started again on the same content, it finds its data folder. */
export async function sampleServer(content = publishableContent().build(), environment = {}) {
  const settings = settingsFor(content, environment);
  const logged = [];
  const note = (line) => logged.push(line);
  const server = await startServer(settings, { info: note, error: note }, async () => {
    try {
      logged.push(...(await publish(settings)));
      return true;
    } catch (error) {
      note(error.message);
      return false;
    }
  });
  await server.caughtUp;
  const stop = () => {
    running.delete(stop);
    return server.stop();
  };
  running.add(stop);
  return { ...clientOf(server.port), port: server.port, content, settings, logged, stop };
}

/** Tries until the expectations hold, for what a running server does in its own time. */
export async function eventually(expectations) {
  for (let tries = 0; tries < 400; tries += 1) {
    try {
      return await expectations();
    } catch {
      await sleep(50);
    }
  }
  return expectations();
}
