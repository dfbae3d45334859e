import type { Refusal } from '@/domain/access/refusal';
import type { Profile } from '@/domain/family/profile';
import { type Step, stepOf } from '@/domain/playlist/playlist';
import type { Track } from '@/domain/playlist/track';
import { refusalIn, type Situation } from '../situation';

/** What a routine's step is worked out from. */
export interface Setting extends Situation {
  child: Profile;
  /** What was picked for this step earlier tonight. */
  held: string | undefined;
  /** The ids that other steps of its type have. */
  taken: string[];
  isLast: boolean;
}

/** What a routine's step comes to tonight. */
export interface Part {
  /** Empty when it is passed over. */
  steps: Step[];
  /** "a story", in the line that sums up the routine. */
  phrase: string;
  /** What stands in the way of the item that the parent asked for. */
  obstacle: Refusal | 'gone' | null;
  /** The id to hold for the rest of the night. */
  pick?: string;
  /** How much of its first step was heard on an earlier night. */
  heardMs?: number;
}

/** A part of one track, which is passed over if that can't play. */
export function soloPart(
  setting: Setting,
  track: Track | undefined,
  phrase: string,
  policy: Partial<Step> = {},
): Part {
  const obstacle = track ? refusalIn(setting, track) : 'gone';
  const steps = track && !obstacle ? [stepOf(track, { from: 'start', ...policy })] : [];
  return { steps, phrase, obstacle };
}
