import * as z from 'zod/mini';

/** The most that the app reads. Each is far above a real one. */
export const MAX_BYTES = { manifest: 8_000_000, transcript: 500_000, media: 100_000_000 };

/** A list is counted before its items are checked, so that a flood of them is refused at once. */
export const atMost = (count: number) => z.array(z.unknown()).check(z.maxLength(count));
