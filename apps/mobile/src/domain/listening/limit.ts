import * as z from 'zod/mini';
import type { Profile } from '@/domain/family/profile';
import type { Day } from '@/lib/calendar';
import { MINUTE, SECOND } from '@/lib/numbers';

export const LIMIT_FADE_MS = 5 * SECOND;
const EXTRA_MINUTES = 10;

/** A parent's gift of more time, good for one day and until the limit is changed. */
export const extensionSchema = z.nullable(
  z.object({ day: z.string(), limitMin: z.nullable(z.int()), allowedMs: z.number() }),
);

export type Extension = z.infer<typeof extensionSchema>;

/** Infinite with no limit. */
export function allowedMs(profile: Profile, extension: Extension, today: Day): number {
  if (profile.dailyLimitMin === null) return Number.POSITIVE_INFINITY;
  const isExtended = extension?.day === today && extension.limitMin === profile.dailyLimitMin;
  return Math.max(profile.dailyLimitMin * MINUTE, isExtended ? extension.allowedMs : 0);
}

/** Counted from what is used, so that it is ten minutes even when that is far past the limit. */
export const extensionFrom = (profile: Profile, usedMs: number, day: Day): Extension => ({
  day,
  limitMin: profile.dailyLimitMin,
  allowedMs: usedMs + EXTRA_MINUTES * MINUTE,
});
