import * as z from 'zod/mini';
import type { Profile } from '@/features/profiles/profile';
import type { Day } from '@/lib/calendar';
import { MINUTE, SECOND } from '@/lib/numbers';

export const LIMIT_FADE_MS = 5 * SECOND;
export const EXTRA_MINUTES = 10;

/** A parent's gift of more time, good for one day. */
export const extensionSchema = z.nullable(z.object({ day: z.string(), allowedMs: z.number() }));

export type Extension = z.infer<typeof extensionSchema>;

/** Infinite with no limit. */
export function allowedMs(profile: Profile, extension: Extension, today: Day): number {
  if (profile.dailyLimitMin === null) return Number.POSITIVE_INFINITY;
  const extendedMs = extension?.day === today ? extension.allowedMs : 0;
  return Math.max(profile.dailyLimitMin * MINUTE, extendedMs);
}

/** Counted from what is used, so that it is ten minutes even under a limit lowered since. */
export const extensionFrom = (usedMs: number, day: Day): Extension => ({
  day,
  allowedMs: usedMs + EXTRA_MINUTES * MINUTE,
});
