import { Hono } from 'hono';
import { resolveRange } from '../http/byte-range';
import { alreadyHas, wantedRange } from '../http/conditions';
import { ANY_ORIGIN } from '../http/cross-origin';
import type { MediaReader } from '../http/media-reader';
import { refusal } from '../http/refusal';
import type { CurrentRelease } from '../served-release';

export function mediaRoute(current: CurrentRelease, media: MediaReader) {
  return new Hono().get('/:path{.+}', (c): Response | Promise<Response> => {
    // The request's path is only ever a key: the disk is reached by published paths alone.
    const file = current().media.get(c.req.param('path'));
    if (!file) return c.notFound();

    const etag = `"${file.sha256}"`;
    const headers: Record<string, string> = {
      'Accept-Ranges': 'bytes',
      'Cache-Control': 'public, max-age=31536000, immutable',
      ETag: etag,
      ...ANY_ORIGIN,
    };
    if (alreadyHas(c.req, etag)) return new Response(null, { status: 304, headers });

    const range = resolveRange(wantedRange(c.req, etag), file.bytes);
    if (range === 'unsatisfiable') {
      return refusal(416, 'Range not satisfiable', { 'Content-Range': `bytes */${file.bytes}` });
    }
    const part = range ?? { start: 0, end: file.bytes - 1 };
    headers['Content-Type'] = file.contentType;
    headers['Content-Length'] = String(part.end - part.start + 1);
    if (range) headers['Content-Range'] = `bytes ${range.start}-${range.end}/${file.bytes}`;

    const init = { status: range ? 206 : 200, headers };
    const body = c.req.method === 'HEAD' ? null : media.read(file, part);
    // A reply that is not a promise takes the Node adapter's quickest way out.
    return body === null || Buffer.isBuffer(body)
      ? new Response(body, init)
      : body.then((stream) => new Response(stream, init));
  });
}
