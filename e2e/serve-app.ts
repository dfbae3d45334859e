import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { repoPath, spawnExpo, succeed } from '../tools/release/expo';
import { API_URL, APP_PORT } from './hosts';

/** Serves an optimised web build of the dev entry, for the browser tests and the benchmark. */
async function serveApp() {
  await succeed(
    spawnExpo('dev', ['export', '--platform', 'web'], { EXPO_PUBLIC_API_URL: API_URL }),
  );
  const root = repoPath('dev/dist');
  const app = new Hono().use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
  serve({ fetch: app.fetch, port: APP_PORT, hostname: 'localhost' });
}

void serveApp();
