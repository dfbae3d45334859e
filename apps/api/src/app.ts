import { Hono } from 'hono';
import { preflight, READ_METHODS } from './http/cross-origin';
import { refusal } from './http/refusal';
import { type Log, reasonOf } from './log';
import { healthRoute } from './routes/health';
import { manifestRoute } from './routes/manifest';
import { mediaRoute } from './routes/media';
import type { CurrentRelease } from './served-release';

export function createApp(current: CurrentRelease, mediaDir: string, log: Log): Hono {
  return new Hono()
    .options('*', preflight)
    .route('/health', healthRoute(current))
    .route('/catalog/manifest', manifestRoute(current))
    .route('/media', mediaRoute(current, mediaDir))
    .notFound((c) =>
      READ_METHODS.includes(c.req.method)
        ? refusal(404, 'Not found')
        : refusal(405, 'This server is read-only', { Allow: READ_METHODS.join(', ') }),
    )
    .onError((error) => {
      log.error(`A request failed: ${reasonOf(error)}`);
      return refusal(500, 'The server could not answer');
    });
}
