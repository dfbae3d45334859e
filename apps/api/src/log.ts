/** For the server's own doings. Nothing about a request's sender is ever written to it. */
export type Log = Pick<Console, 'info' | 'error'>;

/** The innermost message: the database driver wraps a cause in the text of its query. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message;
}
