import type { Edit } from '@/domain/playlist/edit';

/** A stretch of the source that is played with no seek in it. */
export interface Cut {
  fromMs: number;
  toMs: number;
  isSilent: boolean;
  /** Where it begins in the track. */
  atMs: number;
}

/**
 * Room is the source played again with no volume. A paused player would send no statuses, and on a
 * locked phone nothing else could end the silence.
 */
export function cutsOf({ cues, rate }: Edit) {
  const usableMs = Math.max(1, ...cues.map(({ endMs }) => endMs));
  const cuts: Cut[] = [];
  let lengthMs = 0;

  function add(fromMs: number, toMs: number, isSilent: boolean) {
    cuts.push({ fromMs, toMs, isSilent, atMs: lengthMs });
    lengthMs += (toMs - fromMs) / rate;
  }

  for (const { startMs, endMs, roomMs } of cues) {
    add(startMs, endMs, false);
    const turns = Math.ceil(roomMs / usableMs);
    for (let turn = 0; turn < turns; turn++) add(0, roomMs / turns, true);
  }
  return { cuts, rate, lengthMs: Math.round(lengthMs) };
}
