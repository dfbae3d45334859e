import { ANY_ORIGIN } from './cross-origin';

/** Never cached: a path that is unknown now may be in the next release. */
export function refusal(status: number, error: string, headers?: Record<string, string>): Response {
  return Response.json(
    { error },
    { status, headers: { ...ANY_ORIGIN, 'Cache-Control': 'no-store', ...headers } },
  );
}
