import * as z from 'zod/mini';
import { soundscapeTrack } from '@/domain/playlist/track';
import { ownSoundscape, type Situation } from '../situation';
import { type Part, type Setting, soloPart } from './part';

export const SOUNDSCAPE_MINUTES = { min: 5, max: 45 };
export const ALL_NIGHT_MINUTES = 10 * 60;

export const soundscapeStepSchema = z.object({
  type: z.literal('soundscape'),
  /** Null is the one that the child last chose. */
  id: z.nullable(z.string()),
  minutes: z.union([
    z.int().check(z.gte(SOUNDSCAPE_MINUTES.min), z.lte(SOUNDSCAPE_MINUTES.max)),
    z.literal('all-night'),
  ]),
});

export type SoundscapeStep = z.infer<typeof soundscapeStepSchema>;

export const soundscapeStep = (
  minutes: SoundscapeStep['minutes'],
  id: string | null = null,
): SoundscapeStep => ({ type: 'soundscape', id, minutes });

type Standing = Pick<Setting, 'child' | 'isLast'>;

export const mayLastAllNight = ({ child, isLast }: Standing) =>
  isLast && child.dailyLimitMin === null;

/** A limit, or a step after it, cuts "all night" down to the longest ordinary time. */
export function minutesOf({ minutes }: SoundscapeStep, standing: Standing): number {
  if (minutes !== 'all-night') return minutes;
  return mayLastAllNight(standing) ? ALL_NIGHT_MINUTES : SOUNDSCAPE_MINUTES.max;
}

export const soundscapeOf = (step: SoundscapeStep, situation: Situation) =>
  step.id === null
    ? ownSoundscape(situation)
    : situation.library.soundscapes.find(({ id }) => id === step.id);

export function soundscapePart(step: SoundscapeStep, setting: Setting): Part {
  const soundscape = soundscapeOf(step, setting);
  return soloPart(
    setting,
    soundscape && soundscapeTrack(soundscape),
    soundscape?.name.toLowerCase() ?? '',
    // It stays as quiet as it is under a story.
    { until: { minutes: minutesOf(step, setting) }, level: 'quiet' },
  );
}
