import type { Span } from '@fanoos/catalog';
import { clamp, SECOND } from '@/lib/numbers';

export interface Level {
  positionMs: number;
  levelDb: number;
}

const SILENT_DB = -48;
const QUIET_DB = -30;
const LOUD_DB = -1;
/** Long enough to bridge a breath. */
const JUDGED_OVER_MS = 3 * SECOND;
const LOUD_FOR_MS = SECOND;
/** Whatever is this far under a line's loudest is the room, not the voice. */
const UNDER_VOICE_DB = 25;
const MARGIN_MS = 200;
const SHORTEST_LINE_MS = 400;

const loudest = (levels: Level[]) =>
  levels.reduce((most, { levelDb }) => Math.max(most, levelDb), Number.NEGATIVE_INFINITY);

export const isSilent = (levels: Level[]) => loudest(levels) < SILENT_DB;

/** From 0 to 1, for a meter. */
export const heightOf = ({ levelDb }: Level) => clamp(1 - levelDb / SILENT_DB, 0, 1);

export function verdictOn(levels: Level[]): 'listening' | 'quiet' | 'good' | 'loud' {
  const nowMs = levels.at(-1)?.positionMs ?? 0;
  const within = (ms: number) => levels.filter(({ positionMs }) => positionMs > nowMs - ms);
  if (loudest(within(LOUD_FOR_MS)) >= LOUD_DB) return 'loud';
  if (loudest(within(JUDGED_OVER_MS)) >= QUIET_DB) return 'good';
  return nowMs < JUDGED_OVER_MS ? 'listening' : 'quiet';
}

/** A second tap on Next marks no line. */
export const withMark = (marks: number[], positionMs: number) =>
  positionMs - (marks.at(-1) ?? 0) < SHORTEST_LINE_MS ? marks : [...marks, positionMs];

/** A span for each line between the marks, less the quiet in which the reader reached for Next. */
export function spansBetween(marks: number[], durationMs: number, levels: Level[] = []): Span[] {
  return [0, ...marks].map((fromMs, line) => {
    const toMs = marks[line] ?? durationMs;
    const own = levels.filter(({ positionMs }) => positionMs > fromMs && positionMs <= toMs);
    const floorDb = loudest(own) - UNDER_VOICE_DB;
    const spoken = own.filter(({ levelDb }) => levelDb >= floorDb);
    return {
      startMs: Math.max(fromMs, (spoken[0]?.positionMs ?? 0) - MARGIN_MS),
      endMs: Math.min(toMs, (spoken.at(-1)?.positionMs ?? toMs) + MARGIN_MS),
    };
  });
}
