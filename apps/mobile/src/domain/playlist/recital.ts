import type { Span } from '@fanoos/catalog';
import { range, SECOND } from '@/lib/numbers';
import type { Cue, Edit } from './edit';
import { roundsOf } from './rounds';
import type { Saying, Sound } from './saying';

const SLOW_RATE = 0.75;
/** A little of the quiet on each side of a phrase, so that no sound of it is clipped. */
const LEAD_MS = 150;
const TAIL_MS = 300;
/** More than a child can say back, but for the whole at the end. */
const MOST_TOGETHER = 3;

export const duaModes = ['listen', 'practice', 'count'] as const;

export type DuaMode = (typeof duaModes)[number];

export interface Manner {
  /** A number is that line alone. */
  mode: DuaMode | number;
  isSlow?: boolean;
  /** How often all of it is played. */
  times?: number;
}

/** Lines that are said in one breath. */
interface Run {
  first: number;
  last: number;
}

/** What a screen shows for a stretch of a track. */
export interface Moment extends Span, Run {
  isChildsTurn: boolean;
  /** How many runs have begun. */
  turn: number;
}

/** The first, the second, both together, the third, all three, and so on. */
const buildingUp = (lines: number): Run[] =>
  range(0, lines - 1).flatMap((last) => {
    const first = last === lines - 1 ? 0 : Math.max(0, last + 1 - MOST_TOGETHER);
    return [{ first: last, last }, ...(last > 0 ? [{ first, last }] : [])];
  });

function runsOf(saying: Saying<Sound>, mode: Manner['mode']): Run[] {
  const whole = { first: 0, last: saying.lines.length - 1 };
  const isMarked = saying.sound.spans.length === saying.lines.length;
  if (typeof mode === 'number') return [{ first: mode, last: mode }];
  if (mode === 'practice' && isMarked) return buildingUp(saying.lines.length);
  const rounds = mode === 'count' && (isMarked || saying.count) ? roundsOf(saying) : [];
  const counted = rounds.flatMap(({ count, ...run }) => range(1, count).map(() => run));
  return counted.length > 0 ? counted : [whole];
}

/** A child starts a little late, and speaks more slowly. */
const roomAfter = (saidMs: number) => Math.round(1.25 * SECOND + 1.5 * saidMs);

function cueOf({ spans, durationMs }: Sound, { first, last }: Run, hasRoom: boolean): Cue {
  const startMs = Math.max(spans[first - 1]?.endMs ?? 0, (spans[first]?.startMs ?? 0) - LEAD_MS);
  const endMs = Math.min(
    spans[last + 1]?.startMs ?? durationMs,
    (spans[last]?.endMs ?? durationMs) + TAIL_MS,
  );
  return { startMs, endMs, roomMs: hasRoom ? roomAfter(endMs - startMs) : 0 };
}

/** How a saying is played in this manner, and what is lit when. */
export function recitalOf(saying: Saying<Sound>, { mode, isSlow, times = 1 }: Manner) {
  const { sound } = saying;
  const edit: Edit = { cues: [], rate: isSlow ? SLOW_RATE : 1 };
  const moments: Moment[] = [];
  let elapsedMs = 0;

  for (const run of range(1, times).flatMap(() => runsOf(saying, mode))) {
    const cue =
      mode === 'listen'
        ? { startMs: 0, endMs: sound.durationMs, roomMs: 0 }
        : cueOf(sound, run, mode === 'practice');
    const turn = edit.cues.push(cue);
    const at = (soundMs: number) => elapsedMs + (soundMs - cue.startMs) / edit.rate;
    const note = (startMs: number, endMs: number, lit: Run, isChildsTurn = false) =>
      moments.push({ startMs: at(startMs), endMs: at(endMs), ...lit, isChildsTurn, turn });

    for (const line of range(run.first, run.last)) {
      const span = sound.spans[line];
      if (span) note(span.startMs, span.endMs, { first: line, last: line });
    }
    if (!sound.spans[run.first]) note(cue.startMs, cue.endMs, run);
    if (cue.roomMs > 0) note(cue.endMs, cue.endMs + cue.roomMs, run, true);
    elapsedMs = at(cue.endMs + cue.roomMs);
  }

  const isAsRecorded = mode === 'listen' && !isSlow && times === 1;
  return { moments, durationMs: Math.round(elapsedMs), edit: isAsRecorded ? undefined : edit };
}
