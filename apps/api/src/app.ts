import { Hono } from 'hono';
import type { ReleaseFollower } from './follow-releases';
import { preflight, READ_METHODS } from './http/cross-origin';
import type { MediaReader } from './http/media-reader';
import { refusal } from './http/refusal';
import { type Log, reasonOf } from './log';
import { healthRoute } from './routes/health';
import { manifestRoute } from './routes/manifest';
import { mediaRoute } from './routes/media';

export function createApp(releases: ReleaseFollower, media: MediaReader, log: Log): Hono {
  return new Hono()
    .options('*', preflight)
    .route('/health', healthRoute(releases))
    .route('/catalog/manifest', manifestRoute(releases.current))
    .route('/media', mediaRoute(releases.current, media))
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
