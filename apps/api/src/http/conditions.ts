import type { HonoRequest } from 'hono';

/** If-None-Match compares weakly, and may list several tags. */
export function alreadyHas(request: HonoRequest, etag: string): boolean {
  const held = request.header('If-None-Match');
  if (!held) return false;
  return held === '*' || held.split(',').some((tag) => opaque(tag) === opaque(etag));
}

/** The Range header, if it counts: on a GET, and not for bytes of some other file (If-Range). */
export function wantedRange(request: HonoRequest, etag: string): string | undefined {
  const isSameFile = (request.header('If-Range') ?? etag) === etag;
  return request.method === 'GET' && isSameFile ? request.header('Range') : undefined;
}

function opaque(tag: string): string {
  return tag.trim().replace(/^W\//, '');
}
