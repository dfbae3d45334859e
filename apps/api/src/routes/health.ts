import { Hono } from 'hono';
import { ANY_ORIGIN } from '../http/cross-origin';
import type { CurrentRelease } from '../served-release';

export function healthRoute(current: CurrentRelease) {
  const headers = { ...ANY_ORIGIN, 'Cache-Control': 'no-store' };
  return new Hono().get('/', (c) => c.json({ ok: true, version: current().version }, 200, headers));
}
