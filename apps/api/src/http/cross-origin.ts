import { cors } from 'hono/cors';

export const READ_METHODS = ['GET', 'HEAD', 'OPTIONS'];

/**
 * Every reply spreads these in. Hono's middleware would add them by rebuilding each response around
 * a stream, which costs the manifest most of its speed, so it answers the preflights only.
 */
export const ANY_ORIGIN = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': 'ETag, Content-Range, Content-Length, Accept-Ranges',
};

export const preflight = cors({
  allowMethods: READ_METHODS,
  allowHeaders: ['Range', 'If-Range', 'If-None-Match'],
  maxAge: 24 * 60 * 60,
});
