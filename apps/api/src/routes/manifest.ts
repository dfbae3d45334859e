import { type Context, Hono } from 'hono';
import { accepts } from 'hono/accepts';
import { alreadyHas } from '../http/conditions';
import { ANY_ORIGIN } from '../http/cross-origin';
import type { CurrentRelease } from '../served-release';

const SMALLEST_FIRST = ['br', 'gzip'] as const;

export function manifestRoute(current: CurrentRelease) {
  return new Hono().get('/', (c) => {
    const { etag, manifest } = current();
    const headers: Record<string, string> = {
      'Cache-Control': 'public, no-cache',
      ETag: etag,
      Vary: 'Accept-Encoding',
      ...ANY_ORIGIN,
    };
    if (alreadyHas(c.req, etag)) return new Response(null, { status: 304, headers });

    const encoding = acceptedEncoding(c);
    const body = manifest[encoding ?? 'identity'];
    headers['Content-Type'] = 'application/json; charset=utf-8';
    headers['Content-Length'] = String(body.length);
    if (encoding) headers['Content-Encoding'] = encoding;
    return new Response(body, { headers });
  });
}

function acceptedEncoding(c: Context) {
  return SMALLEST_FIRST.find((name) =>
    accepts(c, { header: 'Accept-Encoding', supports: [name], default: '' }),
  );
}
