import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { sampleContent } from '@fanoos/content/src/test/sample-content';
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
export async function sampleServer(content = sampleContent().build(), environment = {}) {
  const settings = readSettings({ ...environmentFor(content), ...environment }, REPO_ROOT);
  const logged = [];
  const note = (line) => logged.push(line);
  const server = await startServer(settings, { info: note, error: note });
  const stop = () => {
    running.delete(stop);
    return server.stop();
  };
  running.add(stop);
  return { ...clientOf(server.port), port: server.port, content, settings, logged, stop };
}
