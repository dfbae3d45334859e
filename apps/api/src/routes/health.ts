import { Hono } from 'hono';
import type { ReleaseFollower } from '../follow-releases';
import { ANY_ORIGIN } from '../http/cross-origin';

export function healthRoute({ current, isFollowing }: ReleaseFollower) {
  const headers = { ...ANY_ORIGIN, 'Cache-Control': 'no-store' };
  return new Hono().get('/', (c) => {
    const ok = isFollowing();
    return c.json({ ok, version: current().version }, ok ? 200 : 503, headers);
  });
}
